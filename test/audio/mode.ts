import type { AudioMode } from "expo-audio";

import { onNewDevice } from "../device";

export const IOS = process.env.EXPO_OS === "ios";

const fresh = () => ({
  /** Like the real one, it forgets every field that a call leaves out. */
  mode: {} as Partial<AudioMode>,
  /** On Android each turns the speakerphone on. */
  modeCalls: 0,
  /** iOS's audio session. */
  active: false,
  /** Makes `play` throw on iOS. */
  refusesToActivate: false,
  /** Android's audio focus. */
  focus: false,
  /** When false, Android ignores `play`. */
  enabled: true,
});

export const audioSession = fresh();

onNewDevice(() => Object.assign(audioSession, fresh()));

export const mixes = () =>
  audioSession.mode.interruptionMode === "mixWithOthers";

/** Whether another app's music is being kept quiet. */
export const othersSilenced = () =>
  IOS ? audioSession.active && !mixes() : audioSession.focus;

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  await Promise.resolve();
  audioSession.mode = mode;
  audioSession.modeCalls += 1;
}
