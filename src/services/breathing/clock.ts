import type { Clock } from "@/src/lib/breathing/pacer";

/** Monotonic, so setting the phone's clock changes nothing. */
export const monotonicClock: Clock = {
  now: () => performance.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
