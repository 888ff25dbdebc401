import { sameJson } from "../sameJson";
import type { RecordOf, Reflection } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { combineMoods, combineSessions } from "./content";
import { nextRevision } from "./revision";
import {
  acceptVersion,
  mergeVersions,
  type Author,
  type Merged,
} from "./versions";

/** A reflection under a new id, for an edit that can't take the original's place. */
export function splitOff(
  reflection: Reflection,
  { writer, newId }: Author,
): Reflection {
  return {
    ...reflection,
    id: newId(),
    copyOf: reflection.id,
    revision: nextRevision(writer),
    voiceStored: false,
  };
}

/** The server's file still serves only while the reflection names it. */
export function withVoiceOf(
  stored: RecordOf["reflections"] | undefined,
  next: Reflection,
): Reflection {
  const voiceStored =
    stored !== undefined &&
    !stored.deleted &&
    stored.voiceStored &&
    stored.voicePath === next.voicePath;
  return { ...next, voiceStored };
}

/** What the server holds once `incoming` has met what it holds now. */
export const RECONCILE: {
  [K in RecordKind]: (
    stored: RecordOf[K] | undefined,
    incoming: RecordOf[K],
  ) => RecordOf[K] | "conflict";
} = {
  sessions: (stored, incoming) =>
    stored ? combineSessions(stored, incoming) : incoming,
  moods: (stored, incoming) =>
    stored ? acceptVersion(stored, incoming) : incoming,
  reflections(stored, incoming) {
    const next = acceptVersion(stored, incoming);
    return next === "conflict" || next === stored || next.deleted
      ? next
      : withVoiceOf(stored, next);
  },
};

/** What the device holds once the server's version of a record has met its own. */
export const MERGE: {
  [K in RecordKind]: (
    local: RecordOf[K],
    remote: RecordOf[K],
    author: Author,
  ) => Merged<RecordOf[K]>[];
} = {
  sessions(local, remote) {
    const record = combineSessions(remote, local);
    return [{ record, onServer: sameJson(record, remote) }];
  },
  // A copy would count twice in the month's figures, so two edits become one check-in.
  moods: (local, remote, author) =>
    mergeVersions(local, remote, author, (mine, theirs, revision) => [
      { record: { ...combineMoods(mine, theirs), revision }, onServer: false },
    ]),
  reflections: (local, remote, author) =>
    mergeVersions(local, remote, author, (mine, theirs) => [
      { record: theirs, onServer: true },
      { record: splitOff(mine, author), onServer: false },
    ]),
};
