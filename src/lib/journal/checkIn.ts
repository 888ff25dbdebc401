import * as z from "zod/mini";

import { MOOD_TAGS } from "../vocabulary";
import { excerpt } from "./draft";
import { moodName, tagName } from "./moods";

/** A check-in whose note was neither saved nor discarded. */
export const checkInDraftSchema = z.object({
  id: z.string(),
  /** The saved check-in that this is an edit of. */
  editOf: z.nullable(z.string()),
  mood: z.optional(z.int()),
  tags: z.array(z.enum(MOOD_TAGS)),
  note: z.string(),
});

export type CheckInDraft = z.infer<typeof checkInDraftSchema>;

/** "Rough, Work, “Long day”". */
export function checkInInWords({
  mood,
  tags,
  note,
}: Pick<CheckInDraft, "mood" | "tags" | "note">): string {
  return [
    mood && moodName(mood),
    ...tags.map(tagName),
    note.trim() && `“${excerpt(note)}”`,
  ]
    .filter(Boolean)
    .join(", ");
}
