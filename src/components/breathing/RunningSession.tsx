import { mdiHeadphones } from "@mdi/js";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCovered } from "@/src/hooks/useCovered";
import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectPhase } from "@/src/store/breathing/selectors";
import { selectHasOpenSound } from "@/src/store/sounds/selectors";
import type { SessionSetup } from "@/src/store/slices/breathingSlice";
import { togglePause } from "@/src/store/breathing/session";
import { onSpaceKey } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";

import BreathCircle from "./BreathCircle";
import HapticsNotice from "./HapticsNotice";
import Button from "../common/Button";
import Callout from "../common/Callout";
import IconButton from "../common/IconButton";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";
import WhenLockedSetting from "./WhenLockedSetting";
import SessionCaption from "./SessionCaption";
import SessionControls from "./SessionControls";
import type { SheetName } from "./SessionSheet";
import Stage from "./Stage";
import TimeLeft from "./TimeLeft";

interface Props {
  setup: SessionSetup;
  onOpen(sheet: SheetName): void;
  onEnd(): void;
}

export default function RunningSession({
  setup,
  onOpen,
  onEnd,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  const label = useAppSelector(({ breathing: { pacing } }) =>
    pacing?.status === "countIn" ? String(pacing.secondsToGo) : "Paused",
  );
  const pausedByLeaving = useAppSelector(
    ({ breathing: { pacing } }) =>
      pacing?.status === "paused" && pacing.cause === "away",
  );
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const inView = useAppSelector((state) => state.breathing.inView);
  const tonesFailed = useAppSelector((state) => state.breathing.tonesFailed);
  const hasSound = useAppSelector(selectHasOpenSound);
  const covered = useCovered();
  const size = useEmblemSize(pausedByLeaving ? 480 : 340);

  useEffect(
    () => (covered ? undefined : onSpaceKey(() => dispatch(togglePause()))),
    [covered, dispatch],
  );

  const top = (
    <>
      <View style={[layout.row, styles.heading]}>
        <MutedText role="heading" variant="titleMedium" style={styles.title}>
          {setup.title}
        </MutedText>
        {hasSound && (
          <IconButton
            icon={mdiHeadphones}
            label="Sound"
            onPress={() => onOpen("sound")}
          />
        )}
        <Button mode="text" onPress={() => onOpen("cantFeelIt")}>
          {"Can't feel it?"}
        </Button>
      </View>
      {tonesFailed ? (
        <Callout message="The tones couldn't be played. Keep the screen on, and follow the pulses or the circle." />
      ) : (
        <HapticsNotice />
      )}
      {pausedByLeaving && (
        <Panel>
          <WhenLockedSetting />
        </Panel>
      )}
    </>
  );
  const controls = (
    <SessionControls onGuidance={() => onOpen("guidance")} onEnd={onEnd} />
  );
  return (
    <Stage top={!dimmed && top} controls={!dimmed && controls}>
      <BreathCircle
        phase={phase}
        label={label}
        size={size}
        unseen={dimmed || !inView}
      />
      {!dimmed && <SessionCaption setup={setup} />}
      {!dimmed && <TimeLeft />}
    </Stage>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "flex-end", paddingStart: 4, gap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
