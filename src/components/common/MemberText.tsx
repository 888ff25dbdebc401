import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, useTheme, type TextProps } from "react-native-paper";

import { directionOf } from "@/src/lib/direction";

interface Props extends Omit<TextProps<never>, "children"> {
  text: string;
  muted?: boolean;
  /** Draws `text` with marks in it. */
  children?: TextProps<never>["children"];
}

/** Words that a member wrote, running and aligned the way their script does. Paper's text always follows the app's language. */
export default function MemberText({
  text,
  muted,
  variant = "bodyMedium",
  style,
  children = text,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      style={[
        styles[directionOf(text)],
        muted && { color: colors.onSurfaceVariant },
        style,
      ]}
      {...props}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" },
});
