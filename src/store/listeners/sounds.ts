import { selectIsBreathing } from "../selectors/breathing";
import { accountClosing } from "../slices/accountSlice";
import { soundsChanged } from "../slices/soundsSlice";
import { connectionChanged } from "../slices/statusSlice";
import { clearSoundCache, readSoundCache } from "../thunks/sounds";
import type { Listen } from "../types";

export function listenForSounds(listen: Listen): void {
  listen({
    predicate: (_action, { sounds }, { sounds: before }) =>
      sounds.loop !== before.loop ||
      sounds.volume !== before.volume ||
      sounds.timer !== before.timer,
    effect: (_action, { extra }) => extra.current?.playback?.applySettings(),
  });

  // A silent player sends no reports, so its sleep timer is ended from here.
  listen({
    predicate: (_action, state, before) =>
      state.sounds.timer !== before.sounds.timer,
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState, extra },
    ) {
      cancelActiveListeners();
      const { timer } = getState().sounds;
      if (!timer) return;
      while (Date.now() < timer.endsAt) await delay(timer.endsAt - Date.now());
      extra.current?.playback?.applySettings();
      dispatch(soundsChanged({ timer: null }));
    },
  });

  // A paused sound still holds the audio for its lock-screen controls, and a tone would then stop another app's.
  listen({
    predicate: (_action, state) =>
      state.sounds.state === "paused" &&
      state.deviceSettings.tones &&
      selectIsBreathing(state),
    effect: (_action, { extra }) => extra.current?.playback?.close(),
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
      extra.current?.playback?.close();
      if (reason === "deleted") await dispatch(clearSoundCache());
    },
  });
}
