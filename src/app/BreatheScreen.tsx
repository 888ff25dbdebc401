import { mdiGestureTap, mdiPlay } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import DurationPicker from "@/src/components/breathing/DurationPicker";
import RitualRow from "@/src/components/breathing/RitualRow";
import Button from "@/src/components/common/Button";
import Page from "@/src/components/common/Page";
import MutedText from "@/src/components/common/MutedText";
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
import { deviceSettingsChanged } from "@/src/store/slices/deviceSettingsSlice";
import { startRitual } from "@/src/store/thunks/breathing";
import { layout } from "@/src/ui/styles/layout";

export default function BreatheScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const premium = usePremium();
  const rituals = useAppSelector(selectRituals);
  const fallback = useAppSelector(selectDefaultRitual);
  const ritualId = useAppSelector((state) => state.deviceSettings.ritualId);
  const minutes = useAppSelector((state) => state.deviceSettings.minutes);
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
    if (typed !== null) dispatch(deviceSettingsChanged({ minutes: typed }));
  }

  function chooseRitual(ritual: Ritual): void {
    if (isLocked(ritual))
      navigation.navigate("Paywall", { ritualId: ritual.id });
    else dispatch(deviceSettingsChanged({ ritualId: ritual.id }));
  }

  function start(): void {
    dispatch(startRitual(chosen));
    navigation.navigate("Session");
  }

  const footer = (
    <View style={layout.row}>
      <View style={styles.summary}>
        <Text variant="titleMedium">{chosen.name}</Text>
        <MutedText aria-live="polite">
          {validMinutes
            ? `${countOf(cycles, "breath")}, ${clockTime(totalMs / 1000)}`
            : "Choose a duration"}
        </MutedText>
      </View>
      <Button
        mode="contained"
        icon={mdiPlay}
        disabled={!validMinutes}
        onPress={start}
        style={styles.button}
      >
        Start
      </Button>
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
      <Button
        icon={mdiGestureTap}
        onPress={() => navigation.navigate("FeelPattern")}
      >
        Feel the pattern
      </Button>
      <MutedText variant="bodySmall">
        {"Stop if you feel dizzy, and don't practise while driving."}
      </MutedText>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 3, flexShrink: 1 },
  button: { flexGrow: 1 },
});
