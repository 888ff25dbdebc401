import { sameJson } from "../sameJson";
import type { Deletion, RecordOf, Reflection } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { combineSessions, sameContent } from "./content";
import { compareRevisions, nextRevision } from "./revision";

/** Who is writing on this device, and where new ids come from. */
export interface Author {
  writer: string;
  newId(): string;
}

/** A record to keep on the device, and whether the server already has it as it is. */
export interface Merged<T> {
  record: T;
  onServer: boolean;
}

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

function mergeReflections(
  local: Reflection | Deletion,
  remote: Reflection | Deletion,
  author: Author,
): Merged<Reflection | Deletion>[] {
  const order = compareRevisions(local.revision, remote.revision);
  if (order === "newer") return [{ record: local, onServer: false }];

  const theirs = { record: remote, onServer: true };
  if (order === "older" || local.deleted || sameContent(local, remote))
    return [theirs];

  // Both sides changed it. An edit outlives a deletion, and two edits both survive.
  if (remote.deleted) {
    const revision = nextRevision(
      author.writer,
      local.revision,
      remote.revision,
    );
    return [
      { record: { ...local, revision, voiceStored: false }, onServer: false },
    ];
  }
  return [theirs, { record: splitOff(local, author), onServer: false }];
}

/** What the device keeps when the server's version of a record meets its own. */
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
  moods: (_local, remote) => [{ record: remote, onServer: true }],
  reflections: mergeReflections,
};
