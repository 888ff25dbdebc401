import { ApiError } from "../api/client";

export const MAX_TRIES = 3;

const BACKOFFS_MS = [2000, 8000, 30_000];
const LONGEST_BACKOFF_MS = 60_000;

/** The wait after so many failures in a row. */
export function backoffMs(failures: number): number {
  return BACKOFFS_MS[failures - 1] ?? LONGEST_BACKOFF_MS;
}

export function waitAskedBy(error: unknown): number | null {
  return error instanceof ApiError ? error.retryAfterMs : null;
}

/** Bad, forbidden, too large or past the quota, not AAC, and no room on the server. */
const REFUSALS = [400, 403, 413, 415, 507];

/** Whether the server would answer the same again soon. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && REFUSALS.includes(error.status ?? 0);
}

/** The server's own words for a refusal or a rate limit. Other failures say nothing that a member can use. */
export function reasonToShow(error: unknown): string | null {
  return error instanceof ApiError && (error.status === 429 || isRefusal(error))
    ? error.message
    : null;
}
