import type { AudioMode } from "expo-audio";

import { onNewDevice } from "../device";
import { androidSource, iosSource } from "./source";

export const IOS = process.env.EXPO_OS === "ios";

const fresh = () => ({
  /** Like the real one, it forgets every field that a call leaves out. */
  mode: {} as Partial<AudioMode>,
  modeCalls: 0,
  /** Android would put a call on the speaker. */
  speakerphone: false,
  /** What would have crashed or frozen a phone. */
  faults: new Set<string>(),
  /** Another app's audio has been stopped at some time. */
  hasSilencedOthers: false,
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

/** Whether a podcast that was playing at launch is heard now. */
export function podcastPlays() {
  const resumes = IOS
    ? iosSource.notifiesOthers
    : androidSource.takesTransientFocus;
  return !othersSilenced() && (resumes || !audioSession.hasSilencedOthers);
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  await Promise.resolve();
  audioSession.mode = mode;
  audioSession.modeCalls += 1;
  audioSession.speakerphone ||= !IOS && androidSource.routesAtEachMode;
  audioSession.hasSilencedOthers ||= othersSilenced();
}
