import { mdiPlay } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import Button from "@/src/components/common/Button";
import MutedText from "@/src/components/common/MutedText";
import Page from "@/src/components/common/Page";
import GuidanceSheet from "@/src/components/breathing/GuidanceSheet";
import DurationPicker from "@/src/components/breathing/DurationPicker";
import RitualOptions from "@/src/components/breathing/RitualOptions";
import RitualRow from "@/src/components/breathing/RitualRow";
import { useBreathingSettings } from "@/src/components/breathing/useBreathingSettings";
import { usePremium } from "@/src/hooks/usePremium";
import { useRitual } from "@/src/components/breathing/useRitual";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { MY_PACE } from "@/src/lib/breathing/myPace";
import { planSession, secondsLeft } from "@/src/lib/breathing/plan";
import { hasTiringHolds } from "@/src/lib/breathing/teaching";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import { clockTime, countOf } from "@/src/lib/words";
import { selectRituals } from "@/src/store/breathing/selectors";
import { startRitual } from "@/src/store/breathing/session";
import { absorbSecondTap } from "@/src/ui/doubleTap";
import { layout } from "@/src/ui/styles/layout";

export default function BreatheScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const premium = usePremium();
  const rituals = useAppSelector(selectRituals);
  const { ritual: chosen, breath } = useRitual("ritualId");
  const [settings, change] = useBreathingSettings();
  const [validMinutes, setValidMinutes] = useState(true);
  const [validPace, setValidPace] = useState(true);
  const [guiding, setGuiding] = useState(false);

  const isGated = (ritual: Ritual): boolean => ritual.premium && !premium;

  function summary(): string {
    if (!validMinutes) return "Choose a duration";
    if (!validPace) return "Check your pace";
    const plan = planSession(breath, settings.minutes, settings);
    return `${countOf(plan.breaths, "breath")}, ${clockTime(secondsLeft(plan))}`;
  }

  function choose(ritual: Ritual): void {
    const ritualId = ritual.id;
    // My pace is set before it is played.
    const start = validMinutes && ritualId !== MY_PACE.id;
    if (isGated(ritual))
      return navigation.navigate("Paywall", { ritualId, start });
    // One card closes and another opens, so something else is now under the finger.
    absorbSecondTap();
    change({ ritualId });
  }

  function start(): void {
    dispatch(startRitual(chosen));
    navigation.navigate("Session");
  }

  const footer = (
    <>
      {hasTiringHolds(breath, settings.minutes) && (
        <MutedText variant="bodySmall">
          Long holds can tire you. For this long, an even pace may feel easier.
        </MutedText>
      )}
      <View style={layout.row}>
        <View style={styles.summary}>
          <Text variant="titleMedium">
            {settings.forSleep ? `${chosen.name}, for sleep` : chosen.name}
          </Text>
          <MutedText aria-live="polite">{summary()}</MutedText>
        </View>
        <Button
          mode="contained"
          icon={mdiPlay}
          disabled={!validMinutes || !validPace}
          onPress={start}
          style={styles.button}
        >
          Start
        </Button>
      </View>
    </>
  );
  return (
    <Page footer={footer}>
      <View style={styles.group}>
        <DurationPicker onValid={setValidMinutes} />
        <View style={layout.row}>
          <Button
            onPress={() => navigation.navigate("FeelPattern")}
            style={styles.button}
          >
            Feel the pattern
          </Button>
          <Button onPress={() => setGuiding(true)} style={styles.button}>
            Guidance
          </Button>
        </View>
        <MutedText variant="bodySmall" style={layout.centredText}>
          {"Stop if you feel dizzy, and don't practise while driving."}
        </MutedText>
      </View>
      <View style={styles.group}>
        {rituals.map((ritual) => (
          <RitualRow
            key={ritual.id}
            ritual={ritual}
            chosen={ritual.id === chosen.id}
            gated={isGated(ritual)}
            onPress={() => choose(ritual)}
          >
            <RitualOptions ritual={ritual} onValid={setValidPace} />
          </RitualRow>
        ))}
      </View>
      {guiding && <GuidanceSheet onClose={() => setGuiding(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  summary: { flexGrow: 3, flexShrink: 1 },
  button: { flexGrow: 1 },
});
