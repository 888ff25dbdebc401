import type { Sound } from "@/src/lib/schemas/catalogue";
import { clockTime } from "@/src/lib/words";
import type { PlayState } from "@/src/services/sounds/playback";

/** A bare "1:00" would read as a preview. */
export const lengthLabel = ({ durationS }: Sound): string =>
  `${clockTime(durationS)} loop`;

/** The volume is remembered, so without this a sound would seem broken days later. */
export const MUTED = "Volume is at 0";

export const WAIT_LABELS: Partial<Record<PlayState, string>> = {
  loading: "Loading…",
  reconnecting: "Reconnecting…",
};
