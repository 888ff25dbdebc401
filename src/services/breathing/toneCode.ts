import type { TonePlayer } from "./tonePlayer";

/** The renderer and its player, which on web are fetched apart, and only for members who use tones. */
export const toneCode = {
  /** Once it is here, a player can be made within the tap, which is when a browser allows sound. */
  TonePlayer: null as typeof TonePlayer | null,
  async load(): Promise<void> {
    toneCode.TonePlayer = (await import("./tonePlayer")).TonePlayer;
  },
};
