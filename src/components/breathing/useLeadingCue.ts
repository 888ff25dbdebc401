import { useHapticsProblem } from "@/src/services/breathing/hapticSupport";

import { useAppSelector } from "@/src/hooks/useStore";

/** What there is to follow with closed eyes: the pulses, or else the tones, or nothing. */
export function useLeadingCue(): "full" | "sparse" | "tones" | null {
  const numb = useHapticsProblem() !== null;
  return useAppSelector(({ breathing, breathingSettings }) => {
    const { pulses, tones, toneVolume } = breathingSettings;
    if (pulses !== "off" && !numb) return pulses;
    return tones && toneVolume > 0 && !breathing.tonesFailed ? "tones" : null;
  });
}
