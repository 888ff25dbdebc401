import { bandPass, brownNoise, filter, lowPass } from "./filters";
import {
  addBed,
  type Envelope,
  type Random,
  SECONDS,
  silence,
  type Stereo,
  sway,
  whiteNoise,
} from "./signal";
import { arch, glide, place } from "./sources";

/** Gusts, which sound higher as they blow harder. */
export function addWind(mix: Stereo, random: Random, level: number): Envelope {
  const [slow, quick] = [sway(3, 0.3, 1, 0.1), sway(7, 0.6, 1)];
  const gust: Envelope = (where) => slow(where) * quick(where);
  const air = whiteNoise(random);
  addBed(mix, filter(air.slice(), bandPass(220, 1), lowPass(900)), level, gust);
  addBed(
    mix,
    filter(air, bandPass(620, 2), lowPass(2000)),
    level / 2,
    (where) => gust(where) ** 2,
  );
  return gust;
}

export function summerNight(random: Random): Stereo {
  const mix = silence();
  addBed(
    mix,
    filter(brownNoise(random), bandPass(650, 0.6)),
    0.028,
    sway(2, 0.8, 1.1),
  );
  addBed(
    mix,
    filter(whiteNoise(random), bandPass(4400, 12), bandPass(4400, 6)),
    0.003,
  );
  const crickets = 6;
  for (let cricket = 0; cricket < crickets; cricket++) {
    const hz = random.between(3500, 4900);
    const pulse = glide(hz, hz * 0.97, 0.022, arch);
    const chirps = Math.round(random.between(70, 130));
    const nearness = sway(random.pick([1, 2, 3]), 0.005, 0.045, random.next());
    const offset = random.next();
    for (let chirp = 0; chirp < chirps; chirp++) {
      const where = (chirp + offset + random.between(0, 0.08)) / chirps;
      for (let i = 0; i < 4; i++)
        place(
          mix,
          pulse,
          where * SECONDS + i * 0.032,
          nearness(where),
          (cricket + 0.5) / crickets,
        );
    }
  }
  return mix;
}
