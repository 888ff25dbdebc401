import { useEffect, useState, type ReactElement } from "react";
import { Text } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { deviceSettingsChanged } from "@/src/store/slices/deviceSettingsSlice";
import { layout } from "@/src/ui/styles/layout";

import FeltQuestion from "./FeltQuestion";
import { useLeadingCue } from "./useLeadingCue";
import MoodPicker from "../journal/MoodPicker";

interface Props {
  onNotFelt(): void;
  onCheckIn(mood: number): void;
}

/** The member's mood. Once on each device, whether the pulses were felt is asked first. */
export default function ClosingQuestion({
  onNotFelt,
  onCheckIn,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const cue = useLeadingCue();
  const asked = useAppSelector(
    (state) => state.deviceSettings.askedAboutPulses,
  );
  const [aboutPulses, setAboutPulses] = useState(
    !asked && (cue === "full" || cue === "sparse"),
  );

  useEffect(() => {
    if (aboutPulses)
      dispatch(deviceSettingsChanged({ askedAboutPulses: true }));
  }, [aboutPulses, dispatch]);

  function answer(felt: boolean): void {
    setAboutPulses(false);
    if (!felt) onNotFelt();
  }

  return aboutPulses ? (
    <FeltQuestion onAnswer={answer} />
  ) : (
    <>
      <Text variant="titleMedium" style={layout.centredText}>
        How do you feel now?
      </Text>
      <MoodPicker onChoose={onCheckIn} />
    </>
  );
}
