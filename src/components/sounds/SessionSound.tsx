import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { usePremium } from "@/src/hooks/usePremium";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { Sound } from "@/src/lib/schemas/catalogue";
import { refreshSounds } from "@/src/store/catalogue/thunks";
import { selectHasOpenSound } from "@/src/store/sounds/selectors";
import { playSound } from "@/src/store/sounds/thunks";
import { layout, TARGET } from "@/src/ui/styles/layout";

import { WAIT_LABELS } from "./labels";
import SleepTimerChoice from "./SleepTimerChoice";
import SoundVolume from "./SoundVolume";
import { useSound } from "./useSound";
import Choice from "../common/Choice";
import ErrorText from "../common/ErrorText";
import IconButton from "../common/IconButton";
import MutedText from "../common/MutedText";

function OpenSound({ sound }: { sound: Sound }): ReactElement {
  const { state, gated, toggle } = useSound(sound);
  if (gated) return <MutedText>{sound.title} needs Premium.</MutedText>;
  return (
    <>
      <Text variant="titleMedium" style={layout.fill}>
        {WAIT_LABELS[state] ?? sound.title}
      </Text>
      <IconButton {...toggle} label={`${toggle.label} ${sound.title}`} />
    </>
  );
}

/** A breathing session's sound: the choice of a track, its pause, volume and timer. It leads to no other screen. */
export default function SessionSound(): ReactElement {
  const dispatch = useAppDispatch();
  const premium = usePremium();
  const sounds = useAppSelector((state) => state.catalogue.sounds);
  const { requestedId, reachable, error } = useAppSelector(
    (state) => state.sounds,
  );
  const open = useAppSelector((state) =>
    selectHasOpenSound(state) ? state.sounds.track : null,
  );
  const [failed, setFailed] = useState<Sound | null>(null);
  const isEmpty = sounds.length === 0;
  useEffect(() => {
    if (isEmpty) void dispatch(refreshSounds({ whilePacing: true }));
  }, [dispatch, isEmpty]);

  async function choose(id: string): Promise<void> {
    const sound = sounds.find((each) => each.id === id)!;
    setFailed(null);
    const outcome = await dispatch(playSound(sound));
    if (outcome === "failed" || outcome === "needsPremium") setFailed(sound);
  }

  const whenEmpty = reachable
    ? "Looking for sounds…"
    : "The sounds couldn't be loaded. Check your connection.";
  return (
    <View style={styles.controls}>
      <Choice
        label="Sound"
        look="chips"
        options={sounds
          .filter((sound) => premium || !sound.premium)
          .map(({ id, title }) => ({ value: id, label: title }))}
        value={requestedId ?? open?.id ?? null}
        onChoose={(id) => void choose(id)}
      />
      <ErrorText>
        {failed ? `${failed.title} can't be played just now.` : error}
      </ErrorText>
      <View style={[layout.row, styles.open]}>
        {open ? (
          <OpenSound sound={open} />
        ) : (
          <MutedText>
            {isEmpty ? whenEmpty : "Choose one to play as you breathe."}
          </MutedText>
        )}
      </View>
      <SoundVolume />
      <SleepTimerChoice />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  // As high with no sound as with one, so that the choices stay under the finger.
  open: { minHeight: TARGET, alignContent: "center" },
});
