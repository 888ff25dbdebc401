/**
 * Listens as a person with closed eyes would. It shares no code or numbers with the renderer, and knows
 * only this: a clear bell is in, a higher one a second sip and a lower one out; a dull bell is a hold,
 * high or low; a knock counts; the highest chime marks time; and falling bells are the end.
 */

/** The samples of a 16-bit mono WAV file, from -1 to 1. It throws unless the header describes the file. */
export function readWav(bytes: Uint8Array) {
  const file = Buffer.from(bytes);
  const rate = file.readUInt32LE(24);
  const described = [
    file.toString("latin1", 0, 4) + file.toString("latin1", 8, 16) ===
      "RIFFWAVEfmt ",
    file.toString("latin1", 36, 40) === "data",
    file.readUInt32LE(4) === file.length - 8,
    file.readUInt32LE(40) === file.length - 44,
    file.readUInt32LE(28) === 2 * rate,
    [16, 20, 22, 32, 34].map((at) => file.readUInt16LE(at)).join() ===
      "16,1,1,2,16",
  ];
  if (described.includes(false)) throw new Error(`Bad header: ${described}`);
  const pcm = new Int16Array(
    file.buffer,
    file.byteOffset + 44,
    (file.length - 44) / 2,
  );
  return {
    rate,
    samples: new Float32Array(pcm).map((value) => value / 32_768),
  };
}

const AUDIBLE = 0.0002;
/** What never gets this loud is the last trace of the sound before it. */
const NOTICED = 0.002;
const SILENCE_S = 0.008;
const KNOCK_MS = 200;

function soundsIn(samples, rate) {
  const sounds: { from: number; to: number; peak: number }[] = [];
  let sound = { from: 0, to: -rate, peak: 0 };
  for (let i = 0; i < samples.length; i++) {
    const size = samples[i] < 0 ? -samples[i] : samples[i];
    if (size < AUDIBLE) continue;
    if (i - sound.to > SILENCE_S * rate)
      sounds.push((sound = { from: i, to: i, peak: 0 }));
    sound.to = i;
    if (size > sound.peak) sound.peak = size;
  }
  return sounds.filter(({ peak }) => peak > NOTICED);
}

const EIGHTH = Float32Array.from(
  { length: 1000 },
  (_, i) => Math.sin((Math.PI * i) / 1000) ** 2,
);

/**
 * The strongest pitch in 1,000 samples. `purity` is the share of the power that it has, and
 * `overtone` is the size of its octave against its own.
 */
export function listen({ samples, rate }, from) {
  const part = EIGHTH.map((weight, i) => weight * (samples[from + i] ?? 0));
  function sizeAt(hz) {
    const factor = 2 * Math.cos((2 * Math.PI * hz) / rate);
    let a = 0;
    let b = 0;
    for (let i = 0; i < part.length; i++) {
      const next = part[i] + factor * a - b;
      b = a;
      a = next;
    }
    return Math.sqrt(a * a + b * b - factor * a * b);
  }
  let [hz, size] = [0, 0];
  for (let each = 300; each < 2000; each += 6) {
    const found = sizeAt(each);
    if (found > size) [hz, size] = [each, found];
  }
  const power = part.reduce((sum, value) => sum + value * value, 0);
  return {
    hz,
    purity: (3 * size * size) / (part.length * power),
    overtone: sizeAt(2 * hz) / size,
  };
}

export function decodeTones(audio) {
  const { samples, rate } = audio;
  const sounds = soundsIn(samples, rate).map(({ from, to }) => ({
    ...listen(audio, from),
    from,
    at: (1000 * from) / rate,
    lastsMs: (1000 * (to - from)) / rate,
  }));
  const bells = sounds.filter(({ lastsMs }) => lastsMs >= KNOCK_MS);
  const isDull = ({ overtone }) => overtone < 0.12;
  // The first bell is always a breath in, and the lowest clear one a breath out.
  const inHz = bells[0]?.hz;
  const outHz = Math.min(
    ...bells.filter((bell) => !isDull(bell)).map(({ hz }) => hz),
  );

  function nameOf(sound) {
    const { hz, from, lastsMs } = sound;
    if (lastsMs < KNOCK_MS) return "tick";
    if (hz > 1.7 * inHz) return "mark";
    if (isDull(sound)) return hz > outHz ? "holdFull" : "holdEmpty";
    if (hz > 1.1 * inHz) return "topUp";
    if (hz < 0.9 * inHz) return "exhale";
    const later = lastsMs > 1400 && listen(audio, from + 1.2 * rate);
    return later.purity > 0.5 && later.hz < 0.9 * hz ? "end" : "inhale";
  }
  return sounds.map((sound) => ({
    name: nameOf(sound),
    at: sound.at,
    lastsMs: sound.lastsMs,
  }));
}

/** A click has power at every pitch. Repeated differences leave only what is far above any tone's. */
export function sharpestOf(wave) {
  const samples = wave.slice();
  for (let pass = 0; pass < 24; pass++)
    for (let i = samples.length - 1; i > 0; i--)
      samples[i] = (samples[i] - samples[i - 1]) / 2;
  return samples.reduce((most, value) => (value > most ? value : most), 0);
}
export const CLICK = 0.0003;
