import { DEFAULT_BREATHING_SETTINGS } from "@/src/lib/breathing/settings";
import { tonesStopOtherAudio } from "@/src/services/audio/mode";

import { useBreathingSettings } from "./useBreathingSettings";

/** What every offer of tones must add in Safari. Empty elsewhere. */
export const TONES_CAVEAT = tonesStopOtherAudio
  ? " Tones play even in Silent mode, and other music will stop."
  : "";

/** Returns the way to accept an offer of tones. A volume that was left at 0 is raised. */
export function useTonesOffer(): () => void {
  const [{ toneVolume }, change] = useBreathingSettings();
  return () =>
    change({
      tones: true,
      toneVolume: toneVolume || DEFAULT_BREATHING_SETTINGS.toneVolume,
    });
}
