import {
  FRAMES,
  RATE,
  SECONDS,
  type Signal,
  type Stereo,
  TURN,
} from "./signal";

/** One way in which a struck thing rings. It falls to 1/e in `decayS`. */
export interface Mode {
  hz: number;
  gain: number;
  decayS: number;
}

/** By then a mode is 70 dB down. */
const DECAYS = 8;

/** The sound of one strike. A longer attack is a softer beater. */
export function ring(modes: Mode[], attackS: number): Signal {
  const framesOf = ({ decayS }: Mode): number =>
    Math.ceil(DECAYS * decayS * RATE);
  const sound = new Float32Array(Math.max(...modes.map(framesOf)));
  for (const mode of modes) {
    const angle = (TURN * mode.hz) / RATE;
    const radius = Math.exp(-1 / (mode.decayS * RATE));
    const [a1, a2] = [2 * radius * Math.cos(angle), -radius * radius];
    let before = 0;
    let value = mode.gain * Math.sin(angle);
    for (let i = 1, end = framesOf(mode); i < end; i++) {
      sound[i]! += value;
      const next = a1 * value + a2 * before;
      before = value;
      value = next;
    }
  }
  const attack = Math.min(attackS * RATE, sound.length);
  for (let i = 0; i < attack; i++)
    sound[i]! *= (1 - Math.cos((Math.PI * i) / attack)) / 2;
  return sound;
}

/** A tone that slides in pitch, as a bubble or a bird does. `shape` goes from 0 back to 0. */
export function glide(
  fromHz: number,
  toHz: number,
  seconds: number,
  shape: (part: number) => number,
): Signal {
  const sound = new Float32Array(Math.ceil(seconds * RATE));
  let phase = 0;
  for (let i = 0; i < sound.length; i++) {
    const part = i / sound.length;
    phase += (TURN * (fromHz + (toHz - fromHz) * part)) / RATE;
    sound[i] = Math.sin(phase) * shape(part);
  }
  return sound;
}

export const arch = (part: number): number => (4 * part * (1 - part)) ** 2;
export const plop = (part: number): number =>
  Math.min(1, 20 * part) * (1 - part) ** 4;

/** An endless tone. Its pitch is rounded to a whole number of cycles in the loop. */
export function tone(hz: number): Signal {
  const angle = (TURN * Math.round(hz * SECONDS)) / FRAMES;
  const factor = 2 * Math.cos(angle);
  const sound = new Float32Array(FRAMES);
  let before = -Math.sin(angle);
  let value = 0;
  for (let i = 0; i < FRAMES; i++) {
    sound[i] = value;
    const next = factor * value - before;
    before = value;
    value = next;
  }
  return sound;
}

/** Adds a sound at a time, between left (0) and right (1). Its tail wraps round to the start. */
export function place(
  [left, right]: Stereo,
  sound: Signal,
  atS: number,
  gain: number,
  pan: number,
): void {
  const leftGain = gain * Math.cos((pan * Math.PI) / 2);
  const rightGain = gain * Math.sin((pan * Math.PI) / 2);
  let frame = Math.round(atS * RATE) % FRAMES;
  for (let i = 0; i < sound.length; i++) {
    left[frame]! += leftGain * sound[i]!;
    right[frame]! += rightGain * sound[i]!;
    if (++frame === FRAMES) frame = 0;
  }
}

/** The pitch of a MIDI note. */
export const hzOf = (note: number): number => 440 * 2 ** ((note - 69) / 12);
