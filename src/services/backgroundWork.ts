let holds = 0;
let waiting: (() => void)[] = [];

/** Keeps loading and syncing off the JavaScript thread while pulses are being paced. Returns the release. */
export function holdBackgroundWork(): () => void {
  let held = true;
  holds += 1;
  return () => {
    if (!held) return;
    held = false;
    holds -= 1;
    if (holds > 0) return;
    for (const go of waiting) go();
    waiting = [];
  };
}

/** Background work awaits this before each of its steps. */
export function whenNotPacing(): Promise<void> {
  return holds === 0
    ? Promise.resolve()
    : new Promise((go) => waiting.push(go));
}
