import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";

import { TARGET } from "@/src/ui/styles/layout";

export interface VolumeProps {
  label?: string;
  /** From 0 to 1. */
  value: number;
  /** Whether a browser plays this through a Web Audio gain. iOS Safari ignores any other volume. */
  hasGain?: boolean;
  onChange(value: number): void;
}

export default function VolumeSlider({
  label = "Volume",
  value,
  onChange,
}: VolumeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      step={0.05}
      value={value}
      onValueChange={(level) => onChange(Math.round(level * 100) / 100)}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={{ flex: 1, height: TARGET }}
    />
  );
}
