import { revokeUri } from "../storage/folder";
import type { PlaybackEvents } from "./playback";

export async function prepareToPlay(): Promise<void> {}

/** expo-audio's web player would join the start-up bundle, and leaves a refused `play` unhandled. */
export function playVoice(uri: string, events: PlaybackEvents): () => void {
  const audio = new Audio(uri);
  const playing = new AbortController();
  const { signal } = playing;
  const progressed = (): void => events.progressed(audio.currentTime);
  function end(failed: boolean): void {
    if (!signal.aborted) events.ended(failed);
  }

  audio.addEventListener("timeupdate", progressed, { signal });
  audio.onpause = () => end(false);
  audio.onerror = () => end(true);
  audio.play().catch(() => end(true));
  return () => {
    playing.abort();
    audio.pause();
    revokeUri(uri);
  };
}
