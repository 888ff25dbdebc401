export interface Pattern {
  inhaleS: number;
  hold1S: number;
  exhaleS: number;
  hold2S: number;
}

/** A ritual may take the last `topUpS` seconds of its inhale as a second sip. */
export type RitualPattern = Pattern & { topUpS?: number };

export type PhaseKind =
  "inhale" | "topUp" | "holdFull" | "exhale" | "holdEmpty";

/** The phases that every pattern has, in order, each with the field that holds its length. */
export const PHASE_FIELDS = [
  ["inhale", "inhaleS"],
  ["holdFull", "hold1S"],
  ["exhale", "exhaleS"],
  ["holdEmpty", "hold2S"],
] as const;

/** One phase of a breath. The circle, the pulses and the sound all follow its fullness. */
export interface BreathPart {
  kind: PhaseKind;
  /** Whole milliseconds. */
  durationMs: number;
  /** How full the lungs are at its start and at its end, from 0 to 1. */
  from: number;
  to: number;
}

export type Breath = BreathPart[];

/** How full the lungs are before a second sip. */
const BEFORE_TOP_UP = 0.75;

/** Below these lengths a phase has no room for a pulse pattern that can be told from the others. */
export const PATTERN_LIMITS_MS = {
  minBreath: 1500,
  minHold: 1000,
  minTopUp: 1000,
  maxPhase: 30_000,
  minCycle: 6000,
} as const;
const { minBreath, minHold, minTopUp, maxPhase, minCycle } = PATTERN_LIMITS_MS;

export const BREATH_LENGTHS = [50, 75, 100, 125, 150] as const;
export type BreathLength = (typeof BREATH_LENGTHS)[number];

export const isHold = (kind: PhaseKind): boolean =>
  kind === "holdFull" || kind === "holdEmpty";

export const shortestMs = (kind: PhaseKind): number =>
  isHold(kind) ? minHold : kind === "topUp" ? minTopUp : minBreath;

/** A hold or a second sip of length 0 is no phase. */
export function breathOf(
  { inhaleS, topUpS = 0, hold1S, exhaleS, hold2S }: RitualPattern,
  percent: BreathLength = 100,
): Breath {
  const ms = (seconds: number): number =>
    Math.round((Math.round(seconds * 1000) * percent) / 100);
  const sipMs = ms(topUpS);
  const top = sipMs === 0 ? 1 : BEFORE_TOP_UP;
  const parts: Breath = [
    { kind: "inhale", durationMs: ms(inhaleS) - sipMs, from: 0, to: top },
    { kind: "topUp", durationMs: sipMs, from: top, to: 1 },
    { kind: "holdFull", durationMs: ms(hold1S), from: 1, to: 1 },
    { kind: "exhale", durationMs: ms(exhaleS), from: 1, to: 0 },
    { kind: "holdEmpty", durationMs: ms(hold2S), from: 0, to: 0 },
  ];
  return parts.filter(
    ({ durationMs, from, to }) => durationMs !== 0 || from !== to,
  );
}

export const cycleMsOf = (breath: Breath): number =>
  breath.reduce((sum, { durationMs }) => sum + durationMs, 0);

export const hasHolds = (breath: Breath): boolean =>
  breath.some(({ kind }) => isHold(kind));

/** The limits of one phase, in words. */
function limitsOf(kind: PhaseKind): string {
  const range = `${shortestMs(kind) / 1000} to ${maxPhase / 1000} seconds.`;
  if (kind === "topUp") return `A second sip lasts 0, or ${range}`;
  return isHold(kind)
    ? `A hold lasts 0, or ${range}`
    : `An ${kind} lasts ${range}`;
}

/** The first limit that a breath breaks, with the phase at fault if it is one. */
export function brokenLimit(
  breath: Breath,
): { kind?: PhaseKind; message: string } | null {
  const wrong = breath.find(
    ({ kind, durationMs }) =>
      !(durationMs >= shortestMs(kind) && durationMs <= maxPhase),
  );
  if (wrong) return { kind: wrong.kind, message: limitsOf(wrong.kind) };
  if (cycleMsOf(breath.filter(({ from, to }) => to > from)) > maxPhase)
    return { kind: "inhale", message: limitsOf("inhale") };
  return cycleMsOf(breath) < minCycle
    ? { message: `A whole breath lasts at least ${minCycle / 1000} seconds.` }
    : null;
}

export function isValidPattern(
  pattern: RitualPattern,
  percent: BreathLength = 100,
): boolean {
  return brokenLimit(breathOf(pattern, percent)) === null;
}

/** The steps that keep this pattern within its limits. */
export function breathLengthsFor(pattern: RitualPattern): BreathLength[] {
  return BREATH_LENGTHS.filter((percent) => isValidPattern(pattern, percent));
}

/** "4-7-8", "5-5" or "3+1.5-7.5". A rest with no hold is "4-0-6-2", since three numbers mean in, hold, out. */
export function describeBreath(breath: Breath): string {
  const seconds = (kind: PhaseKind): number =>
    Math.round(
      (breath.find((part) => part.kind === kind)?.durationMs ?? 0) / 10,
    ) / 100;
  const inhale = [seconds("inhale"), seconds("topUp")]
    .filter(Boolean)
    .join("+");
  const parts = [
    inhale,
    seconds("holdFull"),
    seconds("exhale"),
    seconds("holdEmpty"),
  ];
  return (seconds("holdEmpty") ? parts : parts.filter(Boolean)).join("-");
}

/** To one decimal. */
export function breathsAMinute(breath: Breath): number {
  return Math.round(600_000 / cycleMsOf(breath)) / 10;
}
