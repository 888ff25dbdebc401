import { COUNT_IN_MS } from "./pacing";
import type { Plan } from "./plan";
import { renderTone, SAMPLE_RATE, SAMPLES_A_MS, type ToneKind } from "./tones";

type Bytes = Uint8Array<ArrayBuffer>;

/** The chime, or silence. A locked iPhone lets the app run only while audio plays, and the session is saved in this time. */
const ENDING_MS = 3000;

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

/**
 * A whole session as one WAV file, a piece at a time: a silent count-in, each phase, and the ending.
 * A piece that recurs is rendered, and given to `wrap`, only once.
 */
export function* toneWav<Piece>(
  plan: Plan,
  wrap: (bytes: Bytes) => Piece,
): Generator<Piece> {
  const rendered = new Map<string, Piece>();
  function piece(kind: ToneKind, durationMs: number, gain = 1): Piece {
    const key = `${kind} ${durationMs} ${gain}`;
    const made =
      rendered.get(key) ??
      wrap(new Uint8Array(renderTone(kind, durationMs, gain).buffer));
    rendered.set(key, made);
    return made;
  }

  const lengthMs = COUNT_IN_MS + plan.totalMs + ENDING_MS;
  yield wrap(wavHeader(2 * SAMPLES_A_MS * lengthMs));
  yield piece("silence", COUNT_IN_MS);
  for (const { kind, durationMs, gain } of plan.phases)
    yield piece(kind, durationMs, gain);
  yield piece(plan.marksEnd ? "end" : "silence", ENDING_MS);
}
