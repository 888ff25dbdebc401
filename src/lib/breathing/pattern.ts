export interface Pattern {
  inhaleS: number;
  hold1S: number;
  exhaleS: number;
  hold2S: number;
}

export type PhaseKind = "inhale" | "holdFull" | "exhale" | "holdEmpty";

export interface Phase {
  kind: PhaseKind;
  /** From the start of the cycle. */
  startMs: number;
  durationMs: number;
}

/** Below these lengths a phase has no room for a pulse pattern that can be told from the others. */
export const PATTERN_LIMITS_MS = {
  minBreath: 1500,
  minHold: 1000,
  maxPhase: 30_000,
  minCycle: 6000,
} as const;

export const BREATH_LENGTHS = [50, 75, 100, 125, 150] as const;
export type BreathLength = (typeof BREATH_LENGTHS)[number];

export const isHold = (kind: PhaseKind): boolean =>
  kind === "holdFull" || kind === "holdEmpty";

function lengthsOf(
  pattern: Pattern,
  percent: BreathLength,
): [PhaseKind, number][] {
  const ms = (seconds: number): number =>
    Math.round((Math.round(seconds * 1000) * percent) / 100);
  return [
    ["inhale", ms(pattern.inhaleS)],
    ["holdFull", ms(pattern.hold1S)],
    ["exhale", ms(pattern.exhaleS)],
    ["holdEmpty", ms(pattern.hold2S)],
  ];
}

/** One cycle in whole milliseconds. A hold of length 0 is no phase. */
export function phasesOf(
  pattern: Pattern,
  percent: BreathLength = 100,
): Phase[] {
  let endMs = 0;
  return lengthsOf(pattern, percent)
    .filter(([, durationMs]) => durationMs > 0)
    .map(([kind, durationMs]) => {
      endMs += durationMs;
      return { kind, startMs: endMs - durationMs, durationMs };
    });
}

export function isValidPattern(
  pattern: Pattern,
  percent: BreathLength = 100,
): boolean {
  const { minBreath, minHold, maxPhase, minCycle } = PATTERN_LIMITS_MS;
  const lengths = lengthsOf(pattern, percent);
  return (
    lengths.every(
      ([kind, ms]) =>
        ms <= maxPhase &&
        (isHold(kind) ? ms === 0 || ms >= minHold : ms >= minBreath),
    ) && lengths.reduce((sum, [, ms]) => sum + ms, 0) >= minCycle
  );
}

/** The steps that keep this pattern within its limits. */
export function breathLengthsFor(pattern: Pattern): BreathLength[] {
  return BREATH_LENGTHS.filter((percent) => isValidPattern(pattern, percent));
}

/** "4-7-8", or "2-3.5-4" at half length. */
export function describePattern(
  pattern: Pattern,
  percent: BreathLength = 100,
): string {
  return phasesOf(pattern, percent)
    .map(({ durationMs }) => Math.round(durationMs / 10) / 100)
    .join("-");
}
