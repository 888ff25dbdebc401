import { TONE_FILES, type Tones } from "./toneFiles";

const FADE_S = 0.015;

const buffers = new Map<string, AudioBuffer>();
let context: AudioContext | undefined;
let sounding: GainNode | undefined;

export const tones: Tones = {
  async preload() {
    const audio = (context ??= new AudioContext());
    const missing = Object.entries(TONE_FILES).filter(
      ([name]) => !buffers.has(name),
    );
    await Promise.all(
      missing.map(async ([name, file]) => {
        buffers.set(
          name,
          await audio.decodeAudioData(
            await (await fetch(String(file))).arrayBuffer(),
          ),
        );
      }),
    );
  },
  play(name) {
    const buffer = buffers.get(name);
    if (!context || !buffer) return;
    // A context made before the first tap starts suspended.
    if (context.state !== "running") void context.resume();
    const source = new AudioBufferSourceNode(context, { buffer });
    sounding = new GainNode(context);
    source.connect(sounding).connect(context.destination);
    source.start();
  },
  silence() {
    if (context) sounding?.gain.setTargetAtTime(0, context.currentTime, FADE_S);
  },
};
