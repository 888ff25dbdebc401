import type { MoodEntry, Session } from "../schemas/records";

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

export function activeDates(
  sessions: readonly (Length & Pick<Session, "localDate">)[],
  moods: readonly Pick<MoodEntry, "localDate">[],
): string[] {
  return [
    ...new Set(
      [...sessions.filter(isCounted), ...moods].map(
        ({ localDate }) => localDate,
      ),
    ),
  ];
}
