import { countOf } from "../words";
import { cycleMsOf, isHold, type Breath, type PhaseKind } from "./pattern";
import type { Phase } from "./plan";

/** In a member's first sessions, this many breaths are captioned. */
export const LESSON_BREATHS = 2;

const msOf = (breath: Breath, wanted: PhaseKind): number =>
  cycleMsOf(breath.filter(({ kind }) => kind === wanted));

/** A sigh, or an exhale much longer than its inhale, is easier to draw out through the mouth. */
const exhalesByMouth = (breath: Breath): boolean =>
  msOf(breath, "topUp") > 0 ||
  msOf(breath, "exhale") >= 1.75 * msOf(breath, "inhale");

/** One line on how to breathe it. It follows the pattern, so that My pace and an editor's rituals have one too. */
export function techniqueOf(breath: Breath): string {
  const has = (kind: PhaseKind): boolean => msOf(breath, kind) > 0;
  if (has("topUp"))
    return "In through your nose, a second sip to full, then slowly out through your mouth.";
  if (exhalesByMouth(breath))
    return has("holdFull")
      ? "In through your nose, hold gently, out through your mouth."
      : "In through your nose, slowly out through pursed lips.";
  if (has("holdFull"))
    return "Through your nose, with loose shoulders while you hold.";
  return has("holdEmpty")
    ? "Through your nose, then rest until the next breath."
    : "Smoothly through your nose, low into your belly.";
}

/** Holds of more than 5 s are hard work for more than 3 minutes. */
export function hasTiringHolds(breath: Breath, minutes: number): boolean {
  return (
    minutes > 3 &&
    breath.some(({ kind, durationMs }) => isHold(kind) && durationMs > 5000)
  );
}

/** To a tenth. */
export const secondsOf = (ms: number): number => Math.round(ms / 100) / 10;

const SHORT_NAMES: Record<PhaseKind, string> = {
  inhale: "in",
  topUp: "top up",
  holdFull: "hold",
  exhale: "out",
  holdEmpty: "rest",
};

/** "4 in · 6 out · 2 rest", for someone who doesn't know what a pattern's numbers stand for. */
export function spellOut(breath: Breath): string {
  return breath
    .map(
      ({ kind, durationMs }) => `${secondsOf(durationMs)} ${SHORT_NAMES[kind]}`,
    )
    .join(" · ");
}

export function instructionFor(kind: PhaseKind, breath: Breath): string {
  return {
    inhale: "In through your nose",
    topUp: "A second sip, to full",
    holdFull: "Hold gently",
    exhale: `Out through your ${exhalesByMouth(breath) ? "mouth" : "nose"}`,
    holdEmpty: "Rest with empty lungs",
  }[kind];
}

/** What a screen reader adds to a phase's name: ", 7 seconds". */
export const spokenLength = ({ durationMs }: Phase): string =>
  `, ${countOf(secondsOf(durationMs), "second")}`;

const PULSES = {
  holdFull: "One firm tap, then stillness: hold.",
  holdEmpty: "One soft tap, then stillness: rest.",
  end: "Three heartbeats: the end.",
};

const BELLS = {
  inhale: "A high bell: breathe in.",
  topUp: "A higher bell: sip in more.",
  holdFull: "A dull bell, then quiet: hold.",
  exhale: "A low bell: breathe out.",
  holdEmpty: "A low, dull bell, then quiet: rest.",
  end: "Three falling bells: the end.",
};

/** A style of pulses, or a sound of the tones. */
export type LeadingCue = "full" | "sparse" | "breath" | "bells";

/** What each phase's cue is, and means. */
export const CUE_MEANINGS: Record<
  LeadingCue,
  Record<PhaseKind | "end", string>
> = {
  full: {
    ...PULSES,
    inhale: "Pulses quicken and firm up: breathe in.",
    topUp: "A quick, firm run: sip in more.",
    exhale: "Pulses slow and soften: breathe out.",
  },
  sparse: {
    ...PULSES,
    inhale: "Three quick pulses: breathe in.",
    topUp: "Two quick pulses: sip in more.",
    exhale: "Two slow pulses: breathe out.",
  },
  breath: {
    ...BELLS,
    inhale: "The wave swells: breathe in.",
    exhale: "The wave ebbs: breathe out.",
  },
  bells: BELLS,
};
