import {
  bandPass,
  brownNoise,
  filter,
  highPass,
  lowPass,
  pinkNoise,
} from "./filters";
import {
  addBed,
  type Envelope,
  type Random,
  SECONDS,
  type Signal,
  silence,
  type Stereo,
  sway,
} from "./signal";
import { arch, glide, place, plop, ring } from "./sources";

const VARIANTS = 300;

/** Scatters small sounds through the loop. Most are far away and faint, and a few are near. */
function scatter(
  mix: Stereo,
  random: Random,
  perSecond: number,
  loudest: number,
  make: () => Signal,
): void {
  const sounds = Array.from({ length: VARIANTS }, make);
  for (let i = 0; i < perSecond * SECONDS; i++) {
    const gain = loudest * (0.08 + 0.92 * random.next() ** 5);
    place(
      mix,
      random.pick(sounds),
      random.between(0, SECONDS),
      gain,
      random.next(),
    );
  }
}

/** A drop's impact: a few modes that die within milliseconds. */
function drop(
  random: Random,
  minHz: number,
  maxHz: number,
  longestS: number,
): Signal {
  const modes = Array.from({ length: 4 }, () => ({
    hz: random.frequency(minHz, maxHz),
    gain: random.between(0.15, 0.35),
    decayS: random.between(0.2, 1) * longestS,
  }));
  return ring(modes, 0.0002);
}

/** A bubble rises in pitch as it nears the surface, and a small one is higher and shorter. */
function bubble(random: Random, minHz: number, maxHz: number): Signal {
  const hz = random.frequency(minHz, maxHz);
  return glide(hz, hz * random.between(1.2, 1.9), 45 / hz + 0.008, plop);
}

export function gentleRain(random: Random): Stereo {
  const mix = silence();
  const hiss = filter(
    pinkNoise(random),
    highPass(350, 0.5),
    lowPass(5500, 0.5),
  );
  addBed(mix, hiss, 0.027, sway(3, 0.85, 1.1));
  scatter(mix, random, 260, 0.11, () => drop(random, 1500, 10_000, 0.0012));
  scatter(mix, random, 26, 0.9, () => drop(random, 900, 7000, 0.003));
  scatter(mix, random, 3, 0.15, () => bubble(random, 900, 2600));
  return mix;
}

export function rainOnTheRoof(random: Random): Stereo {
  const mix = silence();
  const wash = filter(pinkNoise(random), highPass(90), lowPass(2200, 0.5));
  addBed(mix, wash, 0.036, sway(4, 0.8, 1.15));
  scatter(mix, random, 160, 0.15, () => drop(random, 350, 3500, 0.004));
  scatter(mix, random, 20, 0.75, () => drop(random, 250, 3400, 0.007));
  return mix;
}

/** Waves of uneven size and spacing. Each builds for `riseS`, and draws back more slowly. */
function swell(
  waves: { atS: number; size: number }[],
  lagS: number,
  riseS: number,
  fallS: number,
  calm: number,
): Envelope {
  return (where) =>
    waves.reduce((sum, { atS, size }) => {
      const ahead = (where * SECONDS - atS - lagS + 1.5 * SECONDS) % SECONDS;
      const sinceS = ahead - SECONDS / 2;
      return (
        sum + size * Math.exp(-((sinceS / (sinceS < 0 ? riseS : fallS)) ** 2))
      );
    }, calm);
}

export function oceanWaves(random: Random): Stereo {
  const count = 6;
  const waves = Array.from({ length: count }, (_, index) => ({
    atS: ((index + random.between(0.15, 0.4)) * SECONDS) / count,
    size: random.between(0.7, 1),
  }));
  const mix = silence();
  const surf = pinkNoise(random);
  addBed(
    mix,
    filter(brownNoise(random), lowPass(500)),
    0.08,
    swell(waves, 0, 2.2, 2.6, 0.3),
  );
  addBed(
    mix,
    filter(surf.slice(), bandPass(800, 0.5)),
    0.08,
    swell(waves, 0.4, 1.2, 2.6, 0.1),
  );
  addBed(
    mix,
    filter(surf, highPass(2200, 0.5), lowPass(8000)),
    0.03,
    swell(waves, 1.3, 1.1, 3.2, 0.05),
  );
  return mix;
}

function addBirdCall(mix: Stereo, random: Random, atS: number): void {
  const hz = random.frequency(2400, 4200);
  const slide = random.pick([0.72, 0.85, 1.2, 1.35]);
  const noteS = random.between(0.07, 0.2);
  const gain = random.between(0.03, 0.08);
  const pan = random.next();
  const notes = random.pick([2, 3, 4, 6]);
  for (let i = 0; i < notes; i++) {
    const startHz = hz * random.between(0.95, 1.05);
    const note = glide(startHz, startHz * slide, noteS, arch);
    const startS = atS + i * noteS * 1.6;
    place(mix, note, startS, gain, pan);
    place(mix, note, startS + 0.11, gain / 5, 1 - pan);
  }
}

export function forestStream(random: Random): Stereo {
  const mix = silence();
  addBed(
    mix,
    filter(pinkNoise(random), bandPass(1100, 0.4)),
    0.02,
    sway(7, 0.85, 1.1),
  );
  scatter(mix, random, 240, 0.1, () => bubble(random, 450, 3200));
  scatter(mix, random, 14, 0.12, () => bubble(random, 220, 600));
  for (let atS = 2; atS < SECONDS - 2; atS += random.between(3, 8))
    addBirdCall(mix, random, atS);
  return mix;
}
