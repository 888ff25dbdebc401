import { sameJson } from "../sameJson";
import type { Deletion, RecordOf, Session } from "../schemas/records";

/** A record that can be edited and deleted, and so has a revision. */
export type Versioned = RecordOf["moods" | "reflections"];
export type Live<T> = Exclude<T, Deletion>;

/** Whether it is a record, and not the marker that a deleted one leaves. */
export function isLive<T extends { id: string; deleted?: boolean }>(
  record: T,
): record is Live<T> {
  return !record.deleted;
}

/** The file name of a reflection's voice note, if it has one. */
export function voiceOf(reflection: RecordOf["reflections"]): string | null {
  return reflection.deleted ? null : reflection.voicePath;
}

function sameIn<T extends Versioned>(
  contentOf: (record: Live<T>) => unknown,
): (a: T, b: T) => boolean {
  return (a, b) =>
    sameJson(isLive(a) && contentOf(a), isLive(b) && contentOf(b));
}

/** Whether two versions of a check-in hold the same thing for the member. */
export const sameCheckIn = sameIn<RecordOf["moods"]>(
  ({ mood, tags, note, otherNotes }) => [
    mood,
    [...tags].sort(),
    note,
    otherNotes,
  ],
);

/** Whether two versions of a reflection hold the same thing for the member. */
export const sameReflection = sameIn<RecordOf["reflections"]>(
  ({ title, body, mood, voicePath }) => [title, body, mood, voicePath],
);

/** A session only ever gains time and flags, so its versions combine in any order. */
export function combineSessions(stored: Session, incoming: Session): Session {
  return {
    ...stored,
    durationS: Math.max(stored.durationS, incoming.durationS),
    completed: stored.completed || incoming.completed,
    healthSynced: stored.healthSynced || incoming.healthSynced,
  };
}
