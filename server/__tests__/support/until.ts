import { setTimeout as sleep } from "node:timers/promises";

/** Waits for something that the server does by itself, for up to a minute. */
export async function until(isTrue) {
  const end = Date.now() + 60_000;
  while (!(await isTrue())) {
    if (Date.now() > end) throw new Error(`Never true: ${isTrue}`);
    await sleep(50);
  }
}
