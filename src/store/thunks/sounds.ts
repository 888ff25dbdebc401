import { messageOf } from "@/src/lib/errors";
import type { Sound } from "@/src/lib/schemas/catalogue";

import { soundsChanged } from "../slices/soundsSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";

/** The one way to the player's code, so that on web it is one file, fetched after Home. */
export function loadPlayer(): Promise<typeof import("./listening")> {
  return import("./listening").catch(() => {
    throw new Error("The player couldn't be loaded. Check your connection.");
  });
}

export function playSound(sound: Sound): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    try {
      const { play } = await loadPlayer();
      if (!account.closed.aborted) await dispatch(play(sound));
    } catch (error) {
      dispatch(notify(messageOf(error)));
    }
  };
}

export function pauseSound(): AppThunk {
  return (_dispatch, _getState, { current }) => current?.playback?.pause();
}

/** Pauses the playing sound along with a breathing session. */
export function suspendSound(): AppThunk {
  return (_dispatch, _getState, { current }) => current?.playback?.suspend();
}

/** Resumes only what `suspendSound` paused. */
export function resumeSuspendedSound(): AppThunk {
  return (_dispatch, _getState, { current }) =>
    current?.playback?.resumeSuspended();
}

export function setSleepTimer(minutes: number | null): AppThunk {
  return (dispatch) => {
    const timer =
      minutes === null
        ? null
        : { minutes, endsAt: Date.now() + minutes * 60_000 };
    dispatch(soundsChanged({ timer }));
  };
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
