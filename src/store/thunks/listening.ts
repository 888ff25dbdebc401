import { randomUUID } from "expo-crypto";

import { messageOf } from "@/src/lib/errors";
import type { CachedSound } from "@/src/lib/sounds/eviction";
import type { Sound } from "@/src/lib/schemas/catalogue";
import { hasCode } from "@/src/services/api/client";
import { whenNotPacing } from "@/src/services/backgroundWork";
import { soundCache } from "@/src/services/sounds/cache";
import { Playback } from "@/src/services/sounds/playback";

import { selectIsBreathing } from "../selectors/breathing";
import { selectAvailability, selectIsPlaying } from "../selectors/sounds";
import { soundsChanged } from "../slices/soundsSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { checkpointSession, finishSession } from "./checkpoints";
import { changeAccountValue } from "./accountValues";

// Reach these through ./sounds, which keeps the player and the cache out of the first web bundle.

function showCache(sounds: CachedSound[]): ReturnType<typeof soundsChanged> {
  const sizes = sounds.map(({ soundId, sizeBytes }) => [soundId, sizeBytes]);
  return soundsChanged({ saved: Object.fromEntries(sizes) });
}

export function readCache(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await whenNotPacing();
    dispatch(showCache(await soundCache.list().catch(() => [])));
  };
}

export function clearCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { current }) => {
    const id = getState().sounds.track?.id;
    const playingId = id && selectIsPlaying(getState(), id) ? id : null;
    if (playingId === null) current?.playback?.close();
    dispatch(showCache(await soundCache.clear(playingId)));
  };
}

function createPlayback(): AppThunk<Playback> {
  return (dispatch, getState, { account }) => {
    const show = (error: unknown): unknown =>
      dispatch(notify(messageOf(error)));
    return new Playback(
      account.api,
      {
        newId: randomUUID,
        counts: () => !selectIsBreathing(getState()),
        checkpoint: (session) => dispatch(checkpointSession(session)),
        save: (session) => void dispatch(finishSession(session)).catch(show),
        settings: () => getState().sounds,
        changed(state) {
          dispatch(
            soundsChanged({
              state,
              ...(state === "stopped" && { timer: null }),
            }),
          );
          const id = getState().sounds.track?.id;
          if (state === "playing" && id)
            dispatch(changeAccountValue("lastSoundId", () => id)).catch(show);
        },
        failed: (error) =>
          dispatch(
            soundsChanged({
              error: messageOf(error),
              ...(hasCode(error, "unreachable") && { reachable: false }),
            }),
          ),
        cacheChanged: () => void dispatch(readCache()),
        timerEnded: () => dispatch(soundsChanged({ timer: null })),
      },
      account.closed,
    );
  };
}

/** Waits for a cached track to open, which is quick unless it must queue behind the drawing of the next screen. */
export function play(track: Sound): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    account.playback ??= dispatch(createPlayback());
    dispatch(soundsChanged({ track, error: null }));
    const opening = account.playback.play(track);
    if (selectAvailability(getState(), track.id) === "saved") await opening;
  };
}
