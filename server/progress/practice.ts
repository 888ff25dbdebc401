import { sql } from "kysely";
import { setImmediate as nextTurn } from "node:timers/promises";

import { IS_EARNED, type Practice } from "../../src/lib/progress/badges";
import type { Badge } from "../../src/lib/schemas/progress";
import type { Member, Scope } from "../db/member";
import { countedRowsOf, parseRecord, rowsOf } from "../records/store";

/** SQLite runs on the server's one thread, so years of rows are read in steps, with other requests between them. */
const ROWS_PER_STEP = 1000;

/** Each is one range of the index by date. A deleted check-in isn't counted, but its day stays active. */
const ACTIVE_ROWS = [
  ["sessions", 1],
  ["moods", 1],
  ["moods", 0],
] as const;

export async function readActiveDates(member: Member): Promise<Set<string>> {
  const dates = new Set<string>();
  const ranges = new Set(
    ACTIVE_ROWS.map(([kind, counted]) => ({ kind, counted, after: "" })),
  );
  async function step(scope: Scope): Promise<void> {
    for (const range of ranges) {
      const rows = await rowsOf(scope, range.kind)
        .select("local_date")
        .distinct()
        .where("counted", "=", range.counted)
        .where("local_date", ">", range.after)
        .orderBy("local_date")
        .limit(sql.lit(ROWS_PER_STEP))
        .$narrowType<{ local_date: string }>()
        .execute();
      for (const { local_date } of rows) dates.add((range.after = local_date));
      if (rows.length < ROWS_PER_STEP) ranges.delete(range);
    }
  }
  for (await member.read(step); ranges.size > 0; await member.read(step))
    await nextTurn();
  return dates;
}

/** It stops at one step's worth, which is more than any badge asks for. */
async function countRecords(
  scope: Scope,
  kind: "moods" | "reflections",
): Promise<number> {
  const rows = await countedRowsOf(scope, kind)
    .select("counted")
    .limit(sql.lit(ROWS_PER_STEP))
    .execute();
  return rows.length;
}

const SESSION_BADGES = ["first_breath", "minutes_100"] as const;

/** As much of the member's practice as decides the badges beyond those `held`. */
export async function readPractice(
  member: Member,
  held: Badge[],
  bestStreak: number,
): Promise<Practice> {
  const practice: Practice = await member.read(async (scope) => ({
    bestStreak,
    sessions: [],
    checkIns: await countRecords(scope, "moods"),
    reflections: await countRecords(scope, "reflections"),
  }));
  const wanted = SESSION_BADGES.filter((code) =>
    held.every((badge) => badge.code !== code),
  );

  // The sessions of each kind are summed into one, so memory doesn't grow with them.
  const sums = new Map<string, Practice["sessions"][number]>();
  let after = 0;
  while (wanted.some((code) => !IS_EARNED[code](practice))) {
    const rows = await member.read((scope) =>
      rowsOf(scope, "sessions")
        .select(["seq", "counted", "data"])
        .where("seq", ">", after)
        .orderBy("seq")
        .limit(sql.lit(ROWS_PER_STEP))
        .execute(),
    );
    for (const { seq, counted, data } of rows) {
      after = seq;
      if (!counted) continue;
      const { kind, durationS } = parseRecord("sessions", data);
      const earlier = sums.get(kind)?.durationS ?? 0;
      sums.set(kind, { kind, completed: true, durationS: earlier + durationS });
    }
    practice.sessions = [...sums.values()];
    if (rows.length < ROWS_PER_STEP) break;
    await nextTurn();
  }
  return practice;
}
