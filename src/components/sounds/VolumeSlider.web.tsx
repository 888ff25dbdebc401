import { useEffect, useState, type ReactElement } from "react";
import { useTheme } from "react-native-paper";

import { layout, TARGET } from "@/src/ui/styles/layout";

import type { VolumeProps } from "./VolumeSlider";
import MutedText from "../common/MutedText";

/** Whether an audio element's volume can be set. iOS Safari takes a value, and puts the old one back a moment later. */
function useElementVolumeWorks(): boolean {
  const [works, setWorks] = useState(true);
  useEffect(() => {
    const element = Object.assign(new Audio(), { volume: 0.5 });
    const timer = setTimeout(() => setWorks(element.volume === 0.5), 20);
    return () => clearTimeout(timer);
  }, []);
  return works;
}

/** The browser's own slider, since the community one takes no keys. */
export default function VolumeSlider({
  label = "Volume",
  value,
  hasGain,
  onChange,
}: VolumeProps): ReactElement {
  const { colors, dark } = useTheme();
  const works = useElementVolumeWorks() || hasGain;
  // Muting works everywhere, so at 0 the slider is needed to undo it.
  if (!works && value > 0)
    return (
      <MutedText style={layout.fill}>
        Use the side buttons to set the volume.
      </MutedText>
    );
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
