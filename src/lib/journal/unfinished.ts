import type { CheckInDraft } from "./checkIn";
import type { Draft } from "./draft";

/** Says which reflection a recording in the spool is for. */
export interface SpooledRecording {
  /** Its name in the spool. */
  name: string;
  reflectionId: string;
  /** When that reflection was begun. */
  createdAt: string;
}

/** All that a member has begun on this device, and that isn't in a record yet. */
export interface Unfinished {
  /** Each has the id of its reflection, and may hold a recording that isn't converted yet. */
  reflections: Draft[];
  /** Oldest first. */
  checkIns: CheckInDraft[];
  recordings: SpooledRecording[];
  /** The ids of drafts, and the names of recordings, that can't be read. They are left as they are. */
  unreadable: string[];
}

/** The entries that the work belongs to, so that a draft and its record can be counted as one. */
export function entryIdsOf(work: Unfinished): string[] {
  return [
    ...work.reflections.map(({ id }) => id),
    ...work.checkIns.map(({ id, editOf }) => editOf ?? id),
    ...work.recordings.map(({ reflectionId }) => reflectionId),
    ...work.unreadable,
  ];
}
