import assert from "node:assert/strict";
import {
  chownSync,
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
  statSync,
  symlinkSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";

import { postgresBackups } from "../backup/postgres";
import { restore } from "../backup/restore";
import { sqliteBackups } from "../backup/sqlite";
import { readConfig } from "../config";
import { anInstallation, filesIn } from "./support/backups";
import { quietDataDir, runCommand, startCommand } from "./support/command";
import { needsPostgres, onEachEngine, queryPostgres } from "./support/engines";
import { tempFolder } from "./support/folders";
import { aRecording } from "./support/recordings";
import { aReflection, idsOf } from "./support/records";
import { until } from "./support/until";

const everythingIn = (folder) =>
  [".", ...readdirSync(folder, { recursive: true })].map((name) =>
    statSync(join(folder, name)),
  );

onEachEngine("the backup and restore commands", (engine) => {
  const databaseName =
    engine === "postgres" ? "database.dump" : "database.sqlite";

  it("copy a server that is taking and deleting notes, to a private folder that a new machine can restore", async (t) => {
    const here = await anInstallation(t, engine);
    const there = await anInstallation(t, engine, { MEDIA_DIR: tempFolder() });
    if (!here) return;
    const member = await (await here.start()).signIn();
    const audio = await aRecording(1);
    async function speak() {
      const reflection = aReflection({ voicePath: "a1.m4a" });
      assert.deepEqual(await member.save("reflections", reflection), ["saved"]);
      const path = `/reflections/${reflection.id}`;
      assert.ok((await member.put(`${path}/voice`, audio)).status < 300);
      return path;
    }
    const kept = await speak();
    let ended = false;
    async function keepBusy() {
      while (!ended) await member.delete(await speak());
    }
    const [backup] = await Promise.all([
      here.backUp().finally(() => (ended = true)),
      keepBusy(),
    ]);

    assert.deepEqual(readdirSync(backup).sort(), [databaseName, "media"]);
    assert.ok(everythingIn(backup).every(({ mode }) => (mode & 0o077) === 0));
    // The one note in flight may have been deleted between the copies of the database and of the media.
    assert.match(
      await there.restore(backup),
      /^Restored .*signed out\.\n.* may be back for 1 account: .*\n(.* lacks the audio of 1 voice note\..*\n)?$/,
    );
    assert.deepEqual(readdirSync(there.env.MEDIA_DIR).sort(), [
      "sounds",
      "voice",
    ]);
    const moved = await (await there.start()).signIn(member.user.email);
    assert.deepEqual((await moved.get(`${kept}/voice`)).bytes, audio);
    assert.ok((await moved.get("/sounds")).bytes.includes("gentle-rain"));
  });

  it("refuse bad input in one line, and change nothing", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    const { DATA_DIR } = site.env;
    const unmade = join(tempFolder(), "new", "backup");
    await site.refuses(["backup", unmade], /no database|isn't a database/);
    assert.ok(!existsSync(join(unmade, "..")));

    const member = await (await site.start()).signIn();
    const backup = await site.backUp();
    const later = aReflection();
    await member.save("reflections", later);
    await site.refuses(["restore", backup], /has the database open/);
    await site.stop();

    function spoiled(spoil) {
      const copy = tempFolder();
      cpSync(backup, copy, { recursive: true });
      spoil(join(copy, databaseName), copy);
      return copy;
    }
    const other = engine === "postgres" ? "database.sqlite" : "database.dump";
    const before = [filesIn(DATA_DIR), readdirSync(DATA_DIR), filesIn(backup)];
    for (const [args, message] of [
      [["backup"], /Name one folder/],
      [["restore", backup, "now"], /Name one folder/],
      [["backup", backup], /isn't empty/],
      [["backup", join(backup, databaseName)], /No backup was made/],
      [["backup", join(DATA_DIR, "media", "copy")], /inside the media/],
      [["restore", unmade], /doesn't exist/],
    ])
      await site.refuses(args, message);
    for (const [spoil, message] of [
      [(file) => rmSync(file), /has no database/],
      [
        (_, copy) => rmSync(join(copy, "media"), { recursive: true }),
        /has no media/,
      ],
      [(file) => truncateSync(file), /isn't a database|too short/],
      [
        (file) => truncateSync(file, statSync(file).size - 600),
        /damaged|could not read/,
      ],
      [
        (file, copy) => {
          rmSync(file);
          writeFileSync(join(copy, other), "");
        },
        /is a backup of/,
      ],
      // This one fails last, once the database has been staged.
      [
        (_, copy) => symlinkSync("loop", join(copy, "media/sounds/loop")),
        /ELOOP/,
      ],
    ])
      await site.refuses(["restore", spoiled(spoil)], message);

    assert.deepEqual(
      [filesIn(DATA_DIR), readdirSync(DATA_DIR), filesIn(backup)],
      before,
    );
    const server = await startCommand(site.env);
    const { records } = await server.as(member).pull("reflections");
    await server.stop();
    assert.deepEqual(idsOf(records), [later.id]);
  });

  it("put the media back when the last step fails", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    await site.start();
    const folder = await site.backUp();
    await site.stop();
    const config = readConfig(site.env);
    writeFileSync(join(config.mediaDir, "sounds", "newer.flac"), "Newer.");
    const before = filesIn(config.dataDir);

    const { signal } = new AbortController();
    const real = config.databaseUrl
      ? postgresBackups(config.databaseUrl, config.adminUrl, signal)
      : sqliteBackups(config);
    const commit = () => Promise.reject(new Error("Lost the disk."));
    const replace = (work) =>
      real.replace((steps) => work({ ...steps, commit }));
    await assert.rejects(
      restore({ config, engine: { ...real, replace }, folder, signal }),
      /Lost the disk/,
    );
    assert.deepEqual(filesIn(config.dataDir), before);
  });

  it("clean up after Ctrl-C", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    await site.start();
    for (let i = 0; i < 2000; i++)
      writeFileSync(join(site.env.DATA_DIR, "media/sounds", `${i}.flac`), "");
    const folder = join(tempFolder(), "backup");
    const { stop, output } = runCommand(site.env, "backup", folder);
    await until(() => existsSync(folder));
    assert.equal(await stop("SIGINT"), 1);
    assert.equal(output.stderr, "No backup was made. It was interrupted.\n");
    assert.ok(!existsSync(folder));
  });

  it(
    "leave the files to the server's user when root runs them",
    { skip: process.getuid?.() !== 0 && "needs root" },
    async (t) => {
      const [here, there] = [
        await anInstallation(t, engine),
        await anInstallation(t, engine),
      ];
      if (!here) return;
      await here.start();
      mkdirSync(there.env.DATA_DIR);
      chownSync(there.env.DATA_DIR, 61_234, 61_234);
      const backup = await here.backUp();
      for (let i = 0; i < 2; i++) await there.restore(backup);
      const owners = everythingIn(there.env.DATA_DIR).map(({ uid }) => uid);
      assert.deepEqual(new Set(owners), new Set([61_234]));
    },
  );
});

it(
  "a restore refuses while a server runs on a damaged SQLite database, until that is killed",
  { skip: process.platform !== "linux" && "needs Linux" },
  async (t) => {
    const site = await anInstallation(t, "sqlite", {
      DATA_DIR: quietDataDir(),
    });
    const server = await startCommand(site.env);
    t.after(() => server.stop("SIGKILL"));
    const backup = await site.backUp();
    const file = join(site.env.DATA_DIR, "database.sqlite");
    await until(() => statSync(`${file}-wal`).size === 0);
    for (const spoil of [
      () => writeFileSync(file, "x".repeat(8192)),
      () => rmSync(file),
    ]) {
      spoil();
      await site.refuses(["restore", backup], /has the database open/);
    }
    await server.stop("SIGKILL");
    assert.match(await site.restore(backup), /^Restored/);
  },
);

describe("the backup and restore commands on PostgreSQL", needsPostgres, () => {
  it("name what is missing, and leave another program's database alone", async (t) => {
    const [site, foreign] = [
      await anInstallation(t, "postgres"),
      await anInstallation(t, "postgres"),
    ];
    if (!site) return;
    await site.start();
    const backup = await site.backUp();
    await site.stop();
    const folder = join(tempFolder(), "backup");
    for (const args of [
      ["backup", folder],
      ["restore", backup],
    ]) {
      await site.refuses(args, /Set ADMIN_URL/, { ADMIN_URL: "" });
      await site.refuses(args, /pg_\w+ was not found/, { PATH: tempFolder() });
    }
    await site.refuses(["backup", folder], /ADMIN_URL isn't a database/, {
      ADMIN_URL: foreign.env.ADMIN_URL,
    });
    assert.deepEqual(
      await queryPostgres(
        site.env.ADMIN_URL,
        "select nspname from pg_namespace where nspname like 'mindfulness%'",
      ),
      [],
    );

    await queryPostgres(foreign.env.DATABASE_URL, "create table users ()");
    await foreign.refuses(["restore", backup], /DATABASE_URL isn't a database/);
  });

  it("need no ADMIN_URL when the server's login is a superuser", async (t) => {
    const site = await anInstallation(t, "postgres");
    if (!site) return;
    site.env.DATABASE_URL = site.env.ADMIN_URL;
    delete site.env.ADMIN_URL;
    const member = await (await site.start()).signIn();
    await member.save("reflections", aReflection());
    await site.restore(await site.backUp());
    const again = await (await site.start()).signIn(member.user.email);
    assert.equal((await again.pull("reflections")).records.length, 1);
  });
});
