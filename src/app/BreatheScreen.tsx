import { mdiGestureTap, mdiPlay } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import DurationPicker from "@/src/components/breathing/DurationPicker";
import RitualRow from "@/src/components/breathing/RitualRow";
import Action from "@/src/components/common/Action";
import Page from "@/src/components/common/Page";
import Quiet from "@/src/components/common/Quiet";
import Section from "@/src/components/common/Section";
import { usePremium } from "@/src/hooks/usePremium";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { planSession } from "@/src/lib/breathing/plan";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import { clockTime, countOf } from "@/src/lib/words";
import {
  selectBreathLength,
  selectDefaultRitual,
  selectRituals,
} from "@/src/store/selectors/breathing";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";
import { startRitual } from "@/src/store/thunks/breathing";
import { layout } from "@/src/ui/styles/layout";

export default function BreatheScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const premium = usePremium();
  const rituals = useAppSelector(selectRituals);
  const fallback = useAppSelector(selectDefaultRitual);
  const ritualId = useAppSelector((state) => state.preferences.ritualId);
  const minutes = useAppSelector((state) => state.preferences.minutes);
  const [validMinutes, setValidMinutes] = useState(true);

  const isLocked = (ritual: Ritual): boolean => ritual.premium && !premium;
  const chosen =
    rituals.find((ritual) => ritual.id === ritualId && !isLocked(ritual)) ??
    fallback;
  const { cycles, totalMs } = planSession(
    chosen,
    minutes,
    useAppSelector((state) => selectBreathLength(state, chosen)),
  );

  function chooseMinutes(typed: number | null): void {
    setValidMinutes(typed !== null);
    if (typed !== null) dispatch(preferencesChanged({ minutes: typed }));
  }

  function chooseRitual(ritual: Ritual): void {
    if (isLocked(ritual))
      navigation.navigate("Paywall", { ritualId: ritual.id });
    else dispatch(preferencesChanged({ ritualId: ritual.id }));
  }

  function start(): void {
    dispatch(startRitual(chosen));
    navigation.navigate("Session");
  }

  const footer = (
    <View style={layout.row}>
      <View style={styles.summary}>
        <Text variant="titleMedium">{chosen.name}</Text>
        <Quiet aria-live="polite">
          {validMinutes
            ? `${countOf(cycles, "breath")}, ${clockTime(totalMs / 1000)}`
            : "Choose a duration"}
        </Quiet>
      </View>
      <Action
        mode="contained"
        icon={mdiPlay}
        disabled={!validMinutes}
        onPress={start}
        style={styles.button}
      >
        Start
      </Action>
    </View>
  );
  return (
    <Page footer={footer}>
      <DurationPicker initial={minutes} onChange={chooseMinutes} />
      <Section title="Ritual">
        <View>
          {rituals.map((ritual) => (
            <RitualRow
              key={ritual.id}
              ritual={ritual}
              chosen={ritual === chosen}
              locked={isLocked(ritual)}
              onPress={() => chooseRitual(ritual)}
            />
          ))}
        </View>
      </Section>
      <Action
        icon={mdiGestureTap}
        onPress={() => navigation.navigate("FeelPattern")}
      >
        Feel the pattern
      </Action>
      <Quiet variant="bodySmall">
        {"Stop if you feel dizzy, and don't practise while driving."}
      </Quiet>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 3, flexShrink: 1 },
  button: { flexGrow: 1 },
});
