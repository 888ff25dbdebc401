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
  /** Its accessible name, where the title and the detail don't say what it does. */
  label?: string;
  active?: boolean;
  onPress(): void;
}

export default function SoundLine({
  icon,
  title,
  detail,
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
      <View style={[layout.target, styles.line]}>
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
          <MutedText>{detail}</MutedText>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: 12, marginHorizontal: -6 },
  line: { flexDirection: "row", alignItems: "center", gap: 12, padding: 6 },
  disc: { width: 40, height: 40, borderRadius: 20, borderWidth: 2 },
});
