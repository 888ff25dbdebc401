import { sameJson } from "../sameJson";
import type { RecordOf, Reflection } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { commonAncestor, mergeCheckInEdits } from "./checkInEdits";
import {
  combineSessions,
  sameCheckIn,
  sameReflection,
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
import { withFoundVoice, withoutLostVoice, withVoiceOf } from "./voice";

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
    const next = acceptVersion(
      stored,
      withFoundVoice(incoming, stored),
      sameReflection,
    );
    return next === "conflict" || next === stored || next.deleted
      ? next
      : withVoiceOf(stored, next);
  },
};

/** What a device has beside its version of a record. */
export interface OnDevice<T> {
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
    onDevice?: OnDevice<RecordOf[K]>,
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
    const mended = withFoundVoice(remote, local);
    const merged = mergeVersions(
      withFoundVoice(local, remote),
      mended,
      author,
      {
        same: sameReflection,
        metEdit: (mine, theirs) => [
          { record: theirs, onServer: true },
          toSend(splitOff(mine, author), "copied"),
        ],
        metDeletion: (mine, revision) =>
          toSend({ ...mine, revision, voiceStored: false }, "restored"),
      },
    );
    if (mended === remote) return merged;

    // Giving the server's version its voice note back is an edit, which has to be sent.
    const edit = {
      ...mended,
      revision: nextRevision(author.writer, remote.revision),
    };
    return merged.map((each) =>
      each.record === mended ? { record: edit, onServer: false } : each,
    );
  },
};
