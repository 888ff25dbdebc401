import { monthlyInsight } from "../../src/lib/progress/insight";
import type { MonthlyInsight } from "../../src/lib/schemas/progress";
import type { Scope } from "../db/member";
import { countedRecords } from "../records/store";
import { lastWrite } from "../records/writeLog";

/** Differs after any change to a mood or a session. */
async function versionOfRecords(scope: Scope): Promise<string> {
  const moods = await lastWrite(scope, "moods");
  const sessions = await lastWrite(scope, "sessions");
  return `${moods.stamp}.${sessions.stamp}`;
}

export async function cachedInsight(
  scope: Scope,
  month: string,
): Promise<MonthlyInsight | undefined> {
  const cached = await scope.queries
    .selectFrom("insights")
    .select("data")
    .where("user_id", "=", scope.userId)
    .where("month", "=", month)
    .where("version", "=", await versionOfRecords(scope))
    .executeTakeFirst();
  return cached && (JSON.parse(cached.data) as MonthlyInsight);
}

export async function refreshInsight(
  scope: Scope,
  month: string,
): Promise<MonthlyInsight> {
  const { queries, userId } = scope;
  const moods = await countedRecords(scope, "moods", month);
  const sessions = await countedRecords(scope, "sessions", month);
  const insight = { userId, ...monthlyInsight(month, moods, sessions) };

  // An empty month costs nothing to compute, and there is no end to them.
  if (moods.length + sessions.length > 0) {
    const row = {
      version: await versionOfRecords(scope),
      data: JSON.stringify(insight),
    };
    await queries
      .insertInto("insights")
      .values({ user_id: userId, month, ...row })
      .onConflict((conflict) =>
        conflict.columns(["user_id", "month"]).doUpdateSet(row),
      )
      .execute();
  }
  return insight;
}
