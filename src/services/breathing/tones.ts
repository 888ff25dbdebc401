import { createAudioPlayer, type AudioPlayer } from "expo-audio";

import { setAudioUse } from "../audioMode";
import { TONE_FILES, type ToneName, type Tones } from "./toneFiles";

const players = new Map<string, AudioPlayer>();

/** Seeking is slow, so a tone is rewound when it stops and not when it is due. */
function rewind(player: AudioPlayer): void {
  player.pause();
  player.seekTo(0).catch(() => undefined);
}

export const tones: Tones = {
  async preload() {
    await setAudioUse();
    for (const [name, file] of Object.entries(TONE_FILES)) {
      if (players.has(name)) continue;
      // Otherwise iOS would shut the audio session down after each tone.
      const player = createAudioPlayer(file, { keepAudioSessionActive: true });
      player.addListener(
        "playbackStatusUpdate",
        ({ didJustFinish }) => didJustFinish && rewind(player),
      );
      players.set(name, player);
    }
  },
  play: (name: ToneName) => players.get(name)?.play(),
  silence: () => players.forEach((player) => player.playing && rewind(player)),
};
