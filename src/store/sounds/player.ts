import { randomUUID } from "expo-crypto";

import { messageOf } from "@/src/lib/errors";
import { unlocksPremium } from "@/src/lib/premium/entitlement";
import type { Sound } from "@/src/lib/schemas/catalogue";
import { hasCode } from "@/src/services/api/client";
import { whenNotPacing } from "@/src/services/backgroundWork";
import { whenAppCached } from "@/src/services/device/offlineApp";
import { soundCache } from "@/src/services/sounds/cache";
import { Playback, type PlaybackOwner } from "@/src/services/sounds/playback";

import { selectIsPlaying } from "./selectors";
import { selectIsBreathing } from "../breathing/selectors";
import { changeDocument } from "../documents";
import { expirePremium } from "../premium/thunks";
import { checkpointSession, finishSession } from "../records/checkpoints";
import { lastSoundSlice } from "../slices/lastSoundSlice";
import {
  appCached,
  cacheRead,
  playbackFailed,
  playStateChanged,
  serverMissed,
  serverReached,
  sleepTimerChanged,
  trackOpened,
  trackRequested,
} from "../slices/soundsSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk, StoreAccess } from "../types";

// Reach these through ./thunks, which leaves the player and the cache out of the first web bundle.

export type PlayOutcome = "opened" | "overtaken" | "needsPremium" | "failed";

export function readCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().sounds.opensOffline)
      void whenAppCached().then(() => dispatch(appCached()));
    await whenNotPacing();
    // If it can't be read just now, the labels stay as they are.
    const sounds = await soundCache.list().catch(() => null);
    if (sounds) dispatch(cacheRead(sounds));
  };
}

export function clearCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { current }) => {
    const id = getState().sounds.track?.id;
    const playingId = id && selectIsPlaying(getState(), id) ? id : null;
    if (playingId === null) void current?.playback?.close();
    dispatch(cacheRead(await soundCache.clear(playingId)));
  };
}

/** Says what went wrong, and corrects the labels and gates that it has shown to be untrue. */
function reportFailure(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(notify(messageOf(error)));
    void dispatch(readCache());
    if (hasCode(error, "unreachable")) dispatch(serverMissed());
    if (hasCode(error, "premium_required"))
      await dispatch(expirePremium()).catch(() => undefined);
  };
}

function playbackOwner({ dispatch, getState }: StoreAccess): PlaybackOwner {
  const show = (error: unknown): unknown => dispatch(notify(messageOf(error)));
  return {
    newId: randomUUID,
    counts: () => !selectIsBreathing(getState()),
    checkpoint: (session) => dispatch(checkpointSession(session)),
    save: (session) => dispatch(finishSession(session)).catch(show),
    settings: () => getState().sounds,
    isGated: ({ premium }) =>
      premium && !unlocksPremium(getState().entitlement.value, new Date()),
    requested: (id) => dispatch(trackRequested(id)),
    opened(sound, streamed) {
      dispatch(trackOpened(sound));
      if (streamed) dispatch(serverReached());
    },
    changed(state) {
      dispatch(playStateChanged(state));
      const id = getState().sounds.track?.id;
      if (state === "playing" && id)
        dispatch(changeDocument(lastSoundSlice, () => id)).catch(show);
      if (state === "reconnecting")
        dispatch(notify("The sound isn't coming through. Trying again."));
    },
    failed(error) {
      dispatch(playbackFailed(messageOf(error)));
      void dispatch(reportFailure(error));
    },
    cacheChanged: () => void dispatch(readCache()),
    timerChanged: (timer) => dispatch(sleepTimerChanged(timer)),
  };
}

export function openPlayback(): AppThunk<Playback> {
  return (_dispatch, _getState, { account }) =>
    (account.playback ??= new Playback(
      account.api,
      playbackOwner(account),
      account.closed,
    ));
}

export function play(sound: Sound): AppThunk<Promise<PlayOutcome>> {
  return async (dispatch) => {
    try {
      const opened = await dispatch(openPlayback()).play(sound);
      return opened ? "opened" : "overtaken";
    } catch (error) {
      await dispatch(reportFailure(error));
      return hasCode(error, "premium_required") ? "needsPremium" : "failed";
    }
  };
}
