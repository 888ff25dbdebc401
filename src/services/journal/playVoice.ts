import { createPlayer } from "../audio/player";
import { keepScreenAwake } from "../device/screenAwake";
import { revokeUri } from "../storage/folder";

interface PlaybackEvents {
  progressed(seconds: number): void;
  /** It reached its end, failed, or was paused by the system. */
  ended(failed: boolean): void;
}

/** Plays a voice note from its start. Returns the way to stop it. */
export function playVoice(uri: string, events: PlaybackEvents): () => void {
  const player = createPlayer(
    { use: "voice", statusIntervalMs: 250 },
    (state, seconds) => {
      if (state === "waiting" || state === "playing")
        events.progressed(seconds);
      else events.ended(state === "failed");
    },
  );
  const letScreenSleep = keepScreenAwake();
  player.load(uri);
  player.play();
  return () => {
    player.close();
    letScreenSleep();
    revokeUri(uri);
  };
}
