import * as z from "zod/mini";

import { isValidMinutes } from "./duration";
import { FIRST_PACE, mapPhases } from "./myPace";
import { BREATH_LENGTHS, isValidPattern } from "./pattern";
import { PULSE_STYLES } from "./pulses";
import { HAPTIC_STRENGTHS } from "./strength";

export const breathingSettingsSchema = z.object({
  /** The ritual chosen on the Breathe list, and the one that Reset starts. Null is the default. */
  ritualId: z.nullable(z.string()),
  resetRitualId: z.nullable(z.string()),
  minutes: z.int().check(z.refine(isValidMinutes)),
  /** By ritual id. */
  breathLengths: z.record(z.string(), z.literal(BREATH_LENGTHS)),
  myPace: z
    .object(mapPhases(() => z.number()))
    .check(z.refine((pattern) => isValidPattern(pattern))),
  easeIn: z.boolean(),
  forSleep: z.boolean(),
  pulses: z.enum(PULSE_STYLES),
  hapticStrength: z.enum(HAPTIC_STRENGTHS),
  tones: z.boolean(),
  toneVolume: z.number().check(z.gte(0), z.lte(1)),
  /** Keep going when locked. It needs `tones`. */
  whenLocked: z.boolean(),
  announcePhases: z.boolean(),
  /** How many more sessions caption their first breaths. */
  lessonsLeft: z.int(),
});

export type BreathingSettings = z.infer<typeof breathingSettingsSchema>;

/** Those that apply at once to a session under way. */
export type CueSettings = Pick<
  BreathingSettings,
  "pulses" | "hapticStrength" | "tones" | "toneVolume" | "whenLocked"
>;

export const DEFAULT_BREATHING_SETTINGS: BreathingSettings = {
  ritualId: null,
  resetRitualId: null,
  minutes: 3,
  breathLengths: {},
  myPace: FIRST_PACE,
  easeIn: false,
  forSleep: false,
  pulses: "full",
  hapticStrength: "medium",
  tones: false,
  toneVolume: 0.8,
  whenLocked: false,
  announcePhases: true,
  lessonsLeft: 3,
};
