import { createAudioPlayer, type AudioStatus } from "expo-audio";

import { APP_NAME } from "@/src/lib/product";
import { setAudioUse } from "../audioMode";

export type SpeakerState =
  "waiting" | "playing" | "paused" | "ended" | "failed";

/** The device's player. It reports each change, and at least once a second while it plays. */
export interface Speaker {
  /** Await this before opening a track. */
  ready: Promise<void>;
  open(
    track: { uri: string; local: boolean; title: string },
    atS: number,
  ): void;
  /** Goes on from the open track's downloaded file, so that a loop needs no connection. */
  switchToFile(uri: string): void;
  play(): void;
  pause(): void;
  setLoop(loop: boolean): void;
  setVolume(volume: number): void;
  close(): void;
}

export type SpeakerListener = (state: SpeakerState, positionS: number) => void;

function stateOf(status: AudioStatus): SpeakerState {
  if (status.error) return "failed";
  if (status.didJustFinish) return "ended";
  // Android says "playing" while it buffers.
  if (status.isBuffering || !status.isLoaded) return "waiting";
  return status.playing ? "playing" : "paused";
}

export function createSpeaker(report: SpeakerListener): Speaker {
  // Otherwise iOS would shut the audio session down between two tracks.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let startS = 0;

  const updates = player.addListener("playbackStatusUpdate", (status) => {
    const positionS = startS || status.currentTime;
    if (startS > 0 && player.isLoaded) {
      player.seekTo(startS).catch(() => undefined);
      startS = 0;
    }
    report(stateOf(status), positionS);
  });

  function load(uri: string, atS: number): void {
    startS = atS;
    player.replace({ uri });
  }

  return {
    ready: setAudioUse({ listening: true }),
    open({ uri, title }, atS) {
      load(uri, atS);
      // Without this, Android ends background playback after about three minutes.
      player.setActiveForLockScreen(true, { title, artist: APP_NAME });
    },
    switchToFile(uri) {
      // iOS resumes after a change of source only if it was sounding, and not if it was buffering.
      const going = !player.paused;
      load(uri, startS || player.currentTime);
      if (going) player.play();
    },
    play: () => player.play(),
    pause: () => player.pause(),
    setLoop: (loop) => void (player.loop = loop),
    setVolume: (volume) => void (player.volume = volume),
    close() {
      updates.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      setAudioUse({ listening: false }).catch(() => undefined);
    },
  };
}
