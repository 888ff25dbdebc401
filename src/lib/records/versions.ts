import { deletionSchema } from "../schemas/records";
import { isLive, sameContent, type Live, type Versioned } from "./content";
import { compareRevisions, nextRevision, type Revision } from "./revision";

// How two versions of a check-in or a reflection meet. The server refuses an edit that doesn't
// follow its own version, and the device that made the edit then settles the conflict.

/** Who is writing on this device, and where new ids come from. */
export interface Author {
  writer: string;
  newId(): string;
}

/** How a change made here ended when it met one from elsewhere. */
export type Conflict =
  "copied" | "combined" | "notDeleted" | "restored" | "voiceGone";

/** A record to store on the device, and whether the server already has it as it is. */
export interface Merged<T> {
  record: T;
  onServer: boolean;
}

/** The revision of an edit made by the server. There is none when devices could not read it back. */
export function serverRevision(parent: Revision): Revision | undefined {
  return deletionSchema.shape.revision.safeParse(nextRevision("server", parent))
    .data;
}

/** The server's side. */
export function acceptVersion<T extends Versioned>(
  stored: T | undefined,
  incoming: T,
): T | "conflict" {
  const standing = compareRevisions(incoming.revision, stored?.revision ?? {});
  if (standing === "newer") return incoming;
  if (stored && sameContent(stored, incoming)) return stored;

  // A client that counts no revisions sends back the one that it fetched, or none when it is new.
  const revision = standing === "same" && serverRevision(incoming.revision);
  return revision ? { ...incoming, revision } : "conflict";
}

/** The device's side. `bothEdited` is the kind's own rule, and gets a revision that follows both edits. */
export function mergeVersions<T extends Versioned>(
  local: T,
  remote: T,
  { writer }: Author,
  bothEdited: (local: Live<T>, remote: Live<T>, next: Revision) => Merged<T>[],
): Merged<T>[] {
  const order = compareRevisions(local.revision, remote.revision);
  if (order === "newer") return [{ record: local, onServer: false }];

  // An edit outlives a deletion, whichever side made it.
  if (order === "older" || !isLive(local) || sameContent(local, remote))
    return [{ record: remote, onServer: true }];
  const revision = nextRevision(writer, local.revision, remote.revision);
  if (isLive(remote)) return bothEdited(local, remote, revision);

  // The deletion took the voice note off the server.
  const voice = "voiceStored" in local && { voiceStored: false };
  return [{ record: { ...local, ...voice, revision }, onServer: false }];
}
