let deferrals = 0;
let waiting: (() => void)[] = [];

/** Keeps loading and syncing off the JavaScript thread while pulses are being paced. Returns the release. */
export function deferBackgroundWork(): () => void {
  let deferring = true;
  deferrals += 1;
  return () => {
    if (!deferring) return;
    deferring = false;
    deferrals -= 1;
    if (deferrals > 0) return;
    for (const go of waiting) go();
    waiting = [];
  };
}

/** Background work awaits this before each of its steps. */
export function whenNotPacing(): Promise<void> {
  return deferrals === 0
    ? Promise.resolve()
    : new Promise((go) => waiting.push(go));
}
