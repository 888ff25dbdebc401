import { StorageStalled, unreadable } from "./storageError";

export const READ_TIMEOUT_MS = 3000;
const STEP_MS = 50;

/** Rejects with `late()` if `work` takes too long. The wait is counted in steps, so that time in which the app was frozen uses up only one. */
export function withTimeLimit<T>(
  work: Promise<T>,
  waitMs: number,
  late: () => Error,
): Promise<T> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function wait(leftMs: number): void {
      if (leftMs <= 0) reject(late());
      else timer = setTimeout(() => wait(leftMs - STEP_MS), STEP_MS);
    }
    wait(waitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Gives up on a read that fails or takes too long, so that nothing waits for ever behind it. */
export function withReadTimeout<T>(
  read: Promise<T>,
  waitMs = READ_TIMEOUT_MS,
): Promise<T> {
  return withTimeLimit(
    read.catch((cause) => Promise.reject(unreadable(cause))),
    waitMs,
    () => new StorageStalled(),
  );
}
