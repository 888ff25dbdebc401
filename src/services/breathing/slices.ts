import { AppState } from "react-native";

import { monotonicClock } from "./clock";

/** Under a frame, so that neither a pulse nor a tap waits for it. */
const SLICE_MS = 10;

/** Android's background runs no timers, and has nothing to draw, so there the work goes straight on. */
function letOthersRun(): Promise<void> | undefined {
  if (AppState.currentState === "background") return undefined;
  return new Promise((resolve) => {
    const goOn = (): void => {
      cancel();
      appState.remove();
      resolve();
    };
    const cancel = monotonicClock.after(0, goOn);
    const appState = AppState.addEventListener("change", goOn);
  });
}

/** Takes each item in turn, a few milliseconds' worth at a time. Rejects once `signal` aborts. */
export async function inSlices<T>(
  items: Iterable<T>,
  signal: AbortSignal,
  take: (item: T) => void,
): Promise<void> {
  let sliceEnd = -Infinity;
  for (const item of items) {
    take(item);
    if (monotonicClock.now() < sliceEnd) continue;
    await letOthersRun();
    if (signal.aborted) throw new Error("It is no longer wanted.");
    sliceEnd = monotonicClock.now() + SLICE_MS;
  }
}
