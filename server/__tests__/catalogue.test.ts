import fc from "fast-check";
import { sql } from "kysely";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { before, it } from "node:test";

import { DEFAULT_RITUAL } from "../../src/lib/breathing/defaultRitual";
import {
  breathOf,
  describeBreath,
  isValidPattern,
} from "../../src/lib/breathing/pattern";
import { ritualSchema, soundSchema } from "../../src/lib/schemas/catalogue";
import { SOUND_CATEGORIES } from "../../src/lib/vocabulary";
import { addSigh } from "../db/migrations/009-sigh";
import { refusal } from "./support/client";
import { stepsIn } from "./support/docs";
import { onEachEngine } from "./support/engines";
import { tempFolder } from "./support/folders";
import { serverFor } from "./support/testServer";
import { TINY_FLAC } from "./support/tinySounds";

onEachEngine("the catalogue", (engine) => {
  const server = serverFor(engine);
  let member;
  before(async () => (member = await server.signIn()));
  const list = async (path) => (await member.get(path)).body.records;
  const find = async (path, id) =>
    (await list(path)).find((record) => record.id === id);
  const inConsole = async (text) => {
    for (const statement of text.split(";\n").filter(Boolean))
      await sql.raw(statement).execute(server.context.db.queries);
  };

  it("lists four free rituals and three premium ones", async () => {
    const rituals = (await list("/rituals")).map((ritual) =>
      ritualSchema.parse(ritual),
    );
    assert.deepEqual(rituals[0], DEFAULT_RITUAL);
    assert.deepEqual(
      rituals.map((ritual) => [
        ritual.id,
        describeBreath(breathOf(ritual)),
        ritual.premium,
      ]),
      [
        ["4-7-8", "4-7-8", false],
        ["box", "4-4-4-4", false],
        ["even", "5-5", false],
        ["sigh", "3+1.5-7.5", false],
        ["long-exhale", "4-8", true],
        ["slow-tide", "5.5-5.5", true],
        ["still-point", "4-0-6-2", true],
      ],
    );
  });

  it("says resonance of the ritual that is 5.5 breaths a minute", async () => {
    assert.match(
      (await find("/rituals", "slow-tide")).description,
      /resonance/,
    );
  });

  it("gains the Sigh without touching what an editor has added, changed or deleted", async () => {
    const rowsOf = async (queries) =>
      (await sql`select * from rituals order by id`.execute(queries)).rows;
    const upgrading = server.context.db.queries
      .transaction()
      .execute(async (queries) => {
        // Migrations run as the login itself, which owns the tables.
        if (engine === "postgres")
          await sql`set local role none`.execute(queries);
        for (const statement of [
          "alter table rituals drop column top_up_s",
          "update rituals set name = 'Our sigh' where id = 'sigh'",
          "update rituals set description = 'Our words.' where id = 'slow-tide'",
          "delete from rituals where id = 'box'",
        ])
          await sql.raw(statement).execute(queries);
        const edited = await rowsOf(queries);
        await addSigh(queries, engine);
        assert.deepEqual(
          await rowsOf(queries),
          edited.map((row) => ({ ...row, top_up_s: null })),
        );
        throw new Error("undone");
      });
    await assert.rejects(upgrading, /undone/);
  });

  it("refuses exactly the patterns that the app does", async () => {
    const near = (...limits) =>
      fc
        .tuple(
          fc.constantFrom(...limits),
          fc.constantFrom(0, 0, 0, 0.0004, 0.0005, 0.001),
          fc.constantFrom(1, -1),
        )
        .map(([limit, by, sign]) => limit + sign * by);
    const any = fc
      .integer({ min: -100, max: 3200 })
      .map((hundredths) => hundredths / 100);
    const breath = fc.oneof(near(1.5, 3, 4.5, 30), any);
    const hold = fc.oneof(near(0), near(0, 1, 1.5, 30), any);
    const property = fc.asyncProperty(
      breath,
      hold,
      breath,
      hold,
      fc.option(
        fc.oneof(near(1, 1.5, 3), any).filter((s) => Math.abs(s) > 0.01),
        { freq: 2, nil: undefined },
      ),
      async (inhaleS, hold1S, exhaleS, hold2S, topUpS) => {
        const outcome = await server.context.db
          .write(async (queries) => {
            await queries
              .insertInto("rituals")
              .values({
                id: "trial",
                name: "Trial",
                inhale_s: inhaleS,
                top_up_s: topUpS,
                hold1_s: hold1S,
                exhale_s: exhaleS,
                hold2_s: hold2S,
              })
              .execute();
            throw new Error("accepted");
          })
          .catch(({ message }) => message);
        assert.match(
          outcome,
          isValidPattern({ inhaleS, topUpS, hold1S, exhaleS, hold2S })
            ? /accepted/
            : /check constraint.* must /i,
        );
      },
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: 600,
      // As floats the first two add up to just under 6, and the third to 6 while its milliseconds don't.
      examples: [
        [1.9, 1.2, 1.9, 1, undefined],
        [1.7, 1.4, 1.8, 1.1, undefined],
        [2.0004, 2.0003, 1.9993, 0, undefined],
        [4, 0, Infinity, 0, undefined],
        [31, 0, 8, 0, 2],
      ],
    });
  });

  it("lists a free and a premium sound in every category, with its file's size", async () => {
    const sounds = (await list("/sounds")).map((sound) =>
      soundSchema.parse(sound),
    );
    assert.deepEqual(
      sounds.map(({ category, premium }) => [category, premium]),
      SOUND_CATEGORIES.flatMap((category) => [
        [category, false],
        [category, true],
      ]),
    );
    for (const { sizeBytes } of sounds)
      assert.equal(sizeBytes, TINY_FLAC.length);
  });

  it("serves audio by a link that needs no token, with ranges, until it expires", async () => {
    const { url, expiresAt, sizeBytes } = (
      await member.get("/sounds/gentle-rain/url")
    ).body;
    const { bytes, headers } = await server.get(url);
    assert.deepEqual(
      [bytes, bytes.length, headers.get("content-type")],
      [TINY_FLAC, sizeBytes, "audio/flac"],
    );

    server.wait(Date.parse(expiresAt) - server.context.now() - 1);
    const part = await server.get(url, { range: "bytes=0-3" });
    assert.deepEqual(
      [part.status, String(part.bytes), part.headers.get("content-range")],
      [206, "fLaC", `bytes 0-3/${sizeBytes}`],
    );
    server.wait(1);
    assert.deepEqual(refusal(await server.get(url)), [403, "link_expired"]);
  });

  it("refuses an altered link, and a premium sound without premium", async () => {
    const { url } = (await member.get("/sounds/gentle-rain/url")).body;
    for (const altered of [
      url.replace("gentle-rain", "pink-noise"),
      url.replace("expires=", "expires=9"),
      `${url}x`,
      url.split("?")[0],
    ])
      assert.deepEqual(refusal(await server.get(altered)), [
        403,
        "link_expired",
      ]);
    assert.deepEqual(refusal(await member.get("/sounds/pink-noise/url")), [
      403,
      "premium_required",
    ]);
    assert.deepEqual(refusal(await member.get("/sounds/unknown/url")), [
      404,
      "not_found",
    ]);
  });

  it("follows the manual's steps with no restart", async () => {
    const [addRitual] = stepsIn("content.md", "Add a ritual");
    const [copyFile, addSound] = stepsIn("content.md", "Add a sound");
    const [change] = stepsIn("content.md", "Change or remove");
    const premium = await server.signIn();
    await premium.put("/entitlement", {
      productId: "premium_monthly",
      expiresAt: "2099-01-01T00:00:00Z",
    });

    await inConsole(addRitual + addSound);
    assert.equal(
      describeBreath(breathOf(await find("/rituals", "triangle"))),
      "4-4-4",
    );
    const missing = await premium.get("/sounds/harbour/url");
    assert.deepEqual(refusal(missing), [404, "sound_missing"]);
    assert.match(missing.body.message, /Harbour at dawn/);
    assert.match(server.reports.at(-1), /harbour\.flac/);
    assert.equal((await find("/sounds", "harbour")).sizeBytes, 0);

    const cwd = tempFolder();
    writeFileSync(join(cwd, "harbour.flac"), TINY_FLAC);
    execFileSync("sh", ["-ec", copyFile], {
      cwd,
      env: { ...process.env, DATA_DIR: server.context.config.dataDir },
    });
    assert.deepEqual(
      (await server.get((await premium.get("/sounds/harbour/url")).body.url))
        .bytes,
      TINY_FLAC,
    );

    await inConsole(change);
    assert.equal((await find("/rituals", "triangle")).premium, true);
    assert.equal(await find("/sounds", "harbour"), undefined);
  });

  it("serves a file with any name, but none outside the sounds folder", async () => {
    const add = (key) =>
      inConsole(
        `insert into sounds (id, title, category, duration_s, storage_key) values ('café 1', 'Café', 'focus', 60, '${key}')`,
      );
    for (const key of [
      "../../database.sqlite",
      "a/../../voice",
      "/a.flac",
      ".partial/a",
    ])
      await assert.rejects(add(key), /inside the sounds folder/);

    const folder = join(server.context.config.mediaDir, "sounds", "new");
    mkdirSync(folder);
    writeFileSync(join(folder, "café 100%.mp3"), "audio");
    await add("new/café 100%.mp3");
    const { url } = (
      await member.get(`/sounds/${encodeURIComponent("café 1")}/url`)
    ).body;
    const { bytes, headers } = await server.get(url);
    assert.deepEqual(
      [String(bytes), headers.get("content-type")],
      ["audio", "audio/mpeg"],
    );
  });
});
