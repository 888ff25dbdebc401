import type { ReactElement } from "react";
import { Text, useTheme } from "react-native-paper";

/** Shows and announces a message, or nothing when there is none. */
export default function ErrorText({
  children,
}: {
  children?: string | null;
}): ReactElement | null {
  const { colors } = useTheme();
  if (!children) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="bodyMedium"
      style={{ color: colors.error }}
    >
      {children}
    </Text>
  );
}
