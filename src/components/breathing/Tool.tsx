import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { spaceActivates } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";
import { useAppTheme } from "@/src/ui/styles/themes";

import { usePress } from "../common/usePress";

interface Props {
  icon: string;
  label: string;
  onPress(): void;
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
}

/** A quiet control, an icon over its name. Several share one row of a panel. */
export default function Tool({
  icon,
  label,
  onPress,
  on,
  disabled,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const press = usePress(label, onPress);
  const quiet = disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant;
  const color = on ? colors.onShape : quiet;
  return (
    <TouchableRipple
      role={on === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={on}
      borderless
      disabled={disabled}
      onPress={press}
      {...(on !== undefined && spaceActivates(press))}
      style={[
        styles.tool,
        on && { backgroundColor: colors.shape, borderColor: colors.shapeEdge },
      ]}
    >
      <View style={[layout.target, layout.centred, styles.content]}>
        <Icon source={icon} size={22} color={color} />
        <Text variant="labelMedium" style={[layout.centredText, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    // Equal shares, unless large text needs more.
    minWidth: "23%",
    maxWidth: "100%",
    borderRadius: 12,
    borderWidth: 2,
    borderColor: "transparent",
  },
  content: { gap: 2, paddingVertical: 4 },
});
