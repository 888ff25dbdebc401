import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCovered } from "@/src/hooks/useCovered";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectPhase } from "@/src/store/breathing/selectors";
import { togglePause } from "@/src/store/breathing/session";
import type { SessionSetup } from "@/src/store/slices/breathingSlice";
import { onSpaceKey } from "@/src/ui/keyboard";

import BreathCircle from "./BreathCircle";
import SessionCaption from "./SessionCaption";
import SessionControls from "./SessionControls";
import { CourseRow, SessionTitle } from "./SessionCourse";
import type { SheetName } from "./SessionSheet";
import Stage from "./Stage";
import { useSessionNotice } from "./useSessionNotice";

interface Props {
  setup: SessionSetup;
  onOpen(sheet: SheetName): void;
  onEnd(): void;
}

/** The height that the title, the caption, the clock's row and the controls take. */
const RESERVED_HEIGHT = 336;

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
  const lit = useAppSelector((state) => !state.breathing.dimmed);
  const inView = useAppSelector((state) => state.breathing.inView);
  const covered = useCovered();
  const [notice, noticeHeight] = useSessionNotice(() => onOpen("cantFeelIt"));

  useEffect(
    () => (covered ? undefined : onSpaceKey(() => dispatch(togglePause()))),
    [covered, dispatch],
  );

  return (
    <Stage
      heading={lit && <SessionTitle />}
      figure={(size) => (
        <BreathCircle
          phase={phase}
          label={label}
          size={size}
          unseen={!lit || !inView}
        />
      )}
      reservedHeight={RESERVED_HEIGHT + noticeHeight}
      foot={lit && <CourseRow />}
      controls={lit && <SessionControls onOpen={onOpen} onEnd={onEnd} />}
    >
      {lit && (
        <View style={styles.words}>
          <SessionCaption setup={setup} />
          {notice}
        </View>
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({ words: { alignSelf: "stretch" } });
