import { isLive, type Live, type Versioned } from "./content";
import { compareRevisions, nextRevision, type Revision } from "./revision";
import { deletionSchema } from "../schemas/records";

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
  /** What its row keeps for the next merge. */
  ancestors?: Live<T>[];
  conflict?: Conflict;
}

/**
 * The revision of an edit or deletion made on this device, of `stored` as it was `opened`.
 *
 * 0.1.0 stored check-ins without their revisions. Counting this device's edits of one from zero
 * again would make the edit look older than the server's version, so it is made under a new name.
 */
export function revisionOfEdit(
  { writer, newId }: Author,
  stored: Versioned | undefined,
  opened: Revision = {},
): Revision {
  const uncounted = stored && Object.keys(stored.revision).length === 0;
  return nextRevision(
    uncounted ? newId() : writer,
    opened,
    stored?.revision ?? {},
  );
}

/** The revision of an edit made by the server. There is none when devices could not read it back. */
export function serverRevision(parent: Revision): Revision | undefined {
  return deletionSchema.shape.revision.safeParse(nextRevision("server", parent))
    .data;
}

/** What the server holds once `incoming` has met `stored`. `same` compares their content. */
export function acceptVersion<T extends Versioned>(
  stored: T | undefined,
  incoming: T,
  same: (a: T, b: T) => boolean,
): T | "conflict" {
  const standing = compareRevisions(incoming.revision, stored?.revision ?? {});
  if (standing === "newer") return incoming;
  if (stored && same(stored, incoming)) return stored;

  // A client that counts no revisions sends back the one that it fetched, or none when it is new.
  const revision = standing === "same" && serverRevision(incoming.revision);
  return revision ? { ...incoming, revision } : "conflict";
}

/** One kind's way with an edit that has met another change. `next` is a revision that follows both. */
interface EditRules<T> {
  same(a: T, b: T): boolean;
  metEdit(mine: Live<T>, theirs: Live<T>, next: Revision): Merged<T>[];
  metDeletion(mine: Live<T>, next: Revision): Merged<T>;
}

/** What the device holds once `remote` has met `local`. An edit outlives a deletion, whichever side made it. */
export function mergeVersions<T extends Versioned>(
  local: T,
  remote: T,
  { writer }: Author,
  { same, metEdit, metDeletion }: EditRules<T>,
): Merged<T>[] {
  const order = compareRevisions(local.revision, remote.revision);
  if (order === "newer") return [{ record: local, onServer: false }];

  const theirs = { record: remote, onServer: true };
  if (same(local, remote)) return [theirs];
  if (!isLive(local)) return [{ ...theirs, conflict: "notDeleted" }];
  if (order === "older") return [theirs];

  const next = nextRevision(writer, local.revision, remote.revision);
  return isLive(remote)
    ? metEdit(local, remote, next)
    : [metDeletion(local, next)];
}
