/**
 * Listens as a person with closed eyes would. It shares no code or numbers with the renderer, and knows
 * only this: a rising tone is in, a sinking one out, a high or a low note a hold, and falling notes the end.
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
const SILENCE_S = 0.008;

function soundsIn(samples, rate) {
  const sounds: { from: number; to: number }[] = [];
  let sound = { from: 0, to: -rate };
  for (let i = 0; i < samples.length; i++) {
    if (samples[i] < AUDIBLE && samples[i] > -AUDIBLE) continue;
    if (i - sound.to > SILENCE_S * rate)
      sounds.push((sound = { from: i, to: i }));
    sound.to = i;
  }
  return sounds;
}

export function decodeTones({ samples, rate }) {
  /** The pitch and the power of a fifth of a second. */
  function listen(from) {
    const part = samples.subarray(from, from + rate / 5);
    return {
      hz: 5 * part.filter((value, i) => value >= 0 && part[i - 1] < 0).length,
      power: part.reduce((sum, value) => sum + value * value, 0),
    };
  }

  const heard = soundsIn(samples, rate).map(({ from, to }) => {
    const [early, late] = [from + 0.1 * rate, to - 0.4 * rate].map(listen);
    const name =
      late.hz > 1.15 * early.hz && late.power > early.power
        ? "inhale"
        : early.hz > 1.15 * late.hz && early.power > late.power
          ? "exhale"
          : "note";
    return {
      name,
      at: (1000 * from) / rate,
      lastsMs: (1000 * (to - from)) / rate,
      hz: (early.hz + late.hz) / 2,
    };
  });

  const last = heard.slice(-3);
  if (
    last.every(({ name, hz }, i) => name === "note" && !(hz >= last[i - 1]?.hz))
  )
    heard.splice(-3, 3, { ...last[0], name: "end" });
  const breathHz = heard[0].hz;
  return heard.map(({ name, hz, ...timing }) => ({
    ...timing,
    name: name !== "note" ? name : hz > breathHz ? "holdFull" : "holdEmpty",
  }));
}
