import { mdiTrendingUp } from "@mdi/js";
import type { ReactElement } from "react";
import { Text } from "react-native-paper";

import { useBreathingSettings } from "./useBreathingSettings";
import { useRitual } from "./useRitual";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { MY_PACE } from "@/src/lib/breathing/myPace";
import { breathLengthsFor } from "@/src/lib/breathing/pattern";
import { techniqueOf } from "@/src/lib/breathing/teaching";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import { selectBreathLength } from "@/src/store/breathing/selectors";
import { breathLengthChosen } from "@/src/store/slices/breathingSettingsSlice";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Choice from "../common/Choice";
import MutedText from "../common/MutedText";
import ToggleRow from "../common/ToggleRow";
import MyPaceEditor from "./MyPaceEditor";

function BreathLength({ ritual }: { ritual: Ritual }): ReactElement | null {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => selectBreathLength(state, ritual));
  const steps = breathLengthsFor(ritual);
  if (steps.length < 2) return null;
  return (
    <>
      <MutedText variant="labelLarge">Breath length</MutedText>
      <Choice
        label="Breath length"
        options={steps.map((value) => ({ value, label: `${value}%` }))}
        value={chosen}
        onChoose={(percent) =>
          dispatch(breathLengthChosen({ ritualId: ritual.id, percent }))
        }
      />
    </>
  );
}

interface Props {
  ritual: Ritual;
  /** Told whether what My pace shows can be played. */
  onValid(valid: boolean): void;
}

/** What the chosen ritual opens to show. */
export default function RitualOptions({
  ritual,
  onValid,
}: Props): ReactElement {
  const [{ easeIn }, change] = useBreathingSettings();
  const isForReset = useRitual("resetRitualId").ritual.id === ritual.id;
  return (
    <>
      <Text variant="bodyMedium">{techniqueOf(ritual)}</Text>
      {ritual.id === MY_PACE.id ? (
        <MyPaceEditor onValid={onValid} />
      ) : (
        <BreathLength ritual={ritual} />
      )}
      <ToggleRow
        icon={mdiTrendingUp}
        title="Ease in"
        state="Begin with shorter breaths"
        value={easeIn}
        onChange={(on) => change({ easeIn: on })}
      />
      {isForReset ? (
        <MutedText
          aria-live="polite"
          variant="bodySmall"
          style={layout.centredText}
        >
          Reset plays this ritual.
        </MutedText>
      ) : (
        <Button onPress={() => change({ resetRitualId: ritual.id })}>
          Use for Reset
        </Button>
      )}
    </>
  );
}
