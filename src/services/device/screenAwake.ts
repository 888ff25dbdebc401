import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let holds = 0;

/** A screen that times out sends the app to the background, which ends work such as a recording. Returns the way to let go. */
export function holdScreenAwake(): () => void {
  const tag = `hold-${++holds}`;
  // A browser may refuse, and Android fails without an activity.
  const held = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () =>
    void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
