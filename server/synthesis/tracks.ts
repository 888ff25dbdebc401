import { summerNight } from "./air";
import { brownNoise, pinkNoise } from "./filters";
import {
  singingBowls,
  softMallets,
  steadyDrone,
  windChimes,
} from "./instruments";
import {
  addBed,
  type Random,
  type Signal,
  silence,
  type Stereo,
  whiteNoise,
} from "./signal";
import { forestStream, gentleRain, oceanWaves, rainOnTheRoof } from "./water";

export type Recipe = (random: Random) => Stereo;

const plain =
  (noise: (random: Random) => Signal): Recipe =>
  (random) => {
    const mix = silence();
    addBed(mix, noise(random), 0.05);
    return mix;
  };

/** The built-in tracks, by their `storage_key`. */
export const RECIPES = new Map<string, Recipe>([
  ["gentle-rain.flac", gentleRain],
  ["rain-on-the-roof.flac", rainOnTheRoof],
  ["ocean-waves.flac", oceanWaves],
  ["forest-stream.flac", forestStream],
  ["white-noise.flac", plain(whiteNoise)],
  ["pink-noise.flac", plain(pinkNoise)],
  ["soft-mallets-2.flac", softMallets],
  ["steady-drone-2.flac", steadyDrone],
  ["singing-bowls-2.flac", singingBowls],
  ["wind-chimes.flac", windChimes],
  ["brown-noise.flac", plain(brownNoise)],
  ["summer-night-2.flac", summerNight],
]);
