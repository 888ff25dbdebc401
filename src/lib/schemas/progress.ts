import * as z from "zod/mini";

import { LIMITS } from "../limits";
import { BADGE_CODES, MOOD_TAGS } from "../vocabulary";
import { localDate, timestamp, userId, wholeNumber } from "./fields";

export const streakSchema = z.object({
  userId: z.optional(userId),
  current: wholeNumber(0, LIMITS.streakDays),
  best: wholeNumber(0, LIMITS.streakDays),
  lastActiveDate: z.nullable(localDate),
});

export const badgeSchema = z.object({
  userId: z.optional(userId),
  code: z.enum(BADGE_CODES, `A badge is one of ${BADGE_CODES.join(", ")}.`),
  earnedAt: timestamp,
});

export const monthSchema = z
  .string()
  .check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/, "A month must be like 2027-03."));

export const monthlyInsightSchema = z.object({
  userId: z.optional(userId),
  month: monthSchema,
  avgMood: z.nullable(z.number()),
  minutes: z.int(),
  topTag: z.nullable(z.enum(MOOD_TAGS)),
  bestWeekday: z.nullable(z.int()),
  checkIns: z.int(),
});

export type Streak = z.infer<typeof streakSchema>;
export type Badge = z.infer<typeof badgeSchema>;
export type MonthlyInsight = z.infer<typeof monthlyInsightSchema>;
