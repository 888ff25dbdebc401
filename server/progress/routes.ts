import * as z from "zod/mini";

import {
  badgeSchema,
  monthlyInsightSchema,
  monthSchema,
  streakSchema,
} from "../../src/lib/schemas/progress";
import type { Context } from "../context";
import { currentBadges } from "./badges";
import { cachedInsight, refreshInsight } from "./insights";
import { currentStreak } from "./streak";
import type { Api } from "../http/api";
import { listOf } from "../http/schemas";

export function progressRoutes(api: Api, { now }: Context): void {
  const streak = { response: { 200: streakSchema } };
  api.get(
    "/streak",
    { schema: { summary: "The streak", ...streak } },
    ({ member }) => currentStreak(member, now()),
  );
  api.put(
    "/streak",
    { schema: { summary: "Merge a streak", body: streakSchema, ...streak } },
    ({ member, body }) => currentStreak(member, now(), body),
  );

  const badges = { response: { 200: listOf(badgeSchema) } };
  api.get(
    "/badges",
    { schema: { summary: "The badges earned", ...badges } },
    async ({ member }) => ({
      records: await currentBadges(member, now()),
    }),
  );
  api.put(
    "/badges",
    {
      schema: { summary: "Merge badges", body: listOf(badgeSchema), ...badges },
    },
    async ({ member, body }) => ({
      records: await currentBadges(member, now(), body.records),
    }),
  );

  const insight = {
    params: z.object({ month: monthSchema }),
    response: { 200: monthlyInsightSchema },
  };
  api.get(
    "/insights/:month",
    { schema: { summary: "A month's insight", ...insight } },
    async ({ member, params: { month } }) =>
      (await member.read((scope) => cachedInsight(scope, month))) ??
      member.write((scope) => refreshInsight(scope, month)),
  );
  api.put(
    "/insights/:month",
    { schema: { summary: "Compute a month's insight again", ...insight } },
    ({ member, params: { month } }) =>
      member.write((scope) => refreshInsight(scope, month)),
  );
}
