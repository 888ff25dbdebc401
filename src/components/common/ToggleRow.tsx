import { useId, type ComponentProps, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, List, Text } from "react-native-paper";

import { spaceActivates } from "@/src/ui/keyboard";
import { TARGET } from "@/src/ui/styles/layout";

import MutedText from "./MutedText";
import type SettingRow from "./SettingRow";
import ToggleTrack from "./ToggleTrack";

interface Props extends Omit<ComponentProps<typeof SettingRow>, "children"> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A setting that is on or off. The whole row is the switch. */
export default function ToggleRow({
  icon,
  title,
  state,
  value,
  onChange,
}: Props): ReactElement {
  const stateId = useId();
  const flip = (): void => onChange(!value);
  return (
    <List.Item
      role="switch"
      aria-label={title}
      aria-checked={value}
      aria-describedby={stateId}
      accessibilityHint={state}
      onPress={flip}
      {...spaceActivates(flip)}
      // Given as text, these would be cut off after a line or two.
      title={() => <Text variant="bodyLarge">{title}</Text>}
      description={() => <MutedText id={stateId}>{state}</MutedText>}
      left={({ color }) => <Icon source={icon} size={24} color={color} />}
      right={() => <ToggleTrack on={value} />}
      style={styles.item}
      containerStyle={styles.row}
      contentStyle={styles.words}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 0, paddingRight: 0, borderRadius: 8 },
  row: { minHeight: TARGET, marginVertical: 0, alignItems: "center" },
  words: { flexBasis: 0, paddingEnd: 8 },
});
