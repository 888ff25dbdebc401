import { mdiSproutOutline } from "@mdi/js";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { streakShown } from "@/src/lib/progress/streak";
import { countOf } from "@/src/lib/words";
import { refreshRecords } from "@/src/store/records/thunks";
import { dateChanged } from "@/src/store/slices/progressSlice";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import MutedText from "../common/MutedText";

const UNKNOWN = {
  loading: "Loading your streak…",
  failed: "Your streak didn't load",
};

export default function StreakCount({
  today,
}: {
  today: string;
}): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const days = useAppSelector((state) =>
    streakShown(state.progress.streak, today),
  );
  const firstFetch = useAppSelector((state) => state.records.firstFetch);
  useEffect(() => void dispatch(dateChanged()), [dispatch, today]);

  return (
    <View style={[layout.row, layout.centred]}>
      <Icon source={mdiSproutOutline} size={20} color={colors.primary} />
      <MutedText variant="bodyLarge">
        {firstFetch === "ready" || days > 0
          ? `Streak: ${countOf(days, "day")}`
          : UNKNOWN[firstFetch]}
      </MutedText>
      {firstFetch === "failed" && (
        <>
          {days > 0 && <MutedText>Earlier days didn&apos;t load</MutedText>}
          <Button
            mode="text"
            label="Retry loading your streak"
            onPress={() => void dispatch(refreshRecords())}
          >
            Retry
          </Button>
        </>
      )}
    </View>
  );
}
