import { useMemo } from "react";
import { useColorScheme } from "react-native";
import type { MD3Theme } from "react-native-paper";

import { buildTheme } from "@/src/ui/styles/themes";

import { useAppSelector } from "./useStore";

export function useChosenTheme(): MD3Theme {
  const mode = useAppSelector((state) => state.deviceSettings.themeMode);
  const palette = useAppSelector((state) => state.deviceSettings.palette);
  const system = useColorScheme();
  const dark = (mode === "auto" ? system : mode) === "dark";
  return useMemo(() => buildTheme(palette, dark), [palette, dark]);
}
