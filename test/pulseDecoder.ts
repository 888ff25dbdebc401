/**
 * Reads pulses as a person with closed eyes would. It shares no code or numbers with the planner,
 * and knows only the four feels: pulses that quicken, one tap, pulses that are slow or slowing, and heartbeats.
 */
export interface Felt {
  at: number;
  /** 1 to 3. Left out for a motor that has one strength. */
  strength?: number;
}

/** Nothing within a train is a silence as long as this. */
const STILLNESS_MS = 900;
/** A heartbeat's two pulses are closer than this. */
const HEARTBEAT_MS = 250;
/** A break is a gap long in itself, and much longer than the one before. */
export const isBreak = (gap, before) => gap >= 330 && gap >= 1.5 * before;

export function decodePulses(pulses: Felt[]) {
  const gap = (i) =>
    i + 1 < pulses.length ? pulses[i + 1].at - pulses[i].at : Infinity;
  const found: { name: string; at: number }[] = [];
  let peak = 0;

  for (let first = 0; first < pulses.length;) {
    const { at, strength } = pulses[first];
    if (gap(first) >= STILLNESS_MS) {
      // With one strength, a person knows a hold by the breath that they have just taken.
      const isFull =
        strength === undefined
          ? found.at(-1)?.name === "inhale"
          : strength >= peak;
      found.push({ at, name: isFull ? "holdFull" : "holdEmpty" });
      first += 1;
      continue;
    }

    let last = first + 1;
    while (!isBreak(gap(last), gap(last - 1))) last += 1;
    const isHeartbeat = last === first + 1 && gap(first) < HEARTBEAT_MS;
    const quickens = gap(last - 1) < gap(first);
    const grows =
      strength === undefined ? quickens : pulses[last].strength! > strength;
    const fades =
      strength === undefined ? !quickens : pulses[last].strength! < strength;
    const name = isHeartbeat
      ? "end"
      : quickens && grows
        ? "inhale"
        : !quickens && fades
          ? "exhale"
          : "unclear";
    if (name !== "end" || found.at(-1)?.name !== "end")
      found.push({ at, name });
    peak = Math.max(strength ?? 0, pulses[last].strength ?? 0);
    first = last + 1;
  }
  return found;
}
