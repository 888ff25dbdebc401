import { combineSessions, sameContent } from "../../src/lib/records/content";
import {
  compareRevisions,
  nextRevision,
  type Revision,
} from "../../src/lib/records/revision";
import { deletionSchema, type RecordOf } from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";

type Version = RecordOf["reflections"];

/** The revision of an edit made here. There is none when devices could not read it back. */
export function serverRevision(parent: Revision): Revision | undefined {
  return deletionSchema.shape.revision.safeParse(nextRevision("server", parent))
    .data;
}

/** The stored file still serves only while the reflection keeps its name. */
function withVoiceOf(stored: Version | undefined, next: Version): Version {
  if (next.deleted) return next;
  const voiceStored =
    stored !== undefined &&
    !stored.deleted &&
    stored.voiceStored &&
    stored.voicePath === next.voicePath;
  return { ...next, voiceStored };
}

function reconcileReflection(
  stored: Version | undefined,
  incoming: Version,
): Version | "conflict" {
  const standing = compareRevisions(incoming.revision, stored?.revision ?? {});
  if (standing === "newer") return withVoiceOf(stored, incoming);
  if (stored && sameContent(stored, incoming)) return stored;

  // A client that keeps no revisions sends back the one that it fetched, or none when it is new.
  const revision = standing === "same" && serverRevision(incoming.revision);
  return revision ? withVoiceOf(stored, { ...incoming, revision }) : "conflict";
}

/** What the server should hold once `incoming` has met what it holds now. */
export const RECONCILE: {
  [K in RecordKind]: (
    stored: RecordOf[K] | undefined,
    incoming: RecordOf[K],
  ) => RecordOf[K] | "conflict";
} = {
  sessions: (stored, incoming) =>
    stored ? combineSessions(stored, incoming) : incoming,
  moods: (_stored, incoming) => incoming,
  reflections: reconcileReflection,
};
