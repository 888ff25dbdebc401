import type { Guide } from "./tonePlayer";

/** The renderer and its player, which on web are fetched apart, and only for members who use tones. */
export const guideCode = {
  /** Once it is here, a guide can be made within the tap, which is when a browser allows sound. */
  Guide: null as typeof Guide | null,
  async load(): Promise<void> {
    guideCode.Guide = (await import("./tonePlayer")).Guide;
  },
};
