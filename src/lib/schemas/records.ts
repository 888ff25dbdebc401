import * as z from "zod/mini";

import { LIMITS } from "../limits";
import { MOOD_TAGS } from "../vocabulary";
import {
  catalogueId,
  id,
  localDate,
  text,
  timestamp,
  userId,
  utcOffset,
  wholeNumber,
} from "./fields";

const mood = wholeNumber(1, 5);

const revision = z._default(
  z
    .record(
      z.string().check(z.regex(/^[a-z0-9-]{1,36}$/)),
      wholeNumber(1, 2 ** 31),
    )
    .check(
      z.refine(
        (writers) => Object.keys(writers).length <= LIMITS.revisionWriters,
        `A revision names at most ${LIMITS.revisionWriters} writers.`,
      ),
    ),
  {},
);

/** Records of 0.1.0 and 0.2.0 have none. */
const utcOffsetMin = z.optional(utcOffset);

export const sessionSchema = z.object({
  id,
  userId,
  ritualId: z._default(z.nullable(catalogueId), null),
  soundId: z._default(z.nullable(catalogueId), null),
  kind: z.enum(["breathe", "sound"], 'A kind is "breathe" or "sound".'),
  startedAt: timestamp,
  /** The day on which it began, where the member then was. */
  localDate,
  utcOffsetMin,
  durationS: wholeNumber(0, LIMITS.sessionSeconds),
  completed: z.boolean("Use true or false."),
  healthSynced: z._default(z.boolean(), false),
});

export const moodFormSchema = z.object({
  mood,
  tags: z._default(
    z
      .array(z.enum(MOOD_TAGS, `A tag is one of ${MOOD_TAGS.join(", ")}.`))
      .check(
        z.refine(
          (tags) => new Set(tags).size === tags.length,
          "Give each tag once.",
        ),
      ),
    [],
  ),
  note: z._default(text(LIMITS.noteCharacters), ""),
});

export const MAX_OTHER_NOTES = LIMITS.revisionWriters;

export const moodSchema = z.extend(moodFormSchema, {
  id,
  userId,
  createdAt: timestamp,
  localDate,
  utcOffsetMin,
  /** The notes of other edits that met this one. */
  otherNotes: z._default(
    z.array(text(LIMITS.noteCharacters)).check(z.maxLength(MAX_OTHER_NOTES)),
    [],
  ),
  revision,
  deleted: z.optional(z.literal(false)),
});

export const reflectionFormSchema = z.object({
  title: z._default(text(LIMITS.titleCharacters), ""),
  body: text(LIMITS.bodyCharacters),
  mood: z._default(z.nullable(mood), null),
});

/** A bare file name. Each recording gets a new one, so a name always means the same audio. */
export const voicePathSchema = z
  .string()
  .check(
    z.regex(/^[\w-]{1,64}\.m4a$/, "A voicePath is a file name like a1.m4a."),
  );

export const reflectionSchema = z.extend(reflectionFormSchema, {
  id,
  userId,
  voicePath: z._default(z.nullable(voicePathSchema), null),
  voiceDurationS: z._default(
    z.nullable(wholeNumber(0, LIMITS.voiceSeconds)),
    null,
  ),
  /** Whether the server holds the file that `voicePath` names. Only the server sets it. */
  voiceStored: z._default(z.boolean(), false),
  /** The voice note that it had, if a device without that file brought it from a lost account. */
  missingVoicePath: z.optional(voicePathSchema),
  /** The reflection that this one was split from when two edits met. */
  copyOf: z._default(z.nullable(id), null),
  createdAt: timestamp,
  utcOffsetMin,
  updatedAt: timestamp,
  revision,
  deleted: z.optional(z.literal(false)),
});

/** What stands for a deleted reflection. It holds no content. */
export const deletionSchema = z.object({
  id,
  userId,
  revision,
  deleted: z.literal(true),
});

/** A deleted check-in leaves its date, so that its day stays in the streak. */
const moodDeletionSchema = z.extend(deletionSchema, {
  localDate: z._default(z.nullable(localDate), null),
});

/**
 * Raise this when a record gains a field. A release drops the fields that it doesn't know from what
 * it pulls, so a device pulls everything again if its last pull was made with another number.
 */
export const RECORD_SHAPE = 3;

export const RECORD_SCHEMAS = {
  sessions: sessionSchema,
  moods: z.discriminatedUnion("deleted", [moodSchema, moodDeletionSchema]),
  reflections: z.discriminatedUnion("deleted", [
    reflectionSchema,
    deletionSchema,
  ]),
};

export type Session = z.infer<typeof sessionSchema>;
export type MoodEntry = z.infer<typeof moodSchema>;
export type Reflection = z.infer<typeof reflectionSchema>;
export type Deletion = z.infer<typeof deletionSchema>;
export type MoodDeletion = z.infer<typeof moodDeletionSchema>;

export interface RecordOf {
  sessions: Session;
  moods: MoodEntry | MoodDeletion;
  reflections: Reflection | Deletion;
}

export type AnyRecord = RecordOf[keyof RecordOf];

/** The reply to `PUT /sessions`, `/moods` or `/reflections` has one of these for each record. */
export interface PutResult {
  id: string;
  status: "saved" | "conflict" | "invalid";
  reason?: string;
}

/** The reply to a `GET` of the same routes. */
export interface ChangesPage<T> {
  records: T[];
  cursor: string;
  more: boolean;
}
