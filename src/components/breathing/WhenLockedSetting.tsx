import { mdiCellphoneLock } from "@mdi/js";
import type { ReactElement } from "react";

import { useBreathingSettings } from "./useBreathingSettings";
import { vibrator } from "@/src/services/breathing/vibrator";

import ToggleRow from "../common/ToggleRow";

const TONE_FILES = vibrator
  ? "Tones and pulses go on"
  : "Tones go on, without pulses";

export default function WhenLockedSetting(): ReactElement {
  const [{ whenLocked }, change] = useBreathingSettings();
  return (
    <ToggleRow
      icon={mdiCellphoneLock}
      title="Keep going when locked"
      state={`${whenLocked ? TONE_FILES : "Turns tones on"}. Other apps' music will stop.`}
      value={whenLocked}
      onChange={(on) => change({ whenLocked: on })}
    />
  );
}
