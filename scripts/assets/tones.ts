import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Output,
  WavOutputFormat,
} from "mediabunny";

const SAMPLE_RATE = 16_000;
const PEAK = 0.3;

interface Note {
  atS: number;
  lengthS: number;
  /** The pitch glides from the first to the second. */
  hz: [number, number];
  attackS: number;
}

const bell = (atS: number, lengthS: number, hz: number): Note => ({
  atS,
  lengthS,
  hz: [hz, hz],
  attackS: 0.02,
});

/** Each fits in the shortest phase of its kind, and is high enough for a phone's speaker. */
const TONES: Record<string, Note[]> = {
  inhale: [{ atS: 0, lengthS: 1.4, hz: [330, 494], attackS: 0.5 }],
  holdFull: [bell(0, 0.7, 659)],
  exhale: [{ atS: 0, lengthS: 1.4, hz: [494, 330], attackS: 0.15 }],
  holdEmpty: [bell(0, 0.7, 294)],
  // In step with the closing pattern's three heartbeats.
  end: [bell(0, 1.2, 659), bell(0.8, 1.2, 494), bell(1.6, 1.6, 392)],
};

/** A sine and a faint octave, under an envelope that starts and ends at zero, so nothing clicks. */
function render(notes: Note[]): Float32Array {
  const samples = new Float32Array(
    Math.ceil(
      Math.max(...notes.map((note) => note.atS + note.lengthS)) * SAMPLE_RATE,
    ),
  );
  for (const {
    atS,
    lengthS,
    hz: [from, to],
    attackS,
  } of notes) {
    let angle = 0;
    for (let index = 0; index < Math.floor(lengthS * SAMPLE_RATE); index++) {
      const t = index / SAMPLE_RATE;
      const swell =
        t < attackS ? t / attackS : (lengthS - t) / (lengthS - attackS);
      angle +=
        (2 * Math.PI * from * (to / from) ** (t / lengthS)) / SAMPLE_RATE;
      samples[Math.round(atS * SAMPLE_RATE) + index]! +=
        PEAK *
        Math.sin((swell * Math.PI) / 2) ** 2 *
        (Math.sin(angle) + 0.12 * Math.sin(2 * angle));
    }
  }
  return samples;
}

async function toWav(data: Float32Array): Promise<Uint8Array> {
  const output = new Output({
    format: new WavOutputFormat(),
    target: new BufferTarget(),
  });
  const source = new AudioSampleSource({ codec: "pcm-s16" });
  output.addAudioTrack(source);
  await output.start();
  const sample = new AudioSample({
    data,
    format: "f32",
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

export function generateTones(): Promise<[string, Uint8Array][]> {
  return Promise.all(
    Object.entries(TONES).map(
      async ([name, notes]): Promise<[string, Uint8Array]> => [
        name,
        await toWav(render(notes)),
      ],
    ),
  );
}
