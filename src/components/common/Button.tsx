import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  ActivityIndicator,
  Icon,
  Text,
  TouchableRipple,
} from "react-native-paper";

import { layout, TARGET } from "@/src/ui/styles/layout";
import { textSize } from "@/src/ui/styles/textSize";
import { useAppTheme } from "@/src/ui/styles/themes";

import { usePress } from "./usePress";

interface Props {
  children: string;
  onPress(): void;
  mode?: "contained" | "outlined" | "text";
  icon?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Colours it as an error. */
  destructive?: boolean;
  /** Its accessible name, where the text alone is unclear. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A Material button that is 48 high and wraps its text. Paper's is 40 high, and cuts large text off. */
export default function Button({
  children,
  onPress,
  mode = "outlined",
  icon,
  busy,
  disabled,
  destructive,
  label,
  style,
  ref,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const press = usePress(label ?? children, onPress);
  const [fill, edge, onFill, ink] = disabled
    ? [
        colors.surfaceDisabled,
        colors.surfaceDisabled,
        colors.onSurfaceDisabled,
        colors.onSurfaceDisabled,
      ]
    : destructive
      ? [
          colors.errorContainer,
          colors.error,
          colors.onErrorContainer,
          colors.error,
        ]
      : [colors.shape, colors.shapeEdge, colors.onShape, colors.primary];
  const color = mode === "contained" ? onFill : ink;

  return (
    <TouchableRipple
      ref={ref}
      role="button"
      aria-label={label ?? children}
      aria-busy={busy}
      borderless
      disabled={disabled}
      onPress={press}
      style={[
        styles.shape,
        mode === "contained" && {
          backgroundColor: fill,
          borderWidth: 1,
          borderColor: edge,
        },
        mode === "outlined" && { borderWidth: 1, borderColor: colors.outline },
        style,
      ]}
    >
      <View
        style={[
          layout.target,
          layout.centred,
          styles.content,
          mode === "text" && styles.tight,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={color} />
        ) : (
          icon && <Icon source={icon} size={18} color={color} />
        )}
        <Text
          variant="labelLarge"
          style={[layout.centredText, styles.text, { color }]}
        >
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  shape: {
    borderRadius: TARGET / 2,
    maxWidth: "100%",
    justifyContent: "center",
  },
  content: {
    flexDirection: "row",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  tight: { paddingHorizontal: 12 },
  text: { flexShrink: 1, fontSize: textSize(15) },
});
