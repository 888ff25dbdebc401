import { mdiCheckCircleOutline, mdiCloudOutline } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { CATEGORIES } from "@/src/constants/sounds";
import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useAppSelector } from "@/src/hooks/useStore";
import type { Sound } from "@/src/lib/schemas/catalogue";
import { layout } from "@/src/ui/styles/layout";
import { useAppTheme } from "@/src/ui/styles/themes";

import { lengthLabel, WAIT_LABELS } from "./labels";
import { useSound } from "./useSound";
import Emblem from "../common/Emblem";
import ErrorText from "../common/ErrorText";
import MutedText from "../common/MutedText";

const RESERVED_HEIGHT = 560;

/** The player's one calm thing: the emblem plays and pauses. */
export default function NowPlaying({ sound }: { sound: Sound }): ReactElement {
  const { colors } = useAppTheme();
  const size = useEmblemSize(RESERVED_HEIGHT);
  const { state, saved, note, toggle } = useSound(sound);
  const error = useAppSelector(({ sounds }) => sounds.error);

  return (
    <View style={[layout.centred, styles.calm]}>
      <TouchableRipple
        role="button"
        aria-label={toggle.label}
        borderless
        onPress={toggle.onPress}
        style={{ borderRadius: size / 2 }}
      >
        <View>
          <Emblem size={size} />
          <View style={[StyleSheet.absoluteFill, layout.centred]}>
            <Icon
              source={toggle.icon}
              size={size / 4.5}
              color={colors.onShape}
            />
          </View>
        </View>
      </TouchableRipple>
      <Text variant="headlineSmall" style={layout.centredText}>
        {sound.title}
      </Text>
      <MutedText variant="bodyLarge">
        {WAIT_LABELS[state] ??
          `${CATEGORIES[sound.category].name} · ${lengthLabel(sound)}`}
      </MutedText>
      <View style={[layout.row, layout.centred]}>
        <Icon
          source={saved ? mdiCheckCircleOutline : mdiCloudOutline}
          size={18}
          color={saved ? colors.primary : colors.onSurfaceVariant}
        />
        <MutedText aria-live="polite">
          {note ?? "Not on this device yet"}
        </MutedText>
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({ calm: { flexGrow: 1, gap: 8 } });
