import type { TonePlayer } from "./tonePlayer";

/** The renderer and its player, which on web are fetched apart, and only for members who use tones. */
export const toneCode = {
  /** Null until `load` has resolved. It is kept here so that a player can be made within the tap, when a browser allows sound. */
  TonePlayer: null as typeof TonePlayer | null,
  async load(): Promise<void> {
    toneCode.TonePlayer = (await import("./tonePlayer")).TonePlayer;
  },
};
