/**
 * Reads pulses as a person with closed eyes would. It shares no code or numbers with the planner,
 * and knows only the four feels: a quickening train, one tap, a slowing train, and heartbeats.
 */
export interface Felt {
  at: number;
  /** 1 to 3. Left out for a motor that has one strength. */
  strength?: number;
}

/** Nothing within a train is a silence as long as this. */
const STILLNESS_MS = 900;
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
      found.push({
        at,
        name:
          strength === undefined
            ? "hold"
            : strength >= peak
              ? "holdFull"
              : "holdEmpty",
      });
      first += 1;
      continue;
    }

    let last = first + 1;
    while (!isBreak(gap(last), gap(last - 1))) last += 1;
    const isPair = last === first + 1;
    const quickens = gap(last - 1) < gap(first);
    const grows =
      strength === undefined ? quickens : pulses[last].strength! > strength;
    const fades =
      strength === undefined ? !quickens : pulses[last].strength! < strength;
    const name = isPair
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
