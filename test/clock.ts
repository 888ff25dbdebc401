import { globalAgent } from "node:http";
import { setTimeout as realSleep } from "node:timers/promises";

/** Well under a call's timeout. */
const STRIDE_MS = 1000;

/** Moves the fake clock on. Real calls get to finish on the way, so a slow machine times none out. */
export async function moveClock(ms) {
  let left = ms;
  do {
    while (Object.keys(globalAgent.sockets).length > 0) await realSleep(2);
    await jest.advanceTimersByTimeAsync(Math.min(left, STRIDE_MS));
    left -= STRIDE_MS;
  } while (left > 0);
}
