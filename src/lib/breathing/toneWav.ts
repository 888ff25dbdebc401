import { bellWave, SAMPLE_RATE, SAMPLES_A_MS, type BellName } from "./bells";
import { BAND_NAMES, noiseLoop } from "./noise";
import { COUNT_IN_MS } from "./pacing";
import { isHold, type PhaseKind } from "./pattern";
import { phaseIndexAt, type Phase } from "./plan";
import { markIn, ticksIn } from "./pulses";
import { LEAD_IN_MS, type Score } from "./score";
import type { ToneCues } from "./settings";
import { renderTones, type Tone } from "./tones";

type Bytes = Uint8Array<ArrayBuffer>;

/** The last bells, or silence. A locked iPhone lets the app run only while audio plays, and the session is saved in this time. */
const ENDING_MS = 3000;

const PHASE_BELLS: Record<PhaseKind, BellName> = {
  inhale: "high",
  topUp: "higher",
  holdFull: "hold",
  exhale: "low",
  holdEmpty: "rest",
};
/** Alone, the bells must carry over rain. With the wave they only mark its edges. */
const FORCE = { bells: 1, breath: 0.45 };
/** Breaths take this many stretches of noise in turn. */
const TAKES = 3;

const silence = (durationMs: number): Tone => ({
  durationMs,
  strikes: [],
  gain: 1,
});

const tick = (durationMs: number, gain = 1): Tone => ({
  durationMs,
  strikes: [["tick", 0, 1]],
  gain,
});

/** A phase's own tone, and then any ticks or mark, at the times at which they are felt. */
function tonesOf(phase: Phase, cues: ToneCues): Tone[] {
  const { kind, durationMs, from, to, gain } = phase;
  const force = FORCE[cues.toneSound];
  const ticks = ticksIn(phase, cues);
  const markMs = markIn(phase, cues);
  const own: Tone = {
    durationMs: ticks[0] ?? markMs ?? durationMs,
    strikes: [[PHASE_BELLS[kind], 0, force]],
    gain,
  };
  if (cues.toneSound === "breath" && !isHold(kind))
    own.wave = {
      from,
      to,
      take: (phase.breath % TAKES) + (to < from ? TAKES : 0),
    };
  if (markMs === null)
    return [
      own,
      ...ticks.map((ms, i) => tick((ticks[i + 1] ?? durationMs) - ms, gain)),
    ];
  // prettier-ignore
  const strikes: Tone["strikes"] = [["chime", 0, 1], ["chime", 200, 0.8]];
  return [own, { durationMs: durationMs - markMs, strikes, gain }];
}

// prettier-ignore
const ENDING: Tone = {
  durationMs: ENDING_MS,
  strikes: [["high", 0, 0.6], ["middle", 550, 0.6], ["low", 1100, 0.7]],
  gain: 1,
};

function wavHeader(dataBytes: number): Bytes {
  const header = new Uint32Array(11);
  header[1] = 36 + dataBytes;
  // 16 bytes of format: PCM in one channel, the rates, and 2 bytes of 16 bits a sample.
  header.set([16, 0x1_0001, SAMPLE_RATE, 2 * SAMPLE_RATE, 0x10_0002], 4);
  header[10] = dataBytes;
  const bytes = new Uint8Array(header.buffer);
  for (const [name, at] of Object.entries({ RIFF: 0, "WAVEfmt ": 8, data: 36 }))
    bytes.set(new TextEncoder().encode(name), at);
  return bytes;
}

/** Makes the noise and the bells that a session's tones are mixed from, one at a time. They are kept once made. */
export function* sourceWaves({ toneSound }: ToneCues): Generator<Float32Array> {
  if (toneSound === "breath")
    for (const band of BAND_NAMES) yield noiseLoop(band);
  for (const bell of [...Object.values(PHASE_BELLS), "middle" as const])
    yield bellWave(bell);
}

/**
 * A score as one WAV file, a piece at a time: the lead-in, each phase, and the ending.
 * A piece that recurs is rendered, and given to `wrap`, only once.
 */
export function* toneWav<Piece>(
  { plan, cues, fromMs, countsIn }: Score,
  wrap: (bytes: Bytes) => Piece,
): Generator<Piece> {
  const rendered = new Map<string, Piece>();
  function piece(...tones: Tone[]): Piece {
    const key = JSON.stringify(tones);
    const made =
      rendered.get(key) ?? wrap(new Uint8Array(renderTones(tones).buffer));
    rendered.set(key, made);
    return made;
  }

  const lengthMs = LEAD_IN_MS + plan.totalMs - fromMs + ENDING_MS;
  yield wrap(wavHeader(2 * SAMPLES_A_MS * lengthMs));
  // An empty piece after each wave lets the caller pause between the costliest steps.
  const waves = sourceWaves(cues);
  while (!waves.next().done) yield piece();
  const second = countsIn ? tick(1000) : silence(1000);
  yield piece(
    silence(LEAD_IN_MS - COUNT_IN_MS),
    ...Array<Tone>(COUNT_IN_MS / 1000).fill(second),
  );
  for (const phase of plan.phases.slice(phaseIndexAt(plan, fromMs)))
    yield piece(...tonesOf(phase, cues));
  yield piece(plan.marksEnd ? ENDING : silence(ENDING_MS));
}
