import { isAway, watchPresence } from "@/src/services/device/presence";

import { monotonicClock } from "../device/clock";

/** Under a frame, so that neither a pulse nor a tap waits for it. */
const BURST_MS = 10;

/** Android's background runs no timers, and has nothing to draw, so there the work goes straight on. */
function letOthersRun(): Promise<void> | undefined {
  if (isAway()) return undefined;
  return new Promise((resolve) => {
    const goOn = (): void => {
      cancel();
      unwatchPresence();
      resolve();
    };
    const cancel = monotonicClock.after(0, goOn);
    const unwatchPresence = watchPresence(goOn);
  });
}

/** Takes each item in turn, a few milliseconds' worth at a time. Rejects once `signal` aborts. */
export async function inBursts<T>(
  items: Iterable<T>,
  signal: AbortSignal,
  take: (item: T) => void,
): Promise<void> {
  let burstEnd = -Infinity;
  for (const item of items) {
    take(item);
    if (monotonicClock.now() < burstEnd) continue;
    await letOthersRun();
    if (signal.aborted) throw new Error("It is no longer wanted.");
    burstEnd = monotonicClock.now() + BURST_MS;
  }
}
