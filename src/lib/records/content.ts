import type {
  Deletion,
  RecordOf,
  Reflection,
  Session,
} from "../schemas/records";
import type { RecordKind } from "../vocabulary";

/** The file name of its voice note, if it is a reflection that has one. */
export function voiceOf(record: RecordOf[RecordKind]): string | null {
  return "voicePath" in record ? record.voicePath : null;
}

/** Whether two versions of a reflection hold the same thing for the member. */
export function sameContent(
  a: Reflection | Deletion,
  b: Reflection | Deletion,
): boolean {
  if (a.deleted || b.deleted) return Boolean(a.deleted && b.deleted);
  return (
    a.title === b.title &&
    a.body === b.body &&
    a.mood === b.mood &&
    a.voicePath === b.voicePath
  );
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
