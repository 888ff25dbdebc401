import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useHapticsProblem } from "@/src/services/breathing/hapticSupport";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";

import Action from "../common/Action";
import Callout from "../common/Callout";

/** Shown only where the pulses can't be felt. */
export default function HapticsNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const problem = useHapticsProblem();
  const tones = useAppSelector((state) => state.preferences.tones);
  if (!problem) return null;
  return (
    <Callout message={`${problem} Follow the ${tones ? "tones" : "circle"}.`}>
      <Action
        mode="text"
        onPress={() => dispatch(preferencesChanged({ tones: !tones }))}
      >
        {tones ? "Stop tones" : "Play soft tones"}
      </Action>
    </Callout>
  );
}
