import type { Ritual } from "../schemas/catalogue";

/** What Reset plays. It ships inside the app, so it needs no network. */
export const DEFAULT_RITUAL: Ritual = {
  id: "4-7-8",
  name: "Unwind",
  description: "A long hold and a slow release, for letting go.",
  inhaleS: 4,
  hold1S: 7,
  exhaleS: 8,
  hold2S: 0,
  premium: false,
  order: 1,
};
