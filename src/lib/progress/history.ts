import type { MoodEntry, Session } from "../schemas/records";

type Entry =
  { kind: "moods"; record: MoodEntry } | { kind: "sessions"; record: Session };

/** A line of a month's history: a date, or a record made on it. */
export type HistoryLine = { kind: "day"; date: string } | Entry;

/** Check-ins and sessions, newest first, with each local date ahead of its own. */
export function historyLines(
  moods: readonly MoodEntry[],
  sessions: readonly Session[],
): HistoryLine[] {
  const placed = (entry: Entry, time: string) => ({
    entry,
    day: Date.parse(entry.record.localDate),
    time: Date.parse(time),
  });
  const sorted = [
    ...moods.map((record) =>
      placed({ kind: "moods", record }, record.createdAt),
    ),
    ...sessions.map((record) =>
      placed({ kind: "sessions", record }, record.startedAt),
    ),
  ].sort((a, b) => b.day - a.day || b.time - a.time);
  return sorted.flatMap(({ entry, day }, index): HistoryLine[] =>
    day === sorted[index - 1]?.day
      ? [entry]
      : [{ kind: "day", date: entry.record.localDate }, entry],
  );
}

/** "45 s", "1 min 16 s" or "8 h 5 min". */
export function lengthInWords(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const units = {
    h: hours,
    min: Math.floor(seconds / 60) % 60,
    s: hours > 0 ? 0 : seconds % 60,
  };
  const parts = Object.entries(units).filter(([, count]) => count > 0);
  return parts.map(([unit, count]) => `${count} ${unit}`).join(" ") || "0 s";
}
