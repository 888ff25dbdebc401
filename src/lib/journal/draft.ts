import * as z from "zod/mini";

import { sameReflection } from "../records/content";
import { utcOffsetAt } from "../records/localTime";
import {
  reflectionFormSchema,
  reflectionSchema,
  type Reflection,
} from "../schemas/records";

/** A reflection as its editor holds it. It is stored only while it has something that its record doesn't. */
export const draftSchema = z.object({
  ...z.pick(reflectionSchema, {
    id: true,
    createdAt: true,
    utcOffsetMin: true,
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
  const begun = {
    createdAt: now.toISOString(),
    utcOffsetMin: utcOffsetAt(now),
  };
  return { id, ...begun, ...NO_WRITING, ...NO_VOICE, base: null };
}

export function draftOf(base: Reflection): Draft {
  return draftSchema.parse({ ...base, take: null, base });
}

function fitsLimits(writing: Writing): boolean {
  return reflectionFormSchema.safeParse(writing).success;
}

/** Whether it has something that its record can't hold. */
export function exceedsRecord(draft: Draft): boolean {
  return draft.take !== null || !fitsLimits(draft);
}

const isWritten = (text: string): boolean => text.trim() !== "";
const hasText = ({ title, body }: Writing): boolean =>
  isWritten(title) || isWritten(body);

export function isBlank(
  entry: Writing & Pick<Draft, "voicePath"> & Partial<Pick<Draft, "take">>,
): boolean {
  return !hasText(entry) && !entry.mood && !entry.voicePath && !entry.take;
}

/** Whether it holds anything that the version it is an edit of doesn't. */
export function differsFromRecord(draft: Draft): boolean {
  const { base, take } = draft;
  if (!base) return !isBlank(draft);
  return take !== null || !sameReflection(base, { ...base, ...draft });
}

const longer = (before: string, now: string): string =>
  before.trim().length > now.trim().length ? before : now;

/** The longer of each text, so that saves made while a text is being erased don't shorten what can be brought back. */
export function fullestOf(before: Writing, now: Writing): Writing {
  const title = longer(before.title, now.title);
  return { title, body: longer(before.body, now.body), mood: now.mood };
}

/** Whether the body has been erased, or else a title or a mood that stood alone. */
export function isCleared(draft: Draft, fullest: Writing): boolean {
  if (isWritten(fullest.body)) return !isWritten(draft.body);
  if (isWritten(fullest.title)) return !hasText(draft);
  return fullest.mood !== null && isBlank(draft);
}

/** What may be stored before the member has agreed to a clearing: the draft with the cleared writing put back. */
export function withoutClearing(draft: Draft, fullest: Writing): Draft {
  if (!isCleared(draft, fullest)) return draft;
  const { title, body, mood } = fullest;
  return hasText(draft)
    ? { ...draft, body }
    : { ...draft, title, body, mood: draft.mood ?? mood };
}

/** As much of a draft as can be synced. Writing past a limit is never cut: the last that fitted stands in. */
export function recordOf(draft: Draft, userId: string, now: Date): Reflection {
  const { id, createdAt, utcOffsetMin, voicePath, voiceDurationS, base } =
    draft;
  const { title, body, mood } = fitsLimits(draft)
    ? draft
    : (base ?? NO_WRITING);
  return {
    ...(base ?? { userId, voiceStored: false, copyOf: null, revision: {} }),
    id,
    createdAt,
    utcOffsetMin: base?.utcOffsetMin ?? utcOffsetMin,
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
