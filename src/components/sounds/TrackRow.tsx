import {
  mdiCloudOffOutline,
  mdiLockOutline,
  mdiPlay,
  mdiVolumeHigh,
} from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Sound } from "@/src/lib/schemas/catalogue";
import { clockTime } from "@/src/lib/words";

import { lengthLabel, WAIT_LABELS } from "./labels";
import SoundLine from "./SoundLine";
import { useSound } from "./useSound";

export default function TrackRow({ sound }: { sound: Sound }): ReactElement {
  const navigation = useNavigation();
  const { state, playing, gated, saved, note, play } = useSound(sound);
  const facts = [sound.premium && "Premium", WAIT_LABELS[state] ?? note].filter(
    Boolean,
  );
  const idle = gated
    ? mdiLockOutline
    : note && !saved
      ? mdiCloudOffOutline
      : mdiPlay;

  async function open(): Promise<void> {
    if ((await play()) && navigation.isFocused()) navigation.navigate("Player");
  }

  return (
    <SoundLine
      icon={playing ? mdiVolumeHigh : idle}
      title={sound.title}
      detail={[clockTime(sound.durationS), ...facts].join(" · ")}
      label={[
        sound.title,
        lengthLabel(sound),
        ...facts,
        gated && "locked",
        playing && "playing",
      ]
        .filter(Boolean)
        .join(", ")}
      active={playing}
      onPress={() => void open()}
    />
  );
}
