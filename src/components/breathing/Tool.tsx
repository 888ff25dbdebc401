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
  const color = disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role={on === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={on}
      borderless
      disabled={disabled}
      onPress={press}
      {...(on !== undefined && spaceActivates(press))}
      style={styles.tool}
    >
      <View style={[layout.target, layout.centred, styles.content]}>
        <View
          style={[
            layout.centred,
            styles.pill,
            on && {
              backgroundColor: colors.shape,
              borderColor: colors.shapeEdge,
            },
          ]}
        >
          <Icon source={icon} size={22} color={on ? colors.onShape : color} />
        </View>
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
  },
  content: { paddingTop: 2, paddingBottom: 6 },
  pill: {
    width: 52,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: "transparent",
  },
});
