import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import Emblem from "@/src/components/common/Emblem";
import MutedText from "@/src/components/common/MutedText";
import PlanOffer from "@/src/components/premium/PlanOffer";
import { useUnlock } from "@/src/components/premium/useUnlock";
import { useShortWindow } from "@/src/hooks/useShortWindow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { isAway } from "@/src/services/device/presence";
import { selectRituals } from "@/src/store/breathing/selectors";
import { startRitual } from "@/src/store/breathing/session";
import { breathingSettingsChanged } from "@/src/store/slices/breathingSettingsSlice";
import { notify } from "@/src/store/slices/statusSlice";
import { playSound } from "@/src/store/sounds/thunks";
import { layout } from "@/src/ui/styles/layout";

import type { ScreenProps } from "../navigation/routes";

export default function PaywallScreen({
  navigation,
  route: { params },
}: ScreenProps<"Paywall">): ReactElement {
  const dispatch = useAppDispatch();
  const short = useShortWindow();
  const ritual = useAppSelector((state) =>
    selectRituals(state).find(({ id }) => id === params?.ritualId),
  );
  const sound = useAppSelector((state) =>
    state.catalogue.sounds.find(({ id }) => id === params?.soundId),
  );
  const wanted = ritual?.name ?? sound?.title;

  /** A slow purchase can end after the member has left. Then nothing starts by itself. */
  async function goOn(): Promise<void> {
    const here = navigation.isFocused();
    const watching = here && !isAway();
    if (here && ritual)
      dispatch(breathingSettingsChanged({ ritualId: ritual.id }));
    if (watching && ritual && params?.start) {
      dispatch(startRitual(ritual));
      navigation.replace("Session");
    } else if (watching && sound) {
      const outcome = await dispatch(playSound(sound));
      if (!navigation.isFocused()) return;
      if (outcome === "opened") navigation.popTo("Player");
      else navigation.goBack();
    } else {
      dispatch(notify("Premium is unlocked."));
      if (here) navigation.goBack();
    }
  }
  const unlock = useUnlock(() => void goOn());

  return (
    <PlanOffer onUnlocked={unlock}>
      <View style={[layout.centred, styles.calm]}>
        {!short && <Emblem size={104} />}
        <Text variant="headlineSmall" style={layout.centredText}>
          {wanted ? `Unlock ${wanted}` : "More ways to unwind"}
        </Text>
        <MutedText variant="bodyLarge" style={layout.centredText}>
          Premium opens every ritual and sound. Your records stay yours when it
          ends.
        </MutedText>
      </View>
    </PlanOffer>
  );
}

const styles = StyleSheet.create({ calm: { gap: 8 } });
