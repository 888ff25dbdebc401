import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, type ReactElement } from "react";
import { useTheme } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import { colourWindow } from "@/src/ui/launch";

/** Matches the system's bars, and the window behind the app, to the theme or to a dimmed session. */
export default function WindowColour(): ReactElement {
  const { dark, colors } = useTheme();
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const background = dimmed ? "#000000" : colors.background;
  useLayoutEffect(() => colourWindow(background, dark), [background, dark]);
  return <StatusBar style={dark ? "light" : "dark"} />;
}
