import { setImmediate as nextTurn } from "node:timers/promises";

const FRAME_MS = 16;

/** A phone's time, which moves only in `pass`. JavaScript's timers can be stopped while native ones go on. */
export function createClock() {
  const timers = new Map();
  const pending = new Set();
  let lastId = 0;

  function schedule(callback, ms, { repeats = false, native = false } = {}) {
    const wait = Math.max(1, Number(ms) || 0);
    timers.set(++lastId, {
      callback,
      native,
      at: clock.now + wait,
      every: repeats && wait,
    });
    return lastId;
  }
  const cancel = (id) => void timers.delete(id);

  async function settle() {
    do {
      await Promise.allSettled(pending);
      await nextTurn();
    } while (pending.size > 0);
  }

  const clock = {
    now: 0,
    jsStopped: false,
    cancel,
    nativeTimeout: (callback, ms) => schedule(callback, ms, { native: true }),
    nativeInterval: (callback, ms) =>
      schedule(callback, ms, { native: true, repeats: true }),

    /** Time stands still until this real work, such as a call to the server, is done. */
    waitFor(work) {
      pending.add(work);
      void work.finally(() => pending.delete(work));
    },

    async pass(ms) {
      const end = clock.now + ms;
      for (;;) {
        await settle();
        const [id, timer] =
          [...timers]
            .filter(
              ([, { at, native }]) => at <= end && (native || !clock.jsStopped),
            )
            .sort(([, a], [, b]) => a.at - b.at)[0] ?? [];
        if (!timer) break;
        clock.now = Math.max(clock.now, timer.at);
        if (timer.every) timer.at = clock.now + timer.every;
        else cancel(id);
        timer.callback();
      }
      clock.now = end;
    },

    /** The timers that React Native's runtime gives JavaScript. */
    globals: {
      setTimeout: (callback, ms, ...args) =>
        schedule(() => callback(...args), ms),
      setInterval: (callback, ms) => schedule(callback, ms, { repeats: true }),
      requestAnimationFrame: (callback) =>
        schedule(() => callback(clock.now), FRAME_MS),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => clock.now,
    },
  };
  return clock;
}
