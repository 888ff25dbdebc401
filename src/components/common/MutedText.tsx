import type { ReactElement } from "react";
import { Text, useTheme, type TextProps } from "react-native-paper";

/** Text in the quieter colour: an intro, a hint or a detail. */
export default function MutedText({
  variant = "bodyMedium",
  style,
  ...props
}: TextProps<never>): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}
