import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { spaceActivates } from "@/src/ui/keyboard";

interface Props {
  role?: "radio" | "checkbox";
  label: string;
  checked: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a group, in any look, that a keyboard can work and a screen reader can tell is chosen. */
export default function Checkable({
  role = "radio",
  label,
  checked,
  onPress,
  ...look
}: Props): ReactElement {
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={checked}
      borderless
      onPress={() => onPress()}
      {...spaceActivates(onPress)}
      {...look}
    />
  );
}
