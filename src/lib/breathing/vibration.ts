import type { Pulse } from "./pulses";

/** A pattern plays at the motor's one strength, so a firmer pulse is a wider one. */
const NARROWEST_MS = 25;
export const WIDEST_MS = 75;

/**
 * Pulses as Android takes them: a wait from `positionMs`, a buzz, a wait, and so on. With touch
 * feedback off it is reported to drop a pattern of under four entries, so a lone tap is padded with silence.
 */
export function vibrationPattern(
  pulses: Pulse[],
  positionMs: number,
): number[] {
  let endMs = Math.round(positionMs);
  const pattern = pulses.flatMap(({ atMs, level }) => {
    const wait = Math.max(0, atMs - endMs);
    const width = Math.round(NARROWEST_MS + (WIDEST_MS - NARROWEST_MS) * level);
    endMs += wait + width;
    return [wait, width];
  });
  return pulses.length === 1 ? [...pattern, 1, 0] : pattern;
}
