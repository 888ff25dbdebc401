import { files } from "./__mocks__/expo-file-system";
import { players } from "./audio/player";
import { nativeTimeout } from "./jsTimers";
import { decodeTones } from "./toneDecoder";

const RATE = 8000;
const STEP_MS = 5;
const HEADER_BYTES = 44;

/** Records what the tone player sends to the speaker from now on, through every seek, fade and change of file. */
export function recordTones(forMs) {
  const samples = new Float32Array((forMs * RATE) / 1000);
  const step = (STEP_MS * RATE) / 1000;
  function take(at) {
    const player = [...players].find(({ uri }) => uri?.endsWith(".wav"));
    const bytes = player?.playing && files.get(player.uri);
    if (bytes) {
      const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
      const from = HEADER_BYTES + 2 * Math.round(player.currentTime * RATE);
      for (let i = 0; i < step && from + 2 * i < bytes.length; i++)
        samples[at + i] =
          (player.volume * file.getInt16(from + 2 * i, true)) / 32_768;
    }
    if (at + step < samples.length)
      nativeTimeout(() => take(at + step), STEP_MS);
  }
  take(0);

  /** Each cue with its time in seconds, to a tenth. */
  const heard = () =>
    decodeTones({ samples, rate: RATE }).map(
      ({ name, at }) => `${name} ${Math.round(at / 100) / 10}`,
    );
  return { samples, heard };
}
