import {
  mdiAccountVoice,
  mdiChevronDown,
  mdiChevronUp,
  mdiFlagOutline,
  mdiMetronome,
} from "@mdi/js";
import { useState, type ReactElement } from "react";

import { hasMotor } from "@/src/services/breathing/hapticSupport";

import PulseSettings from "./PulseSettings";
import TonesSetting from "./TonesSetting";
import { useBreathingSettings } from "./useBreathingSettings";
import { useSample } from "./useSample";
import WhenLockedSetting from "./WhenLockedSetting";
import Button from "../common/Button";
import ToggleRow from "../common/ToggleRow";

const RARER = [
  [
    "countHolds",
    mdiMetronome,
    "Count holds",
    "A faint tick each second of a hold",
  ],
  [
    "markFives",
    mdiFlagOutline,
    "Mark every 5 minutes",
    "Tells the time with eyes closed. For sleep ignores it.",
  ],
  [
    "announcePhases",
    mdiAccountVoice,
    "Announce phases",
    "A screen reader says each one",
  ],
] as const;

/** How a session guides: touch, then sound, with the rarer switches folded away. The Guidance sheet and Settings both show these. */
export default function GuidanceRows(): ReactElement {
  const [settings, change] = useBreathingSettings();
  const [unfolded, setUnfolded] = useState(false);
  const sample = useSample();

  return (
    <>
      {hasMotor() && <PulseSettings sample={sample} />}
      <TonesSetting sample={sample} />
      <WhenLockedSetting />
      <Button
        mode="text"
        icon={unfolded ? mdiChevronUp : mdiChevronDown}
        onPress={() => setUnfolded(!unfolded)}
      >
        {unfolded ? "Fewer options" : "More options"}
      </Button>
      {unfolded &&
        RARER.map(([name, icon, title, state]) => (
          <ToggleRow
            key={name}
            icon={icon}
            title={title}
            state={state}
            value={settings[name]}
            onChange={(on) => change({ [name]: on })}
          />
        ))}
    </>
  );
}
