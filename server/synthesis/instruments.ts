import { addWind } from "./air";
import { brownNoise, filter, lowPass } from "./filters";
import {
  addBed,
  addSignal,
  type Random,
  SECONDS,
  type Signal,
  silence,
  type Stereo,
  sway,
} from "./signal";
import { hzOf, place, ring, tone } from "./sources";

/** A body's modes, as multiples of its pitch, with their gains and decays. */
type Body = [ratio: number, gain: number, decayS: number][];

const WOODEN_BAR: Body = [
  [1, 1, 0.55],
  [4, 0.1, 0.1],
  [9.9, 0.015, 0.04],
];
const METAL_TUBE: Body = [
  [1, 1, 1.3],
  [2.756, 0.5, 0.7],
  [5.404, 0.2, 0.3],
  [8.933, 0.06, 0.12],
];
/** No bowl is perfectly round, so its modes come in close pairs that beat. */
const BOWL: Body = [
  [1, 1, 4.5],
  [1.005, 0.5, 4.5],
  [2.71, 0.4, 3],
  [2.722, 0.25, 3],
  [5.15, 0.08, 1.2],
  [8.2, 0.02, 0.6],
];

/** Gives the sound of each note, and works each out once. */
function instrument(body: Body, attackS: number): (note: number) => Signal {
  const sounds = new Map<number, Signal>();
  return (note) => {
    const modes = body.map(([ratio, gain, decayS]) => ({
      hz: ratio * hzOf(note),
      gain,
      decayS,
    }));
    const sound = sounds.get(note) ?? ring(modes, attackS);
    sounds.set(note, sound);
    return sound;
  };
}

/** A quiet floor, so that the gaps between notes are never dead silence. */
function addRoom(mix: Stereo, random: Random, level: number): void {
  addBed(mix, filter(brownNoise(random), lowPass(600)), level);
}

// A phone's speaker plays little below 450 Hz (note 69), so each piece has much of its power above that.

const CHORDS = [
  [60, 67, 71, 76, 79],
  [57, 64, 71, 72, 76],
  [53, 69, 72, 76, 81],
  [55, 67, 74, 76, 81],
];
const FIGURE = [0, 2, 3, 1, 4, 2, 3, 2];

export function softMallets(random: Random): Stereo {
  const mix = silence();
  const bar = instrument(WOODEN_BAR, 0.006);
  const beats = 4 * FIGURE.length * CHORDS.length;
  const beatS = SECONDS / beats;
  for (let beat = 0; beat < beats; beat++) {
    const chord =
      CHORDS[Math.floor(beat / (2 * FIGURE.length)) % CHORDS.length]!;
    const voice = FIGURE[beat % FIGURE.length]!;
    const sound = bar(chord[voice]!);
    const atS = (beat + random.between(0.5, 0.52)) * beatS;
    const gain = random.between(0.08, 0.11) * (voice === 0 ? 1.3 : 1);
    const pan = 0.3 + voice / 10;
    place(mix, sound, atS, gain, pan);
    place(mix, sound, atS + 1.5 * beatS, gain / 5, 1 - pan);
  }
  addRoom(mix, random, 0.004);
  return mix;
}

export function steadyDrone(random: Random): Stereo {
  const mix = silence();
  for (const [index, note] of [45, 57, 64, 69, 73, 76, 83].entries()) {
    const level = [0.025, 0.03, 0.03, 0.05, 0.06, 0.05, 0.02][index]!;
    // Each ear's tone is a little apart from the other's, so the chord turns slowly.
    for (const channel of mix) {
      const swell = sway(
        1 + (index % 4),
        level * (index < 3 ? 0.7 : 0.4),
        level,
        random.next(),
      );
      addSignal(channel, tone(hzOf(note) + random.between(-0.2, 0.2)), swell);
    }
  }
  addRoom(mix, random, 0.012);
  return mix;
}

export function singingBowls(random: Random): Stereo {
  const mix = silence();
  const bowl = instrument(BOWL, 0.02);
  const notes = [62, 69, 74, 67, 57, 76, 69, 74];
  for (const [index, note] of notes.entries()) {
    const atS = ((index + random.between(0.05, 0.25)) * SECONDS) / notes.length;
    place(
      mix,
      bowl(note),
      atS,
      random.between(0.08, 0.1),
      random.between(0.25, 0.75),
    );
  }
  addRoom(mix, random, 0.003);
  return mix;
}

export function windChimes(random: Random): Stereo {
  const mix = silence();
  const gust = addWind(mix, random, 0.035);
  const tube = instrument(METAL_TUBE, 0.002);
  const notes = [72, 74, 77, 79, 81, 84];
  for (let atS = 0.4; atS < SECONDS; atS += random.between(0.15, 0.5)) {
    const strength = gust(atS / SECONDS);
    if (random.next() > strength) continue;
    const note = random.pick(notes);
    const pan = (notes.indexOf(note) + 1) / (notes.length + 1);
    place(
      mix,
      tube(note),
      atS,
      random.between(0.02, 0.04) + 0.03 * strength,
      pan,
    );
  }
  return mix;
}
