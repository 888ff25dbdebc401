import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import MutedText from "@/src/components/common/MutedText";
import Page from "@/src/components/common/Page";
import NowPlaying from "@/src/components/sounds/NowPlaying";
import PlayerControls from "@/src/components/sounds/PlayerControls";
import { useShortWindow } from "@/src/hooks/useShortWindow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectCurrentSound } from "@/src/store/sounds/selectors";
import { readSoundCache } from "@/src/store/sounds/thunks";
import { layout } from "@/src/ui/styles/layout";

export default function PlayerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const sound = useAppSelector(selectCurrentSound);
  const short = useShortWindow();
  useEffect(() => void dispatch(readSoundCache()), [dispatch]);

  return (
    <Page>
      {sound ? (
        <View style={[styles.parts, short && styles.beside]}>
          <View style={short ? styles.narrow : styles.calm}>
            <NowPlaying sound={sound} />
          </View>
          <View style={short && layout.fill}>
            <PlayerControls />
          </View>
        </View>
      ) : (
        <MutedText variant="bodyLarge">
          Nothing is playing. Choose a track in Sounds.
        </MutedText>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  parts: { flexGrow: 1, gap: 20 },
  beside: { flexDirection: "row", alignItems: "center" },
  calm: { flexGrow: 1 },
  narrow: { width: "38%" },
});
