import type { ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import {
  hasMotor,
  useHapticsProblem,
} from "@/src/services/breathing/hapticSupport";
import { screenMaySleep } from "@/src/services/device/screenMaySleep";

import HapticsNotice, { useAsksAboutHaptics } from "./HapticsNotice";
import WhenLockedOffer from "./WhenLockedOffer";
import Button from "../common/Button";
import Callout from "../common/Callout";

/** The one notice under a session's caption, the most pressing first, and about how high it is. */
export function useSessionNotice(
  onCantFeel: () => void,
): [notice: ReactElement | null, height: number] {
  const problem = useHapticsProblem();
  const asksAboutHaptics = useAsksAboutHaptics();
  const tonesFailed = useAppSelector((state) => state.breathing.tonesFailed);
  const offersWhenLocked = useAppSelector(
    ({ breathing: { pacing }, breathingSettings: { whenLocked } }) =>
      (pacing?.status === "paused" && pacing.cause === "away") ||
      (screenMaySleep() && !whenLocked && !asksAboutHaptics),
  );
  const isNewToPulses = useAppSelector(
    ({ breathing: { setup }, breathingSettings: { pulses } }) =>
      setup?.teaches && pulses !== "off",
  );

  if (tonesFailed) {
    const left = hasMotor() ? "the pulses or the circle" : "the circle";
    const message = `The tones couldn't be played. Keep the screen on, and follow ${left}.`;
    return [<Callout key="failed" message={message} />, 80];
  }
  if (offersWhenLocked) return [<WhenLockedOffer key="locked" />, 130];
  if (problem)
    return [<HapticsNotice key="haptics" />, asksAboutHaptics ? 110 : 36];
  if (!isNewToPulses) return [null, 0];
  return [
    <Button key="feel" mode="text" onPress={onCantFeel} style={CENTRED}>
      {"Can't feel it?"}
    </Button>,
    48,
  ];
}

const CENTRED = { alignSelf: "center" } as const;
