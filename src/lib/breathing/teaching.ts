import { countOf } from "../words";
import { isHold, type Breath, type Pattern, type PhaseKind } from "./pattern";
import type { Phase } from "./plan";

/** In a member's first sessions, this many breaths are captioned. */
export const LESSON_BREATHS = 2;

/** An exhale much longer than its inhale is easier to draw out through the mouth. */
const exhalesByMouth = ({ inhaleS, exhaleS }: Pattern): boolean =>
  exhaleS >= 1.75 * inhaleS;

/** One line on how to breathe it. It follows the pattern, so that My pace and an editor's rituals have one too. */
export function techniqueOf(pattern: Pattern): string {
  const { hold1S, hold2S } = pattern;
  if (exhalesByMouth(pattern))
    return hold1S > 0
      ? "In through your nose, hold gently, out through your mouth."
      : "In through your nose, slowly out through pursed lips.";
  if (hold1S > 0)
    return "Through your nose, with loose shoulders while you hold.";
  return hold2S > 0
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

const SHORT_NAMES: Record<PhaseKind | "topUp", string> = {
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

/** "In through your nose, 4". */
export function instructionFor(phase: Phase, pattern: Pattern): string {
  const what = {
    inhale: "In through your nose",
    topUp: "Another sip, to full",
    holdFull: "Hold gently",
    exhale: `Out through your ${exhalesByMouth(pattern) ? "mouth" : "nose"}`,
    holdEmpty: "Rest with empty lungs",
  }[phase.kind];
  return `${what}, ${secondsOf(phase.durationMs)}`;
}

/** What a screen reader adds to a phase's name: ", 7 seconds". */
export const spokenLength = (phase: Phase): string =>
  `, ${countOf(secondsOf(phase.durationMs), "second")}`;

const HOLD_FEELS = {
  holdFull: "One firm tap, then stillness: hold.",
  holdEmpty: "One soft tap, then stillness: rest.",
};

/** What each phase's cue is, and means. */
export const CUE_MEANINGS: Record<
  "full" | "sparse" | "tones",
  Record<PhaseKind | "topUp" | "end", string>
> = {
  full: {
    ...HOLD_FEELS,
    inhale: "Pulses quicken and firm up: breathe in.",
    topUp: "A quick, firm run: sip in more.",
    exhale: "Pulses slow and soften: breathe out.",
    end: "Three heartbeats: the end.",
  },
  sparse: {
    ...HOLD_FEELS,
    inhale: "Three quick pulses: breathe in.",
    topUp: "Two quick pulses: sip in more.",
    exhale: "Two slow pulses: breathe out.",
    end: "Three heartbeats: the end.",
  },
  tones: {
    inhale: "The tone rises: breathe in.",
    topUp: "A higher bell: sip in more.",
    holdFull: "A high note, then quiet: hold.",
    exhale: "The tone sinks: breathe out.",
    holdEmpty: "A low note, then quiet: rest.",
    end: "Three falling notes: the end.",
  },
};
