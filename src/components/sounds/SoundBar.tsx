import { mdiHeadphones } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/src/hooks/useStore";
import { timeInWords } from "@/src/lib/dateWords";
import type { Sound } from "@/src/lib/schemas/catalogue";
import { layout } from "@/src/ui/styles/layout";

import { MUTED, WAIT_LABELS } from "./labels";
import SoundLine from "./SoundLine";
import { useSound } from "./useSound";
import IconButton from "../common/IconButton";

const STATES = {
  ...WAIT_LABELS,
  playing: "Playing",
  paused: "Paused",
  stopped: "Last played",
};

/** The current sound in one row: it opens the player, and plays or pauses. */
export default function SoundBar({ sound }: { sound: Sound }): ReactElement {
  const navigation = useNavigation();
  const { state, playing, saved, note, toggle } = useSound(sound);
  const failed = useAppSelector(({ sounds }) => sounds.error !== null);
  const timer = useAppSelector(({ sounds }) => sounds.timer);
  const muted = useAppSelector(({ sounds }) => sounds.volume === 0);
  const obstacle = (!saved && note) || (failed && "Not playing");
  const facts = [
    (!playing && obstacle) || STATES[state],
    muted && MUTED,
    timer && `Timer ends ${timeInWords(timer.endsAt)}`,
  ].filter(Boolean);

  return (
    <View style={styles.bar}>
      <View style={layout.fill}>
        <SoundLine
          icon={mdiHeadphones}
          title={sound.title}
          detail={facts.join(" · ")}
          label={`Open the player: ${[sound.title, ...facts].join(", ")}`}
          active={playing}
          onPress={() => navigation.navigate("Player")}
        />
      </View>
      <IconButton {...toggle} label={`${toggle.label} ${sound.title}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 8 },
});
