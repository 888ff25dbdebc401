import Sqlite from "better-sqlite3";
import assert from "node:assert/strict";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";
import { pathToFileURL } from "node:url";

import { readSounds } from "../catalogue/soundStore";
import { openSqlite } from "../db/sqlite";
import { createTrackMaker } from "../synthesis/maker";
import { RECIPES } from "../synthesis/tracks";
import { tempFolder } from "./support/folders";
import { serverFor } from "./support/testServer";

describe("the track maker", () => {
  const server = serverFor("sqlite");

  it("finds today's tracks listed in a database from the first release", async () => {
    const file = join(tempFolder(), "database.sqlite");
    const sample = join(__dirname, "samples", "database-1.sql");
    new Sqlite(file).exec(readFileSync(sample, "utf8")).close();
    const db = await openSqlite(file);
    const keys = (await readSounds(db)).map(({ storageKey }) => storageKey);
    await db.close();
    assert.deepEqual(keys, [...RECIPES.keys()]);
  });

  it("asks for the missing tracks, free ones first, and stops waiting when that fails", async () => {
    const { config, db } = server.context;
    const [present, ...missing] = await readSounds(db);
    for (const { storageKey } of missing)
      rmSync(join(config.mediaDir, "sounds", storageKey));
    const orders = tempFolder();
    const worker = join(tempFolder(), "failing.cjs");
    writeFileSync(
      worker,
      `require("fs").writeFileSync(${JSON.stringify(orders)} + "/" + process.pid, String(process.argv.slice(3)));
       process.exit(1);`,
    );

    const maker = await createTrackMaker(server.context, pathToFileURL(worker));
    await maker.settled(present.storageKey);
    maker.start();
    for (const { storageKey } of missing) await maker.settled(storageKey);

    const shares = readdirSync(orders).map((name) =>
      readFileSync(join(orders, name), "utf8").split(","),
    );
    const premium = new Map(
      missing.map((sound) => [sound.storageKey, sound.premium]),
    );
    assert.deepEqual(shares.flat().sort(), [...premium.keys()].sort());
    for (const share of shares) {
      const flags = share.map((key) => premium.get(key));
      assert.deepEqual(flags, flags.toSorted());
    }
    assert.match(server.reports[0], /could not be made/);
  });
});
