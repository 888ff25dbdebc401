import fc from "fast-check";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";

import { LIMITS } from "../../src/lib/limits";
import { RECORD_KINDS } from "../../src/lib/vocabulary";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import {
  aDeletion,
  aMood,
  aReflection,
  aSession,
  idsOf,
  MAKERS,
  several,
} from "./support/records";
import { serverFor } from "./support/testServer";

onEachEngine("saving records", (engine) => {
  const server = serverFor(engine);

  for (const kind of RECORD_KINDS) {
    const make = MAKERS[kind];

    it(`stores ${kind} as sent, and a resend is no change`, async () => {
      const member = await server.signIn();
      const record = make();
      assert.deepEqual(
        await member.save(kind, { ...record, syncState: "local" }),
        ["saved"],
      );
      const { records, cursor } = await member.pull(kind);
      assert.deepEqual(records, [{ ...record, userId: member.user.id }]);

      assert.deepEqual(await member.save(kind, record, records[0]), [
        "saved",
        "saved",
      ]);
      assert.deepEqual(await member.pull(kind, cursor), {
        records: [],
        cursor,
      });
    });

    it(`saves the valid ${kind} of a batch`, async () => {
      const member = await server.signIn();
      const [first, last] = [make(), make()];
      const records = [first, make({ id: "7" }), null, "text", [], last];
      const { results } = (await member.put(`/${kind}`, { records })).body;
      assert.deepEqual(
        results.map(({ status }) => status),
        ["saved", ...several(4, () => "invalid"), "saved"],
      );
      assert.deepEqual(results[1], {
        id: "7",
        status: "invalid",
        reason: "id: An id must be a UUID.",
      });
      assert.deepEqual(idsOf((await member.pull(kind)).records), [
        first.id,
        last.id,
      ]);
    });

    it(`refuses too many ${kind}, or another user's, and saves none`, async () => {
      const member = await server.signIn();
      const put = async (records) =>
        refusal(await member.put(`/${kind}`, { records }));
      assert.deepEqual(await put(several(201, () => make())), [400, "invalid"]);
      assert.deepEqual(await put([make(), make({ userId: randomUUID() })]), [
        403,
        "forbidden",
      ]);
      assert.deepEqual(await member.save(kind), []);
      assert.deepEqual((await member.pull(kind)).records, []);
    });
  }

  it("combines versions of a session, in one batch or several", async () => {
    const member = await server.signIn();
    const session = aSession({ durationS: 30, completed: false });
    await member.save(
      "sessions",
      { ...session, durationS: 76, completed: true },
      { ...session, healthSynced: true },
    );
    await member.save("sessions", { ...session, id: session.id.toUpperCase() });
    assert.deepEqual((await member.pull("sessions")).records, [
      {
        ...session,
        userId: member.user.id,
        durationS: 76,
        completed: true,
        healthSynced: true,
      },
    ]);
  });

  for (const kind of ["moods", "reflections"] as const) {
    it(`keeps ${kind} edited or deleted when their first save, with no revision, is sent again`, async () => {
      const member = await server.signIn();
      const first = MAKERS[kind]({ mood: 4, revision: undefined });
      const stored = async () => (await member.pull(kind)).records[0];
      assert.deepEqual(await member.save(kind, first, first), [
        "saved",
        "saved",
      ]);

      await member.save(kind, { ...(await stored()), mood: 1 });
      assert.deepEqual(await member.save(kind, first), ["conflict"]);
      const { mood, revision } = await stored();
      assert.deepEqual([mood, revision], [1, { server: 2 }]);

      await member.save(kind, aDeletion(first.id, revision));
      assert.deepEqual(await member.save(kind, first), ["conflict"]);
      assert.equal((await stored()).deleted, true);
    });

    it(`keeps the UTC offset of ${kind} through an edit that leaves it out`, async () => {
      const member = await server.signIn();
      const record = MAKERS[kind]({ utcOffsetMin: -300 });
      const edit = { mood: 1, revision: { phone: 2 }, utcOffsetMin: undefined };
      await member.save(kind, record, { ...record, ...edit });
      const [{ mood, utcOffsetMin }] = (await member.pull(kind)).records;
      assert.deepEqual([mood, utcOffsetMin], [1, -300]);
    });
  }

  it("gives a new record the offset of the user's time zone, unless it has its own or its date says otherwise", async () => {
    const member = await server.signIn(undefined, "America/New_York");
    const createdAt = "2027-01-08T04:50:00Z";
    const statuses = await member.save(
      "moods",
      aMood({ createdAt, localDate: "2027-01-07", utcOffsetMin: undefined }),
      aMood({ createdAt, localDate: "2027-01-08", utcOffsetMin: undefined }),
      aMood({ createdAt, localDate: undefined, utcOffsetMin: 60 }),
      aMood({ createdAt, utcOffsetMin: "60" }),
      aMood({ createdAt, utcOffsetMin: 1e15 }),
    );
    assert.deepEqual(statuses.slice(3), ["invalid", "invalid"]);
    assert.deepEqual(
      (await member.pull("moods")).records.map((each) => [
        each.localDate,
        each.utcOffsetMin,
      ]),
      [
        ["2027-01-07", -300],
        ["2027-01-08", undefined],
        ["2027-01-08", 60],
      ],
    );
  });

  it("refuses an edit or a deletion of a mood that doesn't follow the stored one", async () => {
    const member = await server.signIn();
    const mood = aMood({ revision: { phone: 2 } });
    assert.deepEqual(
      await member.save(
        "moods",
        mood,
        { ...mood, note: "Older", revision: {} },
        { ...mood, note: "Apart", revision: { phone: 1, tablet: 1 } },
        aDeletion(mood.id, { phone: 1, tablet: 1 }),
      ),
      ["saved", "conflict", "conflict", "conflict"],
    );
    await member.save("moods", aDeletion(mood.id, { phone: 3 }));
    assert.deepEqual((await member.pull("moods")).records, [
      {
        ...aDeletion(mood.id, { phone: 3 }),
        userId: member.user.id,
        localDate: mood.localDate,
      },
    ]);
  });

  it("ends a page of long records early, and loses none", async () => {
    const member = await server.signIn();
    const long = several(120, () => aReflection({ body: "x".repeat(10_000) }));
    await member.save("reflections", ...long);
    const { bytes, body } = await member.get("/reflections");
    assert.ok(body.more && bytes.length < 550_000);
    assert.deepEqual(
      idsOf((await member.pull("reflections")).records),
      idsOf(long),
    );
  });

  it("derives a missing date from the user's time zone, once", async () => {
    const undated = { localDate: undefined, utcOffsetMin: undefined };
    for (const [timezone, at, localDate] of [
      ["America/New_York", "2026-11-01T04:30:00Z", "2026-11-01"],
      ["America/New_York", "2026-11-02T04:45:00Z", "2026-11-01"],
      ["Asia/Kathmandu", "2027-03-09T18:15:00Z", "2027-03-10"],
      ["Asia/Kathmandu", "2027-03-09T18:14:59Z", "2027-03-09"],
      ["UTC", "2027-03-09T23:59:59Z", "2027-03-09"],
    ]) {
      const member = await server.signIn(undefined, timezone);
      const mood = aMood({ createdAt: at, ...undated });
      await member.save("moods", mood);
      await member.save("sessions", aSession({ startedAt: at, ...undated }));
      await member.put("/account", { timezone: "Pacific/Kiritimati" });
      await member.save("moods", mood);
      for (const kind of ["moods", "sessions"])
        assert.equal((await member.pull(kind)).records[0].localDate, localDate);
    }
  });

  it("gives back any text exactly", async () => {
    const member = await server.signIn();
    const anyUnit = fc.oneof(
      fc.integer({ min: 0, max: 0xffff }),
      fc.constantFrom(0, 0x5c, 0xd83d, 0xde00),
    );
    const anyText = fc.string({
      unit: anyUnit.map((unit) => String.fromCharCode(unit)),
      maxLength: 80,
      size: "max",
    });
    const texts = [
      "😀 مرحبا 日本語\r\n<script>'%\\u0000",
      ...fc.sample(anyText, { seed: 1, numRuns: 150 }),
    ];
    await member.save("moods", ...texts.map((note) => aMood({ note })));
    await member.save(
      "reflections",
      ...texts.map((text) => aReflection({ title: text, body: text })),
    );
    assert.deepEqual(
      (await member.pull("moods")).records.map(({ note }) => note),
      texts,
    );
    assert.deepEqual(
      (await member.pull("reflections")).records.map(({ title, body }) => [
        title,
        body,
      ]),
      texts.map((text) => [text, text]),
    );
  });

  it("names the field that is over its limit", async () => {
    const member = await server.signIn();
    const records = [280, 281].map((count) =>
      aMood({ note: "😀".repeat(count) }),
    );
    const { results } = (await member.put("/moods", { records })).body;
    assert.deepEqual(
      results.map(({ reason }) => reason),
      [undefined, "note: Use at most 280 characters."],
    );
  });

  it("takes a full batch at every limit, with every character escaped", async () => {
    const member = await server.signIn();
    const revision = Object.fromEntries(
      several(LIMITS.revisionWriters, () => [randomUUID(), 2 ** 31]),
    );
    const escaped = (count) => "\\ud83d\\ude00".repeat(count);
    const batches = {
      reflections: () =>
        aReflection({
          title: `@${LIMITS.titleCharacters}`,
          body: `@${LIMITS.bodyCharacters}`,
          revision,
        }),
      moods: () => aMood({ note: `@${LIMITS.noteCharacters}` }),
    };
    for (const [kind, make] of Object.entries(batches)) {
      const json = JSON.stringify({
        records: several(LIMITS.batchRecords, make),
      });
      const { body } = await member.put(
        `/${kind}`,
        json.replace(/@(\d+)/g, (_, count) => escaped(count)),
      );
      assert.equal(
        body.results.filter(({ status }) => status === "saved").length,
        LIMITS.batchRecords,
      );
    }
  });
});
