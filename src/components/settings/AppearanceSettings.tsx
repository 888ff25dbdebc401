import { mdiCheck, mdiPaletteOutline, mdiThemeLightDark } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import {
  deviceSettingsChanged,
  type DeviceSettings,
} from "@/src/store/slices/deviceSettingsSlice";
import { layout } from "@/src/ui/styles/layout";
import { PALETTE_NAMES, type PaletteName } from "@/src/ui/styles/seeds";
import { buildTheme } from "@/src/ui/styles/themes";

import Checkable from "../common/Checkable";
import Choice from "../common/Choice";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

const MODES: { value: DeviceSettings["themeMode"]; label: string }[] = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "auto", label: "Auto" },
];

interface SwatchProps {
  name: PaletteName;
  chosen: boolean;
  onChoose(): void;
}

function Swatch({ name, chosen, onChoose }: SwatchProps): ReactElement {
  const { colors } = buildTheme(name, useTheme().dark);
  return (
    <Checkable
      label={name}
      checked={chosen}
      onPress={onChoose}
      style={styles.swatch}
    >
      <View style={[layout.target, layout.centred, styles.swatchContent]}>
        <View
          style={[
            layout.centred,
            styles.dot,
            { backgroundColor: colors.shape, borderColor: colors.shapeEdge },
          ]}
        >
          {chosen && (
            <Icon source={mdiCheck} size={22} color={colors.onShape} />
          )}
        </View>
        <Text variant="labelLarge">{name}</Text>
      </View>
    </Checkable>
  );
}

export default function AppearanceSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useAppSelector((state) => state.deviceSettings.themeMode);
  const palette = useAppSelector((state) => state.deviceSettings.palette);
  return (
    <Section title="Appearance">
      <SettingRow
        icon={mdiThemeLightDark}
        title="Theme"
        state={mode === "auto" ? "Follows this device" : `Always ${mode}`}
      />
      <Choice
        label="Theme"
        options={MODES}
        value={mode}
        onChoose={(themeMode) => dispatch(deviceSettingsChanged({ themeMode }))}
      />
      <SettingRow icon={mdiPaletteOutline} title="Colour" state={palette} />
      <View role="radiogroup" aria-label="Colour" style={layout.row}>
        {PALETTE_NAMES.map((name) => (
          <Swatch
            key={name}
            name={name}
            chosen={name === palette}
            onChoose={() => dispatch(deviceSettingsChanged({ palette: name }))}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { flexGrow: 1, borderRadius: 12 },
  swatchContent: { gap: 4, padding: 8 },
  dot: { width: 40, height: 40, borderRadius: 20, borderWidth: 3 },
});
