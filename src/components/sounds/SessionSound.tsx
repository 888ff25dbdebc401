import { mdiPause, mdiPlay } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import {
  selectHasOpenSound,
  selectIsPlaying,
} from "@/src/store/sounds/selectors";
import { pauseSound, playSound } from "@/src/store/sounds/thunks";
import { layout } from "@/src/ui/styles/layout";

import IconButton from "../common/IconButton";
import SleepTimerChoice from "./SleepTimerChoice";
import SoundVolume from "./SoundVolume";

/** The open sound's pause, volume and timer. It leads to no other screen, so a breathing session can show it. */
export default function SessionSound(): ReactElement | null {
  const dispatch = useAppDispatch();
  const sound = useAppSelector((state) =>
    selectHasOpenSound(state) ? state.sounds.track : null,
  );
  const playing = useAppSelector((state) => selectIsPlaying(state, sound?.id));
  if (!sound) return null;

  return (
    <View style={styles.controls}>
      <View style={layout.row}>
        <Text variant="titleMedium" style={layout.fill}>
          {sound.title}
        </Text>
        <IconButton
          icon={playing ? mdiPause : mdiPlay}
          label={`${playing ? "Pause" : "Play"} ${sound.title}`}
          onPress={() =>
            void dispatch(playing ? pauseSound() : playSound(sound))
          }
        />
      </View>
      <SoundVolume />
      <SleepTimerChoice />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: 8 } });
