import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { BreathingSettings } from "@/src/lib/breathing/settings";
import { breathingSettingsChanged } from "@/src/store/slices/breathingSettingsSlice";

export function useBreathingSettings(): [
  BreathingSettings,
  (change: Partial<BreathingSettings>) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.breathingSettings),
    (change) => dispatch(breathingSettingsChanged(change)),
  ];
}
