import { mdiLockOutline, mdiPause, mdiPlay } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";

import { usePremium } from "@/src/hooks/usePremium";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { Sound } from "@/src/lib/schemas/catalogue";
import type { PlayState } from "@/src/services/sounds/playback";
import { notify } from "@/src/store/slices/statusSlice";
import {
  selectAvailability,
  selectIsPlaying,
  selectPlayState,
} from "@/src/store/sounds/selectors";
import { pauseSound, playSound } from "@/src/store/sounds/thunks";

interface SoundControl {
  state: PlayState;
  playing: boolean;
  gated: boolean;
  saved: boolean;
  /** Whether it can be played offline, in words, or null. */
  note: string | null;
  /** Resolves to false if it opened the paywall, or said why it can't play. */
  play(): Promise<boolean>;
  /** Its one button, which plays, pauses or opens the paywall. */
  toggle: { icon: string; label: string; onPress(): void };
}

const NOTES = {
  saved: "Saved offline",
  downloaded: "Downloaded",
  unavailable: "Available when online",
  streams: null,
};

const TOGGLES = {
  gated: { icon: mdiLockOutline, label: "Unlock" },
  playing: { icon: mdiPause, label: "Pause" },
  silent: { icon: mdiPlay, label: "Play" },
};

/** What a sound's controls show and do, wherever they are. */
export function useSound(sound: Sound): SoundControl {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const playState = useAppSelector((state) => selectPlayState(state, sound.id));
  const playing = useAppSelector((state) => selectIsPlaying(state, sound.id));
  const availability = useAppSelector((state) =>
    selectAvailability(state, sound.id),
  );
  const outOfReach = useAppSelector(
    ({ status }) => !status.online && availability === "unavailable",
  );
  // Expiry doesn't cut off what is playing.
  const gated = !usePremium() && sound.premium && !playing;

  async function play(): Promise<boolean> {
    if (outOfReach && !playing && !gated) {
      dispatch(notify(`Connect to play "${sound.title}" and save it.`));
      return false;
    }
    const outcome = gated ? "needsPremium" : await dispatch(playSound(sound));
    if (outcome === "needsPremium" && navigation.isFocused())
      navigation.navigate("Paywall", { soundId: sound.id });
    return outcome === "opened";
  }

  return {
    state: playState,
    playing,
    gated,
    saved: availability === "saved" || availability === "downloaded",
    note: NOTES[availability],
    play,
    toggle: {
      ...TOGGLES[gated ? "gated" : playing ? "playing" : "silent"],
      onPress: () => void (playing ? dispatch(pauseSound()) : play()),
    },
  };
}
