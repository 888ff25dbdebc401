import { mdiTrendingUp } from "@mdi/js";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { MY_PACE } from "@/src/lib/breathing/myPace";
import {
  breathLengthsFor,
  breathOf,
  breathsAMinute,
  cycleMsOf,
} from "@/src/lib/breathing/pattern";
import { secondsOf, spellOut, techniqueOf } from "@/src/lib/breathing/teaching";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import { countOf } from "@/src/lib/words";
import {
  selectBreathLength,
  selectEaseIn,
} from "@/src/store/breathing/selectors";
import {
  breathLengthChosen,
  easeInChosen,
} from "@/src/store/slices/breathingSettingsSlice";
import { layout } from "@/src/ui/styles/layout";

import MyPaceEditor from "./MyPaceEditor";
import RhythmCurve from "./RhythmCurve";
import TitledChoice from "./TitledChoice";
import { useBreathingSettings } from "./useBreathingSettings";
import { useRitual } from "./useRitual";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import MutedText from "../common/MutedText";
import ToggleRow from "../common/ToggleRow";

function BreathLength({ ritual }: { ritual: Ritual }): ReactElement | null {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => selectBreathLength(state, ritual));
  const options = breathLengthsFor(ritual).map((value) => ({
    value,
    label: `${secondsOf(cycleMsOf(breathOf(ritual, value)))} s`,
  }));
  if (options.length < 2) return null;
  const rate = breathsAMinute(breathOf(ritual, chosen));
  return (
    <TitledChoice
      label="Breath length"
      state={`${countOf(rate, "breath")} a minute`}
      options={options}
      value={chosen}
      onChoose={(percent) =>
        dispatch(breathLengthChosen({ ritualId: ritual.id, percent }))
      }
    />
  );
}

interface Props {
  onFeelPattern(): void;
  onClose(): void;
}

/** Everything that belongs to the chosen ritual alone. */
export default function AdjustSheet({
  onFeelPattern,
  onClose,
}: Props): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [, change] = useBreathingSettings();
  const { ritual, breath } = useRitual("ritualId");
  const easeIn = useAppSelector((state) => selectEaseIn(state, ritual.id));
  const isForReset = useRitual("resetRitualId").ritual.id === ritual.id;
  // While My pace's fields have a problem, the stored pace isn't the one shown.
  const [valid, setValid] = useState(true);

  return (
    <Dialog sheet title={ritual.name} onDismiss={onClose}>
      <View style={[layout.centred, styles.breath]}>
        <RhythmCurve
          breath={breath}
          color={valid ? colors.primary : colors.outline}
          width={152}
          height={48}
        />
        <Text variant="titleMedium" style={layout.centredText}>
          {valid ? spellOut(breath) : "Check your pace"}
        </Text>
        <MutedText style={layout.centredText}>{techniqueOf(breath)}</MutedText>
      </View>
      {ritual.id === MY_PACE.id ? (
        <MyPaceEditor onValid={setValid} />
      ) : (
        <BreathLength ritual={ritual} />
      )}
      <ToggleRow
        icon={mdiTrendingUp}
        title="Ease in"
        state="Begin with shorter breaths"
        value={easeIn}
        onChange={(on) => dispatch(easeInChosen({ ritualId: ritual.id, on }))}
      />
      <View style={layout.row}>
        <Button disabled={!valid} onPress={onFeelPattern} style={styles.half}>
          Feel the pattern
        </Button>
        {isForReset ? (
          <MutedText
            aria-live="polite"
            style={[styles.half, layout.centredText]}
          >
            Reset plays this ritual.
          </MutedText>
        ) : (
          <Button
            disabled={!valid}
            onPress={() => change({ resetRitualId: ritual.id })}
            style={styles.half}
          >
            Use for Reset
          </Button>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  breath: { gap: 6 },
  half: { flexGrow: 1, minWidth: "45%" },
});
