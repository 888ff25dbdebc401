import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import {
  selectCanAddMinute,
  selectCanDeepen,
  selectCanEase,
} from "@/src/store/breathing/selectors";
import {
  addMinute,
  makeDeeper,
  makeEasier,
} from "@/src/store/breathing/session";
import { layout, TARGET } from "@/src/ui/styles/layout";

import TimeLeft from "./TimeLeft";
import Button from "../common/Button";
import MutedText from "../common/MutedText";

/** The ritual and the pattern now in force. After Easier, Deeper stands beside it to take that back. */
export function SessionTitle(): ReactElement {
  const dispatch = useAppDispatch();
  const title = useAppSelector((state) => state.breathing.setup?.title);
  const canDeepen = useAppSelector(selectCanDeepen);
  return (
    <View style={[layout.row, layout.centred, styles.heading]}>
      <MutedText
        role="heading"
        aria-live="polite"
        variant="titleMedium"
        style={[layout.centredText, styles.title]}
      >
        {title}
      </MutedText>
      {canDeepen && (
        <Button mode="text" onPress={() => dispatch(makeDeeper())}>
          Deeper
        </Button>
      )}
    </View>
  );
}

/** The time left, between the two ways to change course. */
export function CourseRow(): ReactElement {
  const dispatch = useAppDispatch();
  const canEase = useAppSelector(selectCanEase);
  const canAddMinute = useAppSelector(selectCanAddMinute);
  return (
    <View style={[layout.row, styles.course]}>
      <Button
        mode="text"
        disabled={!canEase}
        onPress={() => dispatch(makeEasier())}
        style={styles.side}
      >
        Easier
      </Button>
      <TimeLeft />
      <Button
        mode="text"
        label="Add a minute"
        disabled={!canAddMinute}
        onPress={() => dispatch(addMinute())}
        style={styles.side}
      >
        +1 min
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET, gap: 0, alignContent: "center" },
  title: { flexShrink: 1 },
  course: { gap: 0, justifyContent: "center" },
  side: { minWidth: "33%" },
});
