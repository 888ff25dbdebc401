import type { Session } from "../schemas/records";

type Length = Pick<Session, "completed" | "durationS">;

const COUNTED_SECONDS = 60;

export function isCounted(session: Length): boolean {
  return session.completed || session.durationS >= COUNTED_SECONDS;
}

/** Seconds are summed first, then rounded down. */
export function countedMinutes(sessions: readonly Length[]): number {
  return Math.floor(
    sessions
      .filter(isCounted)
      .reduce((sum, { durationS }) => sum + durationS, 0) / 60,
  );
}

/** A deleted check-in's day stays active. */
export function activeDates(
  sessions: readonly (Length & Pick<Session, "localDate">)[],
  moods: readonly { localDate: string | null }[],
): string[] {
  const dates = new Set<string>();
  for (const session of sessions)
    if (isCounted(session)) dates.add(session.localDate);
  for (const { localDate } of moods) if (localDate) dates.add(localDate);
  return [...dates];
}
