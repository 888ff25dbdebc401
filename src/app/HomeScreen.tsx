import type { ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Text } from "react-native-paper";

import ResetButton from "@/src/components/breathing/ResetButton";
import ResetNotice from "@/src/components/breathing/ResetNotice";
import Panel from "@/src/components/common/Panel";
import HealthBanner from "@/src/components/health/HealthBanner";
import CheckInCard from "@/src/components/journal/CheckInCard";
import StreakCount from "@/src/components/progress/StreakCount";
import DataBanners from "@/src/components/records/DataBanners";
import LastSound from "@/src/components/sounds/LastSound";
import { useNow } from "@/src/hooks/useNow";
import { useShortWindow } from "@/src/hooks/useShortWindow";
import { useAppSelector } from "@/src/hooks/useStore";
import { localDateOf } from "@/src/lib/calendar";
import { layout } from "@/src/ui/styles/layout";

import { lazyScreen } from "./navigation/lazyScreen";

const StrandedOffers = lazyScreen("StrandedOffers");

/** In a shorter window everything closes up, so that it all shows at once. */
const ROOMY_HEIGHT = 640;

function greeting(hour: number): string {
  if (hour < 5 || hour >= 18) return "Good evening";
  return hour < 12 ? "Good morning" : "Good afternoon";
}

export default function HomeScreen(): ReactElement {
  const now = useNow();
  const today = localDateOf(now);
  const short = useShortWindow();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const stranded = useAppSelector((state) => state.account.stranded.length > 0);
  return (
    <ScrollView contentContainerStyle={[layout.column, styles.page]}>
      <DataBanners />
      {stranded && <StrandedOffers />}
      <HealthBanner />
      <ResetNotice />
      <View style={[styles.parts, short && styles.beside]}>
        <View
          style={[
            layout.centred,
            !short && styles.calm,
            roomy && styles.spaced,
          ]}
        >
          <Text variant="headlineSmall" style={layout.centredText}>
            {greeting(now.getHours())}
          </Text>
          <ResetButton />
          <StreakCount today={today} />
        </View>
        <Panel style={[short && layout.fill, !roomy && styles.closedUp]}>
          <CheckInCard today={today} />
          <LastSound />
        </Panel>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 12, gap: 12 },
  parts: { flexGrow: 1, gap: 8 },
  beside: { flexDirection: "row", alignItems: "center", gap: 24 },
  calm: { flexGrow: 1 },
  closedUp: { paddingVertical: 10, gap: 4 },
  spaced: { gap: 16 },
});
