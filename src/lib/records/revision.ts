/**
 * A version vector: how many edits of a record each writer has made. Unlike a time or a
 * single counter, it stays right through wrong clocks, lost replies and restored backups.
 */
export type Revision = Record<string, number>;

const editsBy = (revision: Revision, writer: string): number =>
  Object.hasOwn(revision, writer) ? (revision[writer] ?? 0) : 0;

const hasEditsBeyond = (a: Revision, b: Revision): boolean =>
  Object.keys(a).some((writer) => editsBy(a, writer) > editsBy(b, writer));

/** How `a` stands to `b`. They have diverged when each has an edit that the other lacks. */
export function compareRevisions(
  a: Revision,
  b: Revision,
): "same" | "newer" | "older" | "diverged" {
  if (hasEditsBeyond(a, b)) return hasEditsBeyond(b, a) ? "diverged" : "newer";
  return hasEditsBeyond(b, a) ? "older" : "same";
}

/** The revision of an edit that `writer` made knowing all of `parents`. */
export function nextRevision(writer: string, ...parents: Revision[]): Revision {
  const next: Revision = {};
  for (const parent of parents) {
    for (const [name, edits] of Object.entries(parent))
      next[name] = Math.max(edits, editsBy(next, name));
  }
  next[writer] = editsBy(next, writer) + 1;
  return next;
}
