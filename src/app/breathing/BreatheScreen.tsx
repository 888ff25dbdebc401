import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AdjustSheet from "@/src/components/breathing/AdjustSheet";
import GuidanceSheet from "@/src/components/breathing/GuidanceSheet";
import RitualRow from "@/src/components/breathing/RitualRow";
import SleepOffer, {
  useNeedsSleepOffer,
} from "@/src/components/breathing/SleepOffer";
import StartPanel from "@/src/components/breathing/StartPanel";
import { useBreathingSettings } from "@/src/components/breathing/useBreathingSettings";
import { useRitual } from "@/src/components/breathing/useRitual";
import AboveKeyboard from "@/src/components/common/AboveKeyboard";
import MutedText from "@/src/components/common/MutedText";
import { usePremium } from "@/src/hooks/usePremium";
import { useShortWindow } from "@/src/hooks/useShortWindow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { MY_PACE } from "@/src/lib/breathing/myPace";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import { selectRituals } from "@/src/store/breathing/selectors";
import { startRitual } from "@/src/store/breathing/session";
import { layout } from "@/src/ui/styles/layout";

export default function BreatheScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const premium = usePremium();
  const beside = useShortWindow();
  const { left, right } = useSafeAreaInsets();
  const rituals = useAppSelector(selectRituals);
  const { ritual: chosen } = useRitual("ritualId");
  const [, change] = useBreathingSettings();
  const needsSleepOffer = useNeedsSleepOffer();
  const [validMinutes, setValidMinutes] = useState(true);
  const [sheet, setSheet] = useState<"adjust" | "guidance" | "sleep" | null>(
    null,
  );
  const close = (): void => setSheet(null);

  const isGated = (ritual: Ritual): boolean => ritual.premium && !premium;

  function choose(ritual: Ritual): void {
    const ritualId = ritual.id;
    // After a purchase the ritual starts, unless its duration, the sleep offer or My pace needs the member first.
    const start = validMinutes && !needsSleepOffer && ritualId !== MY_PACE.id;
    if (isGated(ritual)) navigation.navigate("Paywall", { ritualId, start });
    else change({ ritualId });
  }

  function start(): void {
    close();
    dispatch(startRitual(chosen));
    navigation.navigate("Session");
  }

  function feelPattern(): void {
    close();
    navigation.navigate("FeelPattern");
  }

  return (
    <AboveKeyboard>
      <View
        style={[
          layout.fill,
          beside
            ? [styles.beside, { paddingLeft: left, paddingRight: right }]
            : layout.column,
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={layout.fill}
          contentContainerStyle={styles.list}
        >
          {rituals.map((ritual) => (
            <RitualRow
              key={ritual.id}
              ritual={ritual}
              chosen={ritual.id === chosen.id}
              gated={isGated(ritual)}
              onPress={() => choose(ritual)}
            />
          ))}
          <MutedText variant="bodySmall" style={styles.caution}>
            {"Stop if you feel dizzy, and don't practise while driving."}
          </MutedText>
        </ScrollView>
        <View
          style={[
            styles.panel,
            beside ? styles.panelBeside : styles.panelBelow,
          ]}
        >
          <StartPanel
            validMinutes={validMinutes}
            onValidMinutes={setValidMinutes}
            onAdjust={() => setSheet("adjust")}
            onGuidance={() => setSheet("guidance")}
            onStart={needsSleepOffer ? () => setSheet("sleep") : start}
          />
        </View>
      </View>
      {sheet === "adjust" && (
        <AdjustSheet onFeelPattern={feelPattern} onClose={close} />
      )}
      {sheet === "guidance" && <GuidanceSheet onClose={close} />}
      {sheet === "sleep" && <SleepOffer onStart={start} onCancel={close} />}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row" },
  list: { paddingHorizontal: 8, gap: 2 },
  caution: { padding: 12, textAlign: "center" },
  // Even with large text, some of the list stays in view.
  panelBelow: { maxHeight: "80%" },
  panelBeside: { width: 380, maxWidth: "56%" },
  panel: { justifyContent: "flex-end", padding: 8, paddingTop: 4 },
});
