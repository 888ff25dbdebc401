import { useEffect, type ReactElement } from "react";

import Page from "@/src/components/common/Page";
import MutedText from "@/src/components/common/MutedText";
import NowPlaying from "@/src/components/sounds/NowPlaying";
import PlayerControls from "@/src/components/sounds/PlayerControls";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectCurrentSound } from "@/src/store/sounds/selectors";
import { readSoundCache } from "@/src/store/sounds/thunks";

export default function PlayerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const sound = useAppSelector(selectCurrentSound);
  useEffect(() => void dispatch(readSoundCache()), [dispatch]);

  return (
    <Page>
      {sound ? (
        <>
          <NowPlaying sound={sound} />
          <PlayerControls />
        </>
      ) : (
        <MutedText variant="bodyLarge">
          Nothing is playing. Choose a track in Sounds.
        </MutedText>
      )}
    </Page>
  );
}
