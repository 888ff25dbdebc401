import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { spaceActivates } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";

import ToggleTrack from "./ToggleTrack";

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch on its own, with a 48 px target. */
export default function Toggle({
  label,
  value,
  onChange,
}: Props): ReactElement {
  const flip = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={flip}
      {...spaceActivates(flip)}
      style={({ pressed }) => [
        layout.target,
        layout.centred,
        pressed && styles.pressed,
      ]}
    >
      <ToggleTrack on={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
