import * as z from "zod/mini";

import { isValidPattern } from "../breathing/pattern";
import { SOUND_CATEGORIES } from "../vocabulary";
import { catalogueId } from "./fields";

export const ritualSchema = z
  .object({
    id: catalogueId,
    name: z.string().check(z.minLength(1)),
    /** One line on what it is for. */
    description: z._default(z.string(), ""),
    inhaleS: z.number(),
    /** The last part of `inhaleS`, taken as a second sip. */
    topUpS: z.optional(z.number()),
    hold1S: z.number(),
    exhaleS: z.number(),
    hold2S: z.number(),
    premium: z.boolean(),
    order: z.int(),
  })
  .check(z.refine((ritual) => isValidPattern(ritual)));

export const soundSchema = z.object({
  id: catalogueId,
  title: z.string().check(z.minLength(1)),
  category: z.enum(SOUND_CATEGORIES),
  durationS: z.int().check(z.positive()),
  storageKey: z.string(),
  premium: z.boolean(),
  sizeBytes: z.int().check(z.nonnegative()),
});

export type Ritual = z.infer<typeof ritualSchema>;
export type Sound = z.infer<typeof soundSchema>;
