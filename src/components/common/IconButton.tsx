import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, TouchableRipple, useTheme } from "react-native-paper";

import { layout, TARGET } from "@/src/ui/styles/layout";

import { usePress } from "./usePress";

interface Props {
  icon: string;
  label: string;
  onPress(): void;
}

/** Paper's is 40 px, and makes up the rest with a `hitSlop` that a browser ignores. */
export default function IconButton({
  icon,
  label,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const press = usePress(label, onPress);
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={press}
      style={[layout.target, layout.centred, styles.shape]}
    >
      <Icon source={icon} size={24} color={colors.onSurfaceVariant} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ shape: { borderRadius: TARGET / 2 } });
