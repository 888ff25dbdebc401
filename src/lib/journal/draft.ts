import * as z from "zod/mini";

import {
  reflectionFormSchema,
  reflectionSchema,
  type Reflection,
} from "../schemas/records";

/** A reflection as its editor holds it. It is stored only while it has something that a record can't hold. */
export const draftSchema = z.object({
  ...z.pick(reflectionSchema, {
    id: true,
    createdAt: true,
    mood: true,
    voicePath: true,
    voiceDurationS: true,
  }).shape,
  title: z.string(),
  body: z.string(),
  /** The file of a recording that isn't AAC yet. */
  take: z.nullable(z.object({ name: z.string(), seconds: z.int() })),
  /** The stored version that this is an edit of. */
  base: z.nullable(reflectionSchema),
});

export type Draft = z.infer<typeof draftSchema>;
export type Writing = Pick<Draft, "title" | "body" | "mood">;

const NO_WRITING: Writing = { title: "", body: "", mood: null };
export const NO_VOICE = { voicePath: null, voiceDurationS: null, take: null };

export function newDraft(id: string, now: Date): Draft {
  const createdAt = now.toISOString();
  return { id, createdAt, ...NO_WRITING, ...NO_VOICE, base: null };
}

export function draftOf(base: Reflection): Draft {
  const { id, createdAt, title, body, mood, voicePath, voiceDurationS } = base;
  const voice = { voicePath, voiceDurationS, take: null };
  return { id, createdAt, title, body, mood, ...voice, base };
}

function fitsLimits(writing: Writing): boolean {
  return reflectionFormSchema.safeParse(writing).success;
}

/** Whether it has something that its record can't hold. */
export function exceedsRecord(draft: Draft): boolean {
  return draft.take !== null || !fitsLimits(draft);
}

const hasText = ({ title, body }: Writing): boolean =>
  title.trim() !== "" || body.trim() !== "";

export function isBlank(
  entry: Writing & Pick<Draft, "voicePath"> & Partial<Pick<Draft, "take">>,
): boolean {
  return !hasText(entry) && !entry.mood && !entry.voicePath && !entry.take;
}

/** Whether all the text that was saved, or the last thing in it, has been taken out. */
export function isCleared(draft: Draft, saved: Writing): boolean {
  return hasText(saved)
    ? !hasText(draft)
    : saved.mood !== null && isBlank(draft);
}

/** What may be stored unasked: cleared writing stays as it was saved. */
export function withoutClearing(draft: Draft, saved: Writing): Draft {
  if (!isCleared(draft, saved)) return draft;
  const { title, body, mood } = saved;
  return { ...draft, title, body, mood: draft.mood ?? mood };
}

/** As much of a draft as can be synced. Writing past a limit is never cut: the last that fitted stands in. */
export function recordOf(draft: Draft, userId: string, now: Date): Reflection {
  const { id, createdAt, voicePath, voiceDurationS, base } = draft;
  const { title, body, mood } = fitsLimits(draft)
    ? draft
    : (base ?? NO_WRITING);
  return {
    ...(base ?? { userId, voiceStored: false, copyOf: null, revision: {} }),
    id,
    createdAt,
    title,
    body,
    mood,
    voicePath,
    voiceDurationS,
    updatedAt: now.toISOString(),
  };
}

/** What names a reflection in a list or a dialog: its title, or else how it begins. */
export function headingOf({ title, body }: Omit<Writing, "mood">): string {
  return excerpt(title) || excerpt(body) || "Untitled";
}

const EXCERPT_CHARACTERS = 80;

/** The start of a text, on one line. */
export function excerpt(text: string): string {
  const start = text.trimStart().slice(0, 4 * EXCERPT_CHARACTERS);
  const characters = [...start.replace(/\s+/g, " ").trimEnd()];
  const more = characters.length > EXCERPT_CHARACTERS ? "…" : "";
  return characters.slice(0, EXCERPT_CHARACTERS).join("") + more;
}
