import type { Phase } from "./plan";

/** "outside" is the lock screen, a headset or a call. "silenced" is the tones stopping with nothing left to keep time. */
export type PauseCause = "member" | "away" | "frozen" | "outside" | "silenced";

/** A phase under way. `startedAt` is on the pacer's clock. */
export type LivePhase = Phase & { startedAt: number };

export type Status =
  | { status: "countIn"; secondsToGo: number }
  | { status: "running"; phase: LivePhase }
  | { status: "paused"; cause: PauseCause }
  | { status: "finished"; completed: boolean };

/** `furthestMs` is the furthest point reached in the plan. A breath that is begun again doesn't add to it. */
export type Pacing = Status & { positionMs: number; furthestMs: number };

export const COUNT_IN_MS = 3000;
/** A longer pause closes the session, so that what follows counts for its own day. */
export const LONGEST_PAUSE_MS = 30 * 60_000;

/** A session that ends sooner than this after its first breath began was a slip of the thumb. */
const SHORTEST_SAVED_MS = 5000;

export function isWorthSaving(pacing: Pacing | null): boolean {
  return pacing !== null && pacing.furthestMs >= SHORTEST_SAVED_MS;
}

export function isUnderWay(pacing: Pacing | null): boolean {
  return pacing?.status === "running" || pacing?.status === "countIn";
}

export function phaseOf(pacing: Pacing | null): LivePhase | null {
  return pacing?.status === "running" ? pacing.phase : null;
}
