import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";
import { useAppTheme } from "@/src/ui/styles/themes";

import MutedText from "../common/MutedText";

/** In a narrower window, as at 200% zoom, the words need the disc's room. */
const DISC_FROM_WIDTH = 300;

interface Props {
  icon: string;
  title: string;
  detail: string;
  /** A small figure at the row's end. */
  aside?: string;
  /** Its accessible name, where the title and the detail don't say what it does. */
  label?: string;
  active?: boolean;
  onPress(): void;
}

export default function SoundLine({
  icon,
  title,
  detail,
  aside,
  label,
  active,
  onPress,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const hasDisc = useWindowDimensions().width >= DISC_FROM_WIDTH;
  return (
    <TouchableRipple
      role="button"
      aria-label={label ?? `${title}, ${detail}`}
      borderless
      onPress={() => onPress()}
      style={styles.shape}
    >
      <View style={styles.line}>
        {hasDisc && (
          <View
            style={[
              layout.centred,
              styles.disc,
              {
                backgroundColor: active
                  ? colors.shape
                  : colors.secondaryContainer,
                borderColor: active
                  ? colors.shapeEdge
                  : colors.secondaryContainer,
              },
            ]}
          >
            <Icon
              source={icon}
              size={22}
              color={active ? colors.onShape : colors.onSecondaryContainer}
            />
          </View>
        )}
        <View style={layout.fill}>
          <Text variant="bodyLarge">{title}</Text>
          {detail !== "" && <MutedText>{detail}</MutedText>}
        </View>
        {aside && <MutedText>{aside}</MutedText>}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: 12, marginHorizontal: -6 },
  // As high with a detail as without, so that rows stay put when one appears.
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 6,
    minHeight: 56,
  },
  disc: { width: 40, height: 40, borderRadius: 20, borderWidth: 2 },
});
