import { mdiHeadphones, mdiWeatherWindy } from "@mdi/js";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import { timeInWords } from "@/src/lib/dateWords";
import { isCounted } from "@/src/lib/progress/activity";
import { lengthInWords } from "@/src/lib/progress/history";
import type { Session } from "@/src/lib/schemas/records";
import { selectRituals } from "@/src/store/breathing/selectors";
import Icon from "@/src/ui/Icon";
import { layout } from "@/src/ui/styles/layout";

import { rowStyles } from "./rowStyles";
import MutedText from "../common/MutedText";

const KINDS = {
  breathe: { name: "Breathing", icon: mdiWeatherWindy },
  sound: { name: "Listening", icon: mdiHeadphones },
};

function SessionRow({ session }: { session: Session }): ReactElement {
  const { colors } = useTheme();
  const { name, icon } = KINDS[session.kind];
  const subject = useAppSelector(
    (state) =>
      selectRituals(state).find(({ id }) => id === session.ritualId)?.name ??
      state.catalogue.sounds.find(({ id }) => id === session.soundId)?.title,
  );
  const title = subject ? `${name}: ${subject}` : name;
  const details = [
    timeInWords(session.startedAt, session.utcOffsetMin),
    lengthInWords(session.durationS),
    ...(isCounted(session) ? [] : ["too short to count"]),
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={[title, ...details].join(", ")}
      style={[rowStyles.shape, rowStyles.content]}
    >
      <Icon name={icon} size={28} color={colors.onSurfaceVariant} />
      <View style={layout.fill}>
        <Text variant="titleMedium">{title}</Text>
        <MutedText variant="bodySmall">{details.join(" · ")}</MutedText>
      </View>
    </View>
  );
}

export default memo(SessionRow);
