import { messageOf } from "@/src/lib/errors";
import type { Sound } from "@/src/lib/schemas/catalogue";

import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import type { PlayOutcome } from "./player";

/** The one way to the player's code, so that on web it is one file, fetched after Home. */
export function loadPlayer(): Promise<typeof import("./player")> {
  return import("./player").catch(() => {
    throw new Error("The player couldn't be loaded. Check your connection.");
  });
}

export function playSound(sound: Sound): AppThunk<Promise<PlayOutcome>> {
  return async (dispatch, _getState, { account }) => {
    try {
      const { play } = await loadPlayer();
      if (!account.closed.aborted) return await dispatch(play(sound));
    } catch (error) {
      dispatch(notify(messageOf(error)));
    }
    return "failed";
  };
}

export function pauseSound(): AppThunk {
  return (_dispatch, _getState, { current }) => current?.playback?.pause();
}

/** Ends whatever plays or is paused. Resolves once its session is stored. */
export function stopSound(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { current }) =>
    current?.playback?.close();
}

export function setSleepTimer(minutes: number | null): AppThunk {
  return (dispatch) =>
    void loadPlayer().then(
      ({ openPlayback }) => dispatch(openPlayback()).sleepTimer.set(minutes),
      (error) => dispatch(notify(messageOf(error))),
    );
}

/** Finds out which sounds are really on the device. Without the player's code, that stays unknown. */
export function readSoundCache(): AppThunk<Promise<void>> {
  return (dispatch) =>
    loadPlayer().then(
      ({ readCache }) => dispatch(readCache()),
      () => undefined,
    );
}

/** Removes every cached sound but one that is playing. */
export function clearSoundCache(): AppThunk<Promise<void>> {
  return async (dispatch) => dispatch((await loadPlayer()).clearCache());
}
