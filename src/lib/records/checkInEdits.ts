import { compareRevisions } from "./revision";
import { MAX_OTHER_NOTES, type MoodEntry } from "../schemas/records";

/** The items that both edits kept, and those that either added. */
function mergeItems<T>(mine: T[], theirs: T[], base: T[] = []): T[] {
  return [...new Set([...mine, ...theirs])].filter(
    (item) =>
      !base.includes(item) || (mine.includes(item) && theirs.includes(item)),
  );
}

const notesOf = ({ note, otherNotes }: MoodEntry): string[] =>
  [note, ...otherNotes].filter((text) => text !== "");

function fieldOf(
  checkIn: MoodEntry,
  field: "mood" | "tags" | "note",
): number | string {
  return field === "tags" ? [...checkIn.tags].sort().join() : checkIn[field];
}

/**
 * One check-in from two edits of `base`, in which each field comes from the edit that changed it.
 * They have `clashed` if both changed one field, differently: then the face is `mine`, the tags
 * take both changes, and both notes are kept. Without a `base`, both count as having set every field.
 */
export function mergeCheckInEdits(
  mine: MoodEntry,
  theirs: MoodEntry,
  base?: MoodEntry,
): { checkIn: MoodEntry; clashed: boolean } {
  const clashed = (["mood", "tags", "note"] as const).some(
    (field) =>
      new Set([
        fieldOf(mine, field),
        fieldOf(theirs, field),
        base && fieldOf(base, field),
      ]).size === 3,
  );
  const notes = mergeItems(
    notesOf(mine),
    notesOf(theirs),
    base && notesOf(base),
  );
  const note =
    mergeItems([mine.note], [theirs.note], base && [base.note]).find((text) =>
      notes.includes(text),
    ) ?? "";
  const checkIn = {
    ...theirs,
    mood: mine.mood === base?.mood ? theirs.mood : mine.mood,
    tags: mergeItems(mine.tags, theirs.tags, base?.tags),
    note,
    otherNotes: notes.filter((text) => text !== note).slice(0, MAX_OTHER_NOTES),
  };
  return { checkIn, clashed };
}

/** The last of an edit's `ancestors` that `other` was made from too. */
export function commonAncestor(
  ancestors: readonly MoodEntry[],
  other: MoodEntry,
): MoodEntry | undefined {
  return ancestors
    .filter(({ revision }) =>
      ["older", "same"].includes(compareRevisions(revision, other.revision)),
    )
    .at(-1);
}
