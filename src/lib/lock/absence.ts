import { msBetween, type Moment } from "../moment";

export interface Departure extends Moment {
  /** Whether a system prompt or sheet that the app opened was up. */
  forOwnPrompt: boolean;
}

/** Time enough to answer a prompt. After that the member has left, whatever is still open. */
export const OWN_PROMPT_MS = 60_000;

/** Whether the app is to be locked at `now`, having been out of sight since `left`. */
export function locksAfter(
  left: Departure,
  now: Moment,
  timeoutMin: number,
): boolean {
  if (now.wallMs < left.wallMs) return true;
  return (
    msBetween(left, now) >=
    Math.max(timeoutMin * 60_000, left.forOwnPrompt ? OWN_PROMPT_MS : 0)
  );
}
