import { getConfig } from "expo/config";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";

import { startServer } from "../server/__tests__/support/testServer";
import { launchPhone } from "./phone/phone";
import { run, scratchFolder, SERVER } from "./support";

const EMAIL = "ann@example.com";
/** Exporting takes minutes, so `PHONE_BUNDLES` can name the folder of an earlier export. */
const out = process.env.PHONE_BUNDLES ?? scratchFolder();

before(() => {
  if (process.env.PHONE_BUNDLES) return;
  const command = "expo export -p ios -p android --no-bytecode --output-dir";
  run(".", "npx", [...command.split(" "), out], SERVER);
});

function bundleOf(platform) {
  const read = (path) => readFileSync(join(out, path), "utf8");
  return read(JSON.parse(read("metadata.json")).fileMetadata[platform].bundle);
}

test("a bundle can't use what Hermes lacks", () => {
  for (const bundle of [
    "[].toSorted()",
    "Object.groupBy([], String)",
    "[].keys().toArray()",
    "Symbol.dispose.description",
    "new FinalizationRegistry(String)",
    "WebAssembly.compile",
  ])
    assert.throws(
      () => launchPhone({ platform: "ios", bundle }),
      /not a function|not defined|reading 'description'/,
    );
});

for (const platform of ["ios", "android"]) {
  describe(`the minified ${platform} bundle`, () => {
    let server, phone;
    after(() => server?.stop());

    /** Each step goes on from where the last one ended. */
    const step = (name, act) =>
      test(name, async () => {
        try {
          await act();
        } finally {
          assert.deepEqual(phone?.faults.splice(0) ?? [], []);
        }
      });

    step(
      "launches, and signs in at the address that it was built with",
      async () => {
        server = await startServer();
        phone = launchPhone({
          platform,
          bundle: bundleOf(platform),
          appConfig: getConfig(".", { skipPlugins: true }).exp,
          startsAt: server.context.now().getTime(),
          reach(address) {
            const { origin, pathname, search } = new URL(address);
            assert.equal(origin, SERVER.EXPO_PUBLIC_API_URL);
            return server.origin + pathname + search;
          },
        });
        await phone.type("Email", EMAIL);
        await phone.tap("Send code");
        await phone.type("Code", server.codes.get(EMAIL));
        await phone.tap("Skip");
        await phone.see(/^Streak: 0 days$/);
      },
    );

    step("opens each tab", async () => {
      for (const [tab, shown] of Object.entries({
        Breathe: /^Box$/,
        Reflect: /first reflection/,
        Sounds: /^Gentle rain$/,
        Insights: /^Badges$/,
        Home: /^Reset$/,
      })) {
        assert.ok(!phone.shows(shown), tab);
        await phone.tap(tab);
        await phone.see(shown);
      }
    });

    step(
      "goes on with a Reset while the phone is locked, and saves it",
      async () => {
        for (const name of [
          "Reset",
          "Guidance",
          "Keep going when locked",
          "Close",
        ])
          await phone.tap(name);
        assert.ok(phone.impacts.length > 0);

        phone.lock();
        await phone.pass(40_000);
        const tones = phone.players.at(-1);
        assert.deepEqual([tones.playing, tones.hasLockScreen], [true, true]);
        assert.equal(phone.vibrations.length > 0, platform === "android");
        await phone.pass(50_000);
        assert.equal(tones.playing, false);
        // It is saved without waiting for an unlock, before which the system may end the app.
        assert.ok(phone.shows(/^Streak: 1 day$/));

        phone.unlock();
        await phone.tap("Done");
        await phone.pass(5000);
        const { records } = await (await server.signIn(EMAIL)).pull("sessions");
        assert.deepEqual(
          records.map(({ durationS, completed }) => [durationS, completed]),
          [[76, true]],
        );
      },
    );
  });
}
