import type { Badge } from "../schemas/progress";
import type { Session } from "../schemas/records";
import { BADGE_CODES, type BadgeCode } from "../vocabulary";
import { countedMinutes, isCounted } from "./activity";

export interface Practice {
  sessions: readonly Pick<Session, "kind" | "completed" | "durationS">[];
  bestStreak: number;
  reflections: number;
  checkIns: number;
}

export const IS_EARNED: Record<BadgeCode, (practice: Practice) => boolean> = {
  first_breath: ({ sessions }) =>
    sessions.some(
      (session) => session.kind === "breathe" && isCounted(session),
    ),
  streak_3: ({ bestStreak }) => bestStreak >= 3,
  streak_7: ({ bestStreak }) => bestStreak >= 7,
  streak_30: ({ bestStreak }) => bestStreak >= 30,
  minutes_100: ({ sessions }) => countedMinutes(sessions) >= 100,
  reflections_10: ({ reflections }) => reflections >= 10,
  checkins_30: ({ checkIns }) => checkIns >= 30,
};

/** The badges that `practice` earns beyond those already `awarded`. */
export function newBadges(
  awarded: readonly Badge[],
  practice: Practice,
  now: Date,
): Badge[] {
  return BADGE_CODES.filter(
    (code) =>
      !awarded.some((badge) => badge.code === code) &&
      IS_EARNED[code](practice),
  ).map((code) => ({ code, earnedAt: now.toISOString() }));
}

/** The union, keeping each badge's earliest `earnedAt`. */
export function mergeBadges(...lists: (readonly Badge[])[]): Badge[] {
  const oldestFirst = lists
    .flat()
    .sort((a, b) => Date.parse(a.earnedAt) - Date.parse(b.earnedAt));
  return BADGE_CODES.flatMap((code) => {
    const first = oldestFirst.find((badge) => badge.code === code);
    return first ? [{ code, earnedAt: first.earnedAt }] : [];
  });
}
