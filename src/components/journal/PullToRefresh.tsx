import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "react-native-paper";

/** A list's `refreshControl`, in the theme's colours. */
export default function PullToRefresh(
  props: RefreshControlProps,
): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.elevation.level3}
      {...props}
    />
  );
}
