import { useAppSelector } from "@/src/hooks/useStore";
import type { LeadingCue } from "@/src/lib/breathing/teaching";
import { useHapticsProblem } from "@/src/services/breathing/hapticSupport";

/** What there is to follow with closed eyes: the pulses, or else the tones, or nothing. */
export function useLeadingCue(): LeadingCue | null {
  const problem = useHapticsProblem();
  return useAppSelector(({ breathing, breathingSettings }) => {
    const { pulses, feelsNoPulses, tones, toneSound, toneVolume } =
      breathingSettings;
    if (pulses !== "off" && !problem && !feelsNoPulses) return pulses;
    return tones && toneVolume > 0 && !breathing.tonesFailed ? toneSound : null;
  });
}
