import { onNewDevice } from "./device";

// Android's background stops JavaScript's timers, while native code goes on. Both run on Jest's fake clock.

const unstoppable = new WeakSet<object>();
const overdue = new Map<number, () => void>();
let stopped = false;

onNewDevice(() => {
  stopped = false;
  overdue.clear();
});

/** A double's own timer, which `stopJsTimers` leaves running. Cancel it with `clearTimeout`. */
export function nativeTimeout(callback: () => void, ms: number) {
  unstoppable.add(callback);
  return setTimeout(callback, ms);
}

function makeStoppable(timer) {
  const { func, id } = timer;
  if (unstoppable.has(func) || timer.stoppable) return;
  timer.stoppable = true;
  timer.func = (...args) => {
    if (!stopped) return func(...args);
    // An interval is parked, since one of no delay would hold the clock still for ever.
    timer.callAt = Number.MAX_SAFE_INTEGER;
    overdue.set(id, () => {
      timer.callAt = Date.now() + (timer.interval ?? 0);
      func(...args);
    });
  };
}

function after(clock, method, effect) {
  const original = clock[method];
  clock[method] = (...args) => {
    const result = original(...args);
    effect(result, ...args);
    return result;
  };
}

export function stopJsTimers() {
  const { clock } = setTimeout as any;
  stopped = true;
  Object.values(clock.timers ?? {}).forEach(makeStoppable);
  if (clock.stoppable) return;
  clock.stoppable = true;
  for (const method of ["setTimeout", "setInterval", "requestAnimationFrame"])
    after(clock, method, (id) => makeStoppable(clock.timers[Number(id)]));
  for (const method of [
    "clearTimeout",
    "clearInterval",
    "cancelAnimationFrame",
  ])
    after(clock, method, (_result, id) => overdue.delete(Number(id)));
  after(clock, "reset", () => {
    stopped = false;
    overdue.clear();
  });
}

/** The overdue timers fire together, an interval only once. */
export function restartJsTimers() {
  stopped = false;
  for (const [id, fire] of overdue) {
    overdue.delete(id);
    fire();
  }
}
