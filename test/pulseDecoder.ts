/**
 * Reads pulses as a person with closed eyes would. It shares no code or numbers with the planner, and
 * knows only the feels: pulses that quicken, a few more on top, one tap, pulses that are slow or slowing,
 * taps that count, a flutter, and heartbeats.
 */
export interface Felt {
  at: number;
  /** 1 to 3, and less for the faintest. Left out for a motor that has one strength. */
  strength?: number;
}

/** Nothing within a train is a silence as long as this. */
const STILLNESS_MS = 850;
/** The pulses of a quick pair are closer than this, and those of a flutter than that. */
const PAIR_MS = 250;
const FLUTTER_MS = 145;
/** Gaps that differ by less than this feel even. */
const EVEN_MS = 50;
/** A break is a gap long in itself, and much longer than the one before. */
export const isBreak = (gap, before) => gap >= 330 && gap >= 1.5 * before;

const isIn = (name) => name === "inhale" || name === "topUp";

/** A lone tap that follows no breath can only be counting. */
function nameTap({ strength }: Felt, before, peak) {
  if (
    strength < 1 ||
    !(isIn(before) || before === "exhale" || before === "mark")
  )
    return "tick";
  // With one strength, a person knows a hold by the breath that they have just taken.
  const isFull = strength === undefined ? isIn(before) : strength >= peak;
  return isFull ? "holdFull" : "holdEmpty";
}

function nameRun(run: Felt[], before) {
  const gaps = run.slice(1).map(({ at }, i) => at - run[i].at);
  const isPair = gaps.length === 1;
  if (!isPair && gaps.every((gap) => gap < FLUTTER_MS)) return "mark";
  const slows = isPair ? gaps[0] >= PAIR_MS : gaps.at(-1) - gaps[0] > EVEN_MS;
  // NaN when there are no strengths, which contradicts nothing.
  const growth = run.at(-1).strength - run[0].strength;
  if (slows) return growth >= 0 ? "unclear" : "exhale";
  if (before === "inhale") return growth < 0 ? "unclear" : "topUp";
  if (isPair) return "end";
  return gaps.at(-1) < gaps[0] && !(growth <= 0) ? "inhale" : "unclear";
}

export function decodePulses(pulses: Felt[]) {
  const gap = (i) =>
    i + 1 < pulses.length ? pulses[i + 1].at - pulses[i].at : Infinity;
  const found: { name: string; at: number }[] = [];
  let peak = 0;

  for (let first = 0; first < pulses.length;) {
    const { at } = pulses[first];
    const before = found.at(-1)?.name;
    if (gap(first) >= STILLNESS_MS) {
      found.push({ at, name: nameTap(pulses[first], before, peak) });
      first += 1;
      continue;
    }

    let last = first + 1;
    while (!isBreak(gap(last), gap(last - 1))) last += 1;
    const run = pulses.slice(first, last + 1);
    const name = nameRun(run, before);
    if (name !== "end" || before !== "end") found.push({ at, name });
    peak = Math.max(...run.map(({ strength = 0 }) => strength));
    first = last + 1;
  }
  return found;
}
