import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useHapticsProblem } from "@/src/services/breathing/hapticSupport";
import { deviceSettingsChanged } from "@/src/store/slices/deviceSettingsSlice";

import Button from "../common/Button";
import Callout from "../common/Callout";

/** Shown only where the pulses can't be felt. */
export default function HapticsNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const problem = useHapticsProblem();
  const tones = useAppSelector((state) => state.deviceSettings.tones);
  if (!problem) return null;
  return (
    <Callout message={`${problem} Follow the ${tones ? "tones" : "circle"}.`}>
      <Button
        mode="text"
        onPress={() => dispatch(deviceSettingsChanged({ tones: !tones }))}
      >
        {tones ? "Stop tones" : "Play soft tones"}
      </Button>
    </Callout>
  );
}
