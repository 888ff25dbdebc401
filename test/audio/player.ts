import { onNewDevice } from "../device";

/** Every call of a player's `play`, on the monotonic clock. */
export const plays: { at: number; source: unknown }[] = [];

onNewDevice(() => (plays.length = 0));

export function createAudioPlayer(source) {
  return {
    playing: false,
    play() {
      this.playing = true;
      plays.push({ at: performance.now(), source });
    },
    pause() {
      this.playing = false;
    },
    seekTo: async () => {},
    addListener: () => ({ remove() {} }),
  };
}
