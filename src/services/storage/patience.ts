import { unreadable } from "./storageError";

const SLOW_READ_MS = 3000;

/** Gives up on a read that fails or takes too long, so that nothing waits for ever behind it. */
export function unlessSlow<T>(
  read: Promise<T>,
  waitMs = SLOW_READ_MS,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unreadable()), waitMs);
    void read
      .then(resolve, (cause) => reject(unreadable(cause)))
      .finally(() => clearTimeout(timer));
  });
}
