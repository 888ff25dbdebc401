export const SLEEP_MINUTES = [15, 30, 60] as const;
export const FADE_MS = 20_000;

export interface SleepTimer {
  minutes: number;
  /** On the wall clock, which goes on while the device sleeps. */
  endsAt: number;
}

/** The share of the volume left at `now`. It is squared, because the ear hears a straight fade as a late drop. */
export function fadeAt(timer: SleepTimer | null, now: number): number {
  if (!timer) return 1;
  return Math.min(1, Math.max(0, (timer.endsAt - now) / FADE_MS)) ** 2;
}
