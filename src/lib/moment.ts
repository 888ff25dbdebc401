/** One instant on both clocks. The wall clock can be set, and the steady one may stand still while the device sleeps. */
export interface Moment {
  wallMs: number;
  steadyMs: number;
}

/** The longest that may have passed. */
export function msBetween(from: Moment, to: Moment): number {
  return Math.max(to.wallMs - from.wallMs, to.steadyMs - from.steadyMs);
}
