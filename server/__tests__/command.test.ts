import Sqlite from "better-sqlite3";
import fc from "fast-check";
import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { describe, it } from "node:test";

import { version } from "../../package.json";
import { quietDataDir, runCommand, startCommand } from "./support/command";
import { tempFolder } from "./support/folders";
import { aMood, aReflection, idsOf, several } from "./support/records";

async function assertRefusesToStart(env, message, ...args) {
  const { exited, output } = runCommand(
    { DATA_DIR: quietDataDir(), ...env },
    ...args,
  );
  assert.deepEqual([await exited, output.stdout], [1, ""]);
  assert.match(output.stderr, /^.+\n$/);
  assert.match(output.stderr, message);
}

describe("the command", () => {
  it("prints its version and its help", async () => {
    for (const [option, start] of [
      ["--version", version],
      ["--help", "Usage:"],
    ]) {
      const { exited, output } = runCommand({}, option);
      assert.equal(await exited, 0);
      assert.ok(output.stdout.startsWith(start));
    }
  });

  it("keeps its data in a private folder of the user's, and prints only its two lines", async (t) => {
    const home = tempFolder();
    const server = await startCommand({
      XDG_DATA_HOME: home,
      MEDIA_DIR: join(quietDataDir(), "media"),
    });
    t.after(() => server.stop());
    await (
      await server.signIn("name@example.com")
    ).save("reflections", aReflection());
    const folder = join(home, "stress-relief-mindfulness");
    for (const name of [".", "database.sqlite", "database.sqlite-wal"])
      assert.equal(statSync(join(folder, name)).mode & 0o077, 0);
    assert.match(
      server.output.stdout,
      /^Ready at http:\/\/localhost:\d+\nSign-in code for name@example.com: \d{6}\n$/,
    );
    assert.equal(server.output.stderr, "");
  });

  it("refuses to start with one clear line", async (t) => {
    const server = await startCommand({ DATA_DIR: quietDataDir() });
    t.after(() => server.stop());
    const damaged = quietDataDir();
    const file = join(damaged, "database.sqlite");
    writeFileSync(file, "Not a database, and not to be overwritten.");

    await assertRefusesToStart(
      { PORT: new URL(server.origin).port },
      /Port \d+ is in use/,
    );
    await assertRefusesToStart(
      { PUBLIC_URL: "https://calm.example.com" },
      /SMTP_URL must be set/,
    );
    await assertRefusesToStart(
      { DATA_DIR: join(file, "data") },
      /can't be written to.*DATA_DIR/,
    );
    await assertRefusesToStart({ DATA_DIR: damaged }, /is not a database/);
    await assertRefusesToStart(
      { DATABASE_URL: `postgres:///none?host=${tempFolder()}` },
      /DATABASE_URL can't be opened/,
    );
    await assertRefusesToStart({}, /Unknown option --port/, "--port");
    assert.match(readFileSync(file, "utf8"), /^Not a database/);
  });

  it("answers a request that is under way before it stops", async (t) => {
    const DATA_DIR = quietDataDir();
    const server = await startCommand({ DATA_DIR });
    t.after(() => server.stop("SIGKILL"));
    const { token } = await server.signIn();
    const call = request(`${server.origin}/moods`, {
      method: "PUT",
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
        expect: "100-continue",
      },
    });
    await once(call, "continue");

    const exited = server.stop("SIGTERM");
    while (await server.get("/health").catch(() => false));
    const [response] = await once(
      call.end(JSON.stringify({ records: [aMood()] })),
      "response",
    );
    assert.equal((await json(response)).results[0].status, "saved");
    assert.equal(await exited, 0);
    assert.deepEqual(readdirSync(DATA_DIR).sort(), [
      "database.sqlite",
      "media",
    ]);
  });

  it("loses no acknowledged record when it is killed during writes, 20 times", async (t) => {
    const DATA_DIR = quietDataDir();
    let server = await startCommand({ DATA_DIR });
    t.after(() => server.stop());
    const signedIn = await server.signIn();
    const acknowledged = [];

    for (const more of fc.sample(fc.integer({ min: 1, max: 40 }), {
      seed: 1,
      numRuns: 20,
    })) {
      const killAt = acknowledged.length + more;
      const member = server.as(signedIn);
      await Promise.allSettled(
        several(8, async () => {
          for (;;) {
            const reflection = aReflection();
            await member.save("reflections", reflection);
            if (acknowledged.push(reflection.id) === killAt)
              server.child.kill("SIGKILL");
          }
        }),
      );
      assert.ok(acknowledged.length >= killAt);
      await server.exited;
      server = await startCommand({ DATA_DIR });
    }

    const stored = new Set(
      idsOf((await server.as(signedIn).pull("reflections")).records),
    );
    assert.deepEqual(
      acknowledged.filter((id) => !stored.has(id)),
      [],
    );
    const file = new Sqlite(join(DATA_DIR, "database.sqlite"), {
      readonly: true,
    });
    assert.equal(file.pragma("integrity_check", { simple: true }), "ok");
    file.close();
  });
});
