import * as z from "zod/mini";

import { isolated } from "../direction";
import { moodSchema } from "../schemas/records";
import { MOOD_TAGS } from "../vocabulary";
import { excerpt } from "./draft";
import { moodName, tagName } from "./moods";

/** A check-in whose note was neither saved nor discarded. */
export const checkInDraftSchema = z.object({
  id: z.string(),
  /** The saved check-in that this is an edit of. */
  editOf: z.nullable(z.string()),
  /** The version of it that was opened. A draft of 0.2.0 or earlier has none. */
  base: z.optional(moodSchema),
  /** When it was begun. A draft of 0.2.0 or earlier has no time. */
  createdAt: z.optional(z.string()),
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
    note.trim() && `“${isolated(excerpt(note))}”`,
  ]
    .filter(Boolean)
    .join(", ");
}
