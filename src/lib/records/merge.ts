import { sameJson } from "../sameJson";
import type { RecordOf, Reflection } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { commonAncestor, mergeCheckInEdits } from "./checkInEdits";
import {
  combineSessions,
  sameCheckIn,
  sameReflection,
  voiceOf,
  type Live,
} from "./content";
import { nextRevision } from "./revision";
import {
  acceptVersion,
  mergeVersions,
  type Author,
  type Conflict,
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

/** `next`, saying whether the server has its voice note. It does only if it had that same file for `stored`. */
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

/**
 * `edit`, without its voice note if that can't be had any more. The server removes a file that
 * `other`, the version which the edit met, no longer names, and then only a device can have it.
 */
export function withoutLostVoice(
  edit: Reflection,
  other: RecordOf["reflections"],
  voiceFiles: ReadonlySet<string>,
): Reflection {
  const name = edit.voicePath;
  return name === null || name === voiceOf(other) || voiceFiles.has(name)
    ? edit
    : { ...edit, voicePath: null, voiceDurationS: null };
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
  moods: (stored, incoming) => acceptVersion(stored, incoming, sameCheckIn),
  reflections(stored, incoming) {
    const next = acceptVersion(stored, incoming, sameReflection);
    return next === "conflict" || next === stored || next.deleted
      ? next
      : withVoiceOf(stored, next);
  },
};

/** What a device has beside its version of a record. */
export interface Held<T> {
  /** The versions that an unsent check-in was made from, oldest first. */
  ancestors?: readonly Live<T>[];
  /** The voice notes on the device. Without them, no note is given up. */
  voiceFiles?: ReadonlySet<string>;
}

/** What the device holds once the server's version of a record has met its own. */
export const MERGE: {
  [K in RecordKind]: (
    local: RecordOf[K],
    remote: RecordOf[K],
    author: Author,
    held?: Held<RecordOf[K]>,
  ) => Merged<RecordOf[K]>[];
} = {
  sessions(local, remote) {
    const record = combineSessions(remote, local);
    return [{ record, onServer: sameJson(record, remote) }];
  },

  // A copy would count twice in the month's figures, so two edits become one check-in.
  moods: (local, remote, author, { ancestors = [] } = {}) =>
    mergeVersions(local, remote, author, {
      same: sameCheckIn,
      metEdit(mine, theirs, revision) {
        const base = commonAncestor(ancestors, theirs);
        const { checkIn, clashed } = mergeCheckInEdits(mine, theirs, base);
        return [
          {
            record: { ...checkIn, revision },
            onServer: false,
            ancestors: [theirs],
            conflict: clashed ? "combined" : undefined,
          },
        ];
      },
      metDeletion: (mine, revision) => ({
        record: { ...mine, revision },
        onServer: false,
        ancestors: [...ancestors, mine],
        conflict: "restored",
      }),
    }),

  reflections(local, remote, author, { voiceFiles } = {}) {
    function toSend(edit: Reflection, conflict: Conflict): Merged<Reflection> {
      const record = voiceFiles
        ? withoutLostVoice(edit, remote, voiceFiles)
        : edit;
      return {
        record,
        onServer: false,
        conflict: record === edit ? conflict : "voiceGone",
      };
    }
    return mergeVersions(local, remote, author, {
      same: sameReflection,
      metEdit: (mine, theirs) => [
        { record: theirs, onServer: true },
        toSend(splitOff(mine, author), "copied"),
      ],
      metDeletion: (mine, revision) =>
        toSend({ ...mine, revision, voiceStored: false }, "restored"),
    });
  },
};
