import fc from "fast-check";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, it } from "node:test";

import { dateOfDay } from "../../src/lib/calendar";
import { chunks } from "../../src/lib/chunks";
import { activeDates } from "../../src/lib/progress/activity";
import { monthlyInsight } from "../../src/lib/progress/insight";
import { mergeStreak } from "../../src/lib/progress/streak";
import { BADGE_CODES } from "../../src/lib/vocabulary";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import {
  aDeletion,
  aMood,
  aReflection,
  aSession,
  several,
} from "./support/records";
import { serverFor } from "./support/testServer";

onEachEngine("streak, badges and insights", (engine) => {
  const server = serverFor(engine, {}, { now: () => now });
  let now = new Date();
  beforeEach(() => void (now = new Date("2027-04-01T12:00:00Z")));
  const march = (day) => `2027-03-${String(day).padStart(2, "0")}`;
  const figures = ({ body: { userId, ...rest } }) => rest;
  const codesOf = async (member) =>
    (await member.get("/badges")).body.records.map(({ code }) => code);

  it("starts empty", async () => {
    const member = await server.signIn();
    assert.deepEqual((await member.get("/streak")).body, {
      userId: member.user.id,
      current: 0,
      best: 0,
      lastActiveDate: null,
    });
    assert.deepEqual(await codesOf(member), []);
    assert.deepEqual(figures(await member.get("/insights/2027-03")), {
      month: "2027-03",
      avgMood: null,
      minutes: 0,
      topTag: null,
      bestWeekday: null,
      checkIns: 0,
    });
  });

  it("resets after a gap, keeps its best, and mends when a late record fills the gap", async () => {
    const member = await server.signIn();
    await member.put("/streak", {
      current: 5,
      best: 5,
      lastActiveDate: march(8),
    });
    await member.save("moods", aMood({ localDate: march(10) }));
    const short = aSession({
      localDate: march(9),
      completed: false,
      durationS: 59,
    });
    await member.save("sessions", short);
    assert.deepEqual(figures(await member.get("/streak")), {
      current: 1,
      best: 5,
      lastActiveDate: march(10),
    });

    await member.put("/streak", (await member.get("/streak")).body);
    await member.save("sessions", { ...short, durationS: 60 });
    const merged = await member.put("/streak", {
      current: 0,
      best: 0,
      lastActiveDate: null,
    });
    assert.deepEqual(figures(merged), {
      current: 7,
      best: 7,
      lastActiveDate: march(10),
    });
  });

  it("awards each badge from the records, and takes none back", async () => {
    const member = await server.signIn();
    await member.save(
      "sessions",
      aSession({ kind: "sound", durationS: 5999 - 76 }),
    );
    const reflections = several(10, () => aReflection());
    await member.save(
      "reflections",
      ...reflections.slice(1),
      aDeletion(randomUUID(), { phone: 1 }),
    );
    assert.deepEqual(await codesOf(member), []);
    await member.save("sessions", aSession());
    await member.save(
      "moods",
      ...several(29, (i) => aMood({ localDate: march(i + 1) })),
    );
    assert.deepEqual(await codesOf(member), [
      "first_breath",
      "streak_3",
      "streak_7",
    ]);

    await member.save("sessions", aSession({ durationS: 1 }));
    await member.save("moods", aMood({ localDate: march(30) }));
    await member.save("reflections", reflections[0]);
    assert.deepEqual(await codesOf(member), BADGE_CODES);
    await member.delete(`/reflections/${reflections[0].id}`);
    assert.deepEqual(await codesOf(member), BADGE_CODES);
  });

  it("counts no day after tomorrow, from a record, a device or an earlier release", async () => {
    now = new Date("2027-03-10T12:00:00Z");
    const member = await server.signIn();
    const ahead = { current: 1, best: 10, lastActiveDate: "2027-05-10" };
    await member.save(
      "moods",
      ...several(10, (i) => aMood({ localDate: march(i + 1) })),
      aMood({ localDate: "2027-05-10" }),
    );
    const { id } = member.user;
    const runs = JSON.stringify([
      { current: 1, best: 1, lastActiveDate: "2027-06-01" },
    ]);
    await server.context.db.write(
      (queries) =>
        queries
          .insertInto("streaks")
          .values({ user_id: id, best: 10, runs })
          .execute(),
      id,
    );
    assert.deepEqual(figures(await member.put("/streak", ahead)), {
      current: 10,
      best: 10,
      lastActiveDate: march(10),
    });

    now = new Date("2027-03-11T12:00:00Z");
    await member.save("moods", aMood({ localDate: march(11) }));
    assert.equal((await member.get("/streak")).body.current, 11);
    now = new Date("2027-05-10T12:00:00Z");
    assert.deepEqual(figures(await member.get("/streak")), {
      ...ahead,
      best: 11,
    });
  });

  it("takes a deleted check-in out of its month, and not out of the streak", async () => {
    const member = await server.signIn();
    const moods = several(3, (i) =>
      aMood({ localDate: march(i + 1), mood: i === 1 ? 1 : 4 }),
    );
    await member.save("moods", ...moods);
    await member.save("moods", aDeletion(moods[1].id, { phone: 1 }));
    const { avgMood, checkIns } = (await member.get("/insights/2027-03")).body;
    assert.deepEqual([avgMood, checkIns], [4, 2]);
    assert.equal((await member.get("/streak")).body.current, 3);
    assert.deepEqual(await codesOf(member), ["streak_3"]);
    assert.equal((await member.post("/account/export")).body.moods.length, 2);
  });

  it("reads a long history in steps, and misses nothing between them", async () => {
    const member = await server.signIn();
    const sessions = several(2100, (i) =>
      aSession({
        kind: i < 2099 ? "sound" : "breathe",
        durationS: 3,
        localDate: dateOfDay(18_000 + i),
      }),
    );
    for (const batch of chunks(sessions, 200))
      await member.save("sessions", ...batch);
    assert.equal((await member.get("/streak")).body.best, 2100);
    assert.deepEqual(await codesOf(member), BADGE_CODES.slice(0, 5));
  });

  it("keeps the earliest time of a badge", async () => {
    const member = await server.signIn();
    for (const day of [5, 2, 9])
      await member.put("/badges", {
        records: [{ code: "streak_3", earnedAt: `${march(day)}T00:00:00Z` }],
      });
    assert.deepEqual((await member.get("/badges")).body.records, [
      {
        userId: member.user.id,
        code: "streak_3",
        earnedAt: "2027-03-02T00:00:00Z",
      },
    ]);
  });

  it("caches an insight until the records change, and takes no figures from a device", async () => {
    const member = await server.signIn();
    const average = async () =>
      (await member.get("/insights/2027-03")).body.avgMood;
    await member.save("moods", ...[2, 4, 4, 5].map((mood) => aMood({ mood })));
    assert.equal(await average(), 3.8);

    const { id } = member.user;
    await server.context.db.write(
      (queries) =>
        queries
          .updateTable("insights")
          .set({ data: '{"avgMood":0}' })
          .where("user_id", "=", id)
          .execute(),
      id,
    );
    assert.equal(await average(), 0);
    assert.equal(
      (await member.put("/insights/2027-03", { avgMood: 1 })).body.avgMood,
      3.8,
    );

    await member.save("moods", aMood({ mood: 5 }));
    assert.equal(await average(), 4);
    await member.save("sessions", aSession());
    assert.equal((await member.get("/insights/2027-03")).body.minutes, 1);
  });

  it("refuses what makes no sense", async () => {
    const member = await server.signIn();
    for (const reply of [
      await member.get("/insights/2027-13"),
      await member.put("/streak", {
        current: -1,
        best: 0,
        lastActiveDate: null,
      }),
      await member.put("/streak", {
        current: 1,
        best: 1,
        lastActiveDate: "2027-02-30",
      }),
      await member.put("/badges", {
        records: [{ code: "gold", earnedAt: "2027-03-01T00:00:00Z" }],
      }),
    ])
      assert.deepEqual(refusal(reply), [400, "invalid"]);
  });

  it("agrees with what a device works out from the same records", async () => {
    const localDate = fc.constantFrom(
      "2027-02-28",
      march(1),
      march(2),
      march(8),
      march(30),
      march(31),
      "2027-04-01",
    );
    const someMoods = fc.array(
      fc
        .record({
          localDate,
          mood: fc.integer({ min: 1, max: 5 }),
          tags: fc.subarray(["work", "sleep"]),
        })
        .map(aMood),
    );
    const someSessions = fc.array(
      fc
        .record({ localDate, durationS: fc.nat(130), completed: fc.boolean() })
        .map(aSession),
    );
    await fc.assert(
      fc.asyncProperty(someMoods, someSessions, async (moods, sessions) => {
        const member = await server.signIn();
        await member.save("moods", ...moods);
        await member.save("sessions", ...sessions);
        assert.deepEqual(
          figures(await member.get("/streak")),
          mergeStreak([], activeDates(sessions, moods), "2027-04-01"),
        );
        assert.deepEqual(
          figures(await member.get("/insights/2027-03")),
          monthlyInsight("2027-03", moods, sessions),
        );
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
