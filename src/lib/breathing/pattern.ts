export interface Pattern {
  inhaleS: number;
  hold1S: number;
  exhaleS: number;
  hold2S: number;
}

export type PhaseKind = "inhale" | "holdFull" | "exhale" | "holdEmpty";

/** A breath's phases in order, each with the field that holds its length. */
export const PHASE_FIELDS = [
  ["inhale", "inhaleS"],
  ["holdFull", "hold1S"],
  ["exhale", "exhaleS"],
  ["holdEmpty", "hold2S"],
] as const;

/** One breath in whole milliseconds. */
export type Breath = { kind: PhaseKind; durationMs: number }[];

/** Below these lengths a phase has no room for a pulse pattern that can be told from the others. */
export const PATTERN_LIMITS_MS = {
  minBreath: 1500,
  minHold: 1000,
  maxPhase: 30_000,
  minCycle: 6000,
} as const;
const { minBreath, minHold, maxPhase, minCycle } = PATTERN_LIMITS_MS;

export const BREATH_LENGTHS = [50, 75, 100, 125, 150] as const;
export type BreathLength = (typeof BREATH_LENGTHS)[number];

export const isHold = (kind: PhaseKind): boolean =>
  kind === "holdFull" || kind === "holdEmpty";

export const shortestMs = (kind: PhaseKind): number =>
  isHold(kind) ? minHold : minBreath;

/** A hold of length 0 is no phase. */
export function breathOf(
  pattern: Pattern,
  percent: BreathLength = 100,
): Breath {
  return PHASE_FIELDS.map(([kind, field]) => ({
    kind,
    durationMs: Math.round((Math.round(pattern[field] * 1000) * percent) / 100),
  })).filter(({ kind, durationMs }) => !(isHold(kind) && durationMs === 0));
}

export const cycleMsOf = (breath: Breath): number =>
  breath.reduce((sum, { durationMs }) => sum + durationMs, 0);

/** The limits of one phase, in words. */
function limitsOf(kind: PhaseKind): string {
  const range = `${shortestMs(kind) / 1000} to ${maxPhase / 1000} seconds.`;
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
  return cycleMsOf(breath) < minCycle
    ? { message: `A whole breath lasts at least ${minCycle / 1000} seconds.` }
    : null;
}

export function isValidPattern(
  pattern: Pattern,
  percent: BreathLength = 100,
): boolean {
  return brokenLimit(breathOf(pattern, percent)) === null;
}

/** The steps that keep this pattern within its limits. */
export function breathLengthsFor(pattern: Pattern): BreathLength[] {
  return BREATH_LENGTHS.filter((percent) => isValidPattern(pattern, percent));
}

/** "4-7-8", or "2-3.5-4" at half length. */
export function describeBreath(breath: Breath): string {
  return breath
    .map(({ durationMs }) => Math.round(durationMs / 10) / 100)
    .join("-");
}

/** To one decimal. */
export function breathsAMinute(breath: Breath): number {
  return Math.round(600_000 / cycleMsOf(breath)) / 10;
}
