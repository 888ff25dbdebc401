import * as z from "zod/mini";

import { isValidMinutes } from "./duration";
import { FIRST_PACE, mapPhases } from "./myPace";
import { BREATH_LENGTHS, isValidPattern } from "./pattern";
import { PULSE_STYLES } from "./pulses";
import { HAPTIC_STRENGTHS } from "./strength";

export const TONE_SOUNDS = ["breath", "bells"] as const;

/** The settings that 0.2.0 knows. A tab still running it rewrites their document without any others. */
export const basicSettingsSchema = z.object({
  /** The ritual chosen on the Breathe list, and the one that Reset starts. Null is the default. */
  ritualId: z.nullable(z.string()),
  resetRitualId: z.nullable(z.string()),
  minutes: z.int().check(z.refine(isValidMinutes)),
  /** By ritual id. */
  breathLengths: z.record(z.string(), z.literal(BREATH_LENGTHS)),
  myPace: z
    .object(mapPhases(() => z.number()))
    .check(z.refine((pattern) => isValidPattern(pattern))),
  /** For a ritual that has no entry in `easeIns`. */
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

/** Later settings, which are stored in a document of their own. */
export const furtherSettingsSchema = z.object({
  /** By ritual id. */
  easeIns: z.record(z.string(), z.boolean()),
  toneSound: z.enum(TONE_SOUNDS),
  countHolds: z.boolean(),
  /** Mark every 5 minutes. */
  markFives: z.boolean(),
  /** The member has said that they feel no pulses on this device. */
  feelsNoPulses: z.boolean(),
  /** The notice that there are no haptics has been answered. */
  hapticsAnswered: z.boolean(),
  /** The expiry of the subscription whose end changed Reset, once Home has said so. */
  toldOfLapse: z.nullable(z.string()),
});

export type BreathingSettings = z.infer<typeof basicSettingsSchema> &
  z.infer<typeof furtherSettingsSchema>;

/** The cues that a member can add to the phases' own. */
export type ExtraCues = Pick<BreathingSettings, "countHolds" | "markFives">;

/** The settings that decide what a tone file holds. */
export type ToneCues = ExtraCues & Pick<BreathingSettings, "toneSound">;

/** Those that apply to a session under way. */
export type CueSettings = ToneCues &
  Pick<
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
  easeIns: {},
  toneSound: "breath",
  countHolds: false,
  markFives: false,
  feelsNoPulses: false,
  hapticsAnswered: false,
  toldOfLapse: null,
};
