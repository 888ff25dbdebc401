import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let requests = 0;

/** A screen that times out sends the app to the background, which ends work such as a recording. Returns the way to let go. */
export function keepScreenAwake(): () => void {
  const tag = `awake-${++requests}`;
  // A browser may refuse, and Android fails without an activity.
  const granted = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () =>
    void granted.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
