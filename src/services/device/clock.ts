import type { Clock } from "@/src/lib/breathing/pacerPorts";
import type { Moment } from "@/src/lib/moment";

/** Monotonic, so setting the phone's clock changes nothing. */
export const monotonicClock: Clock = {
  now: () => performance.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export const thisMoment = (): Moment => ({
  wallMs: Date.now(),
  steadyMs: performance.now(),
});
