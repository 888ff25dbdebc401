import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  after,
  afterEach,
  before,
  beforeEach,
  describe,
  test,
} from "node:test";

import { startFront } from "../support/front";
import { newEmail, startServer } from "../support/server";
import { BROWSERS } from "./browsers";
import { startSpeakers } from "./speakers";
import { Visitor } from "./visitor";

const home = mkdtempSync(join(tmpdir(), "mindfulness-engines-"));
let server, speakers, page: Visitor, member;

before(async () => {
  server = await startServer();
  speakers = await startSpeakers(home);
  // A new server answers once it has made its tracks.
  await server.call("GET", "/sounds", await server.signIn());
});

after(async () => {
  speakers?.stop();
  await server?.stop();
  rmSync(home, { recursive: true, force: true, maxRetries: 5 });
});

/** Makes an account through Welcome. `member` is a second sign-in to it, for asking the server. */
async function signIn(url = server.url) {
  const email = newEmail();
  await page.driver.get(url);
  await page.type("Email", email);
  await page.click("Send code");
  await page.type("Code", await server.codeFor(email));
  await page.click("Skip");
  await page.find("Reset");
  member = await server.signIn(email);
}

const onServer = (kind, matches, waitMs?) =>
  page.until(
    `The server has the ${kind}`,
    async () =>
      (await server.call("GET", `/${kind}`, member)).records.find(matches),
    waitMs,
  );

async function hearAfter(action) {
  const before = speakers.secondsHeard();
  await action();
  await page.until("Hear it", () => speakers.secondsHeard() > before + 1.5);
}

async function writeReflection(text) {
  await page.openTab("Reflect");
  await page.click("New");
  await page.type("Your thoughts", text);
}

for (const [name, startBrowser] of Object.entries(BROWSERS))
  describe(name, () => {
    beforeEach(async () => {
      page = new Visitor(await startBrowser(speakers.env));
      await page.driver.manage().window().setRect({ width: 500, height: 950 });
    });
    afterEach(() => page.driver.quit());

    test("a whole Reset is heard in tones, and saved", async () => {
      await signIn();
      const before = speakers.secondsHeard();
      await page.click("Reset");
      await page.click("Play soft tones");
      for (const phase of [/^Hold$/m, /^Exhale$/m, /^Inhale$/m])
        await page.see(phase);
      const session = await onServer("sessions", Boolean, 180_000);
      assert.deepEqual([session.completed, session.durationS], [true, 76]);
      // Its inhales and exhales come to 48 s, and the first begins before the tones.
      const heard = speakers.secondsHeard() - before;
      assert.ok(heard > 30, `Only ${heard} s were heard.`);
    });

    test("a reflection with a voice note reaches the server, and plays after a reload", async () => {
      await signIn();
      await writeReflection("Said aloud");
      await page.click("Record");
      await page.see(/0:(0[5-9]|[1-5]\d) /);
      await page.click("Stop recording");
      await page.find("Play voice note");
      await page.click("Done");
      const { body, voiceDurationS } = await onServer(
        "reflections",
        ({ voiceStored }) => voiceStored,
      );
      assert.equal(body, "Said aloud");
      assert.ok(voiceDurationS >= 4, `It lasts ${voiceDurationS} s.`);

      await page.driver.navigate().refresh();
      await page.openTab("Reflect");
      await page.click("Said aloud,");
      await hearAfter(() => page.click("Play voice note"));
    });

    test("a track that is saved offline plays after a launch with no server", async (t) => {
      const front = await startFront(server.url);
      t.after(front.stop);
      await signIn(front.url);
      await page.openTab("Sounds");
      await hearAfter(() => page.click("Gentle rain,"));
      await page.see(/Saved offline/);

      front.stop();
      // Firefox's driver would pass the service worker by on a reload.
      await page.driver.get(front.url);
      await page.openTab("Sounds");
      await page.see(/Available when online/);
      await hearAfter(() => page.click("Gentle rain,"));
    });

    // WebKit keeps the first page for Back, and freezes it as it stores the session's checkpoint.
    test("a reflection is stored after the app's address was opened again during a Reset", async () => {
      await signIn();
      await page.click("Reset");
      await page.see(/^Hold$/m);
      await page.driver.get(`${server.url}/?again`);
      await writeReflection("Still kept");
      await page.click("Done");
      await onServer("reflections", ({ body }) => body === "Still kept");
    });
  });
