import end from "@/assets/tones/end.wav";
import exhale from "@/assets/tones/exhale.wav";
import holdEmpty from "@/assets/tones/holdEmpty.wav";
import holdFull from "@/assets/tones/holdFull.wav";
import inhale from "@/assets/tones/inhale.wav";

export const TONE_FILES = { inhale, holdFull, exhale, holdEmpty, end };
export type ToneName = keyof typeof TONE_FILES;

export interface Tones {
  /** Makes every tone ready to start at once. A failure is tried again at the next call. */
  preload(): Promise<void>;
  play(name: ToneName): void;
  silence(): void;
}
