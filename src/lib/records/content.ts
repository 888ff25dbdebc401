import { sameJson } from "../sameJson";
import {
  MAX_OTHER_NOTES,
  type AnyRecord,
  type Deletion,
  type MoodEntry,
  type RecordOf,
  type Session,
} from "../schemas/records";

/** A record that can be edited and deleted, and so has a revision. */
export type Versioned = RecordOf["moods" | "reflections"];
export type Live<T> = Exclude<T, Deletion>;

export function isLive<T extends AnyRecord>(record: T): record is Live<T> {
  return !("deleted" in record && record.deleted);
}

/** The file name of its voice note, if it is a reflection that has one. */
export function voiceOf(record: AnyRecord): string | null {
  return "voicePath" in record ? record.voicePath : null;
}

function contentOf(version: Versioned): unknown {
  if (version.deleted) return null;
  return "body" in version
    ? [version.title, version.body, version.mood, version.voicePath]
    : [
        version.mood,
        [...version.tags].sort(),
        version.note,
        version.otherNotes,
      ];
}

/** Whether two versions of a check-in hold the same thing for the member. */
export const sameCheckIn: (
  a: RecordOf["moods"],
  b: RecordOf["moods"],
) => boolean = sameContent;

/** Whether two versions of a reflection hold the same thing for the member. */
export const sameReflection: (
  a: RecordOf["reflections"],
  b: RecordOf["reflections"],
) => boolean = sameContent;

/** Whether two versions of a record hold the same thing for the member. */
export function sameContent(a: Versioned, b: Versioned): boolean {
  return sameJson(contentOf(a), contentOf(b));
}

const notesOf = ({ note, otherNotes }: MoodEntry): string[] =>
  [note, ...otherNotes].filter((text) => text !== "");

/** One check-in from two edits: the face of `edit`, and the tags and notes of both. */
export function combineMoods(edit: MoodEntry, other: MoodEntry): MoodEntry {
  const [note = "", ...otherNotes] = new Set([edit, other].flatMap(notesOf));
  return {
    ...other,
    mood: edit.mood,
    tags: [...new Set([...edit.tags, ...other.tags])],
    note,
    otherNotes: otherNotes.slice(0, MAX_OTHER_NOTES),
  };
}

/** A session only ever gains time and flags, so its versions combine in any order. */
export function combineSessions(stored: Session, incoming: Session): Session {
  return {
    ...stored,
    durationS: Math.max(stored.durationS, incoming.durationS),
    completed: stored.completed || incoming.completed,
    healthSynced: stored.healthSynced || incoming.healthSynced,
  };
}
