import { createAudioPlayer } from "expo-audio";

import { setAudioUse } from "../audioMode";

export interface PlaybackEvents {
  progressed(seconds: number): void;
  /** It reached its end, failed, or was paused by the system. */
  ended(failed: boolean): void;
}

/** Until the mode is set, an iPhone's silent switch mutes playback. */
export const prepareToPlay = (): Promise<void> => setAudioUse();

/** Plays a voice note from its start. Returns the way to stop it. */
export function playVoice(uri: string, events: PlaybackEvents): () => void {
  const player = createAudioPlayer({ uri }, { updateInterval: 250 });
  let begun = false;
  const updates = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) events.ended(true);
    else if (
      status.didJustFinish ||
      (begun && !status.playing && !status.isBuffering)
    )
      events.ended(false);
    else events.progressed(status.currentTime);
    begun ||= status.playing;
  });
  player.play();
  return () => {
    updates.remove();
    player.pause();
    player.remove();
    player.release();
  };
}
