import { mdiHeadphones } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSound } from "@/src/hooks/useSound";
import { useAppSelector } from "@/src/hooks/useStore";
import type { Sound } from "@/src/lib/schemas/catalogue";
import { layout } from "@/src/ui/styles/layout";

import ErrorText from "../common/ErrorText";
import IconButton from "../common/IconButton";
import SoundLine from "./SoundLine";

const STATES = {
  loading: "Loading…",
  playing: "Playing",
  paused: "Paused",
  stopped: "Last played",
};

/** The current sound in one row: it opens the player, and plays or pauses. */
export default function SoundBar({ sound }: { sound: Sound }): ReactElement {
  const navigation = useNavigation();
  const { playing, saved, note, toggle } = useSound(sound);
  const state = useAppSelector(({ sounds }) => sounds.state);
  const error = useAppSelector(({ sounds }) => sounds.error);
  const detail =
    (!playing && !saved && note) || (error ? "Not playing" : STATES[state]);

  return (
    <View>
      <View style={styles.bar}>
        <View style={layout.fill}>
          <SoundLine
            icon={mdiHeadphones}
            title={sound.title}
            detail={detail}
            label={`Open the player: ${sound.title}, ${detail}`}
            active={playing}
            onPress={() => navigation.navigate("Player")}
          />
        </View>
        <IconButton {...toggle} label={`${toggle.label} ${sound.title}`} />
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 8 },
});
