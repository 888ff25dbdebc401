import { isAnyOf } from "@reduxjs/toolkit";

import { isAway } from "@/src/services/device/presence";

import { clearSoundCache, readSoundCache } from "./thunks";
import { selectIsBreathing } from "../breathing/selectors";
import { refreshSounds } from "../catalogue/thunks";
import { accountClosing } from "../slices/accountSlice";
import { loopChosen, volumeChosen } from "../slices/soundsSlice";
import { appReturned, connectionChanged } from "../slices/statusSlice";
import type { Listen, RootState } from "../types";

const ASK_AGAIN_MS = 10_000;

/** Tracks are labelled "Available when online" although the device is online. */
const awaitsServer = ({ sounds, status }: RootState): boolean =>
  status.online && !sounds.reachable && sounds.saved !== null;

/** A call, a headset or the lock screen has paused the breathing session. */
const isPausedOutside = ({ breathing: { pacing } }: RootState): boolean =>
  pacing?.status === "paused" && pacing.cause === "outside";

export function listenForSounds(listen: Listen): void {
  // The lock screen shows only the session, so its pause is for the sound as well. Only resuming
  // from that very pause brings the sound back.
  listen({
    predicate: (_action, state, before) =>
      isPausedOutside(state) && !isPausedOutside(before),
    async effect(_action, { condition, getState, extra }) {
      const resumeSound = extra.current?.playback?.suspend();
      await condition(
        (_next, { breathing }) => breathing.pacing?.status !== "paused",
      );
      if (selectIsBreathing(getState())) resumeSound?.();
    },
  });

  listen({
    matcher: isAnyOf(loopChosen, volumeChosen),
    effect: (_action, { extra }) => extra.current?.playback?.applySettings(),
  });

  listen({
    actionCreator: appReturned,
    effect: (_action, { extra }) => extra.current?.playback?.sleepTimer.check(),
  });

  listen({
    predicate: (_action, state, before) =>
      awaitsServer(state) !== awaitsServer(before),
    async effect(_action, { cancelActiveListeners, delay, getState, extra }) {
      cancelActiveListeners();
      while (awaitsServer(getState())) {
        await delay(ASK_AGAIN_MS);
        if (!isAway()) await extra.current?.dispatch(refreshSounds());
      }
    },
  });

  listen({
    actionCreator: connectionChanged,
    async effect({ payload: online }, { dispatch, extra }) {
      if (online) extra.current?.playback?.saveOffline();
      else await dispatch(readSoundCache());
    },
  });

  listen({
    actionCreator: accountClosing,
    async effect({ payload: { reason } }, { dispatch, extra }) {
      void extra.current?.playback?.close();
      if (reason === "deleted") await dispatch(clearSoundCache());
    },
  });
}
