import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";

import { TARGET } from "@/src/ui/styles/layout";

import type { VolumeProps } from "./VolumeSlider";

/** The browser's own slider, since the community one takes no keys. */
export default function VolumeSlider({
  label = "Volume",
  value,
  onChange,
}: VolumeProps): ReactElement {
  const { colors, dark } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      step={5}
      value={Math.round(value * 100)}
      onChange={({ target }) => onChange(target.valueAsNumber / 100)}
      style={{
        flex: 1,
        minWidth: 0,
        height: TARGET,
        margin: 0,
        accentColor: colors.primary,
        colorScheme: dark ? "dark" : "light",
      }}
    />
  );
}
