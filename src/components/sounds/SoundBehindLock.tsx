import { mdiPause } from "@mdi/js";
import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectIsPlaying } from "@/src/store/sounds/selectors";
import { pauseSound } from "@/src/store/sounds/thunks";

import Button from "../common/Button";

/** For the app lock's screen: a playing sound can be paused without the PIN. */
export default function SoundBehindLock(): ReactElement | null {
  const dispatch = useAppDispatch();
  const playing = useAppSelector((state) =>
    selectIsPlaying(state, state.sounds.track?.id),
  );
  if (!playing) return null;
  return (
    <Button icon={mdiPause} onPress={() => dispatch(pauseSound())}>
      Pause sound
    </Button>
  );
}
