import { useMemo, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import { buildTheme, useAppTheme } from "@/src/ui/styles/themes";

/** Hides the whole app. Over a dimmed session it is black, and what is on it takes the dark theme. */
export function Cover(props: ViewProps): ReactElement {
  const chosen = useAppTheme();
  const palette = useAppSelector((state) => state.deviceSettings.palette);
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const theme = useMemo(() => {
    if (!dimmed) return chosen;
    const dark = buildTheme(palette, true);
    return { ...dark, colors: { ...dark.colors, background: "#000000" } };
  }, [chosen, palette, dimmed]);

  return (
    <ThemeProvider theme={theme}>
      <View
        {...props}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: theme.colors.background },
        ]}
      />
    </ThemeProvider>
  );
}
