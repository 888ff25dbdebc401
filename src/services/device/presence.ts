import { AppState, type AppStateStatus } from "react-native";

/**
 * Whether the member can see the app. "obscured" is iOS showing something of its own over it, such as
 * Face ID, Control Centre, a call's banner or the app switcher: timers and haptics still run.
 */
export type Presence = "inView" | "obscured" | "away";

function presenceOf(state: AppStateStatus): Presence {
  if (state === "active") return "inView";
  return state === "background" ? "away" : "obscured";
}

export const currentPresence = (): Presence =>
  presenceOf(AppState.currentState);

export const isAway = (): boolean => currentPresence() === "away";

/** Reports each change. Returns the way to stop. */
export function watchPresence(
  onChange: (presence: Presence) => void,
): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    onChange(presenceOf(state)),
  );
  return () => subscription.remove();
}

/** Reports each time that the app comes into view. Returns the way to stop. */
export function onReturn(returned: () => void): () => void {
  return watchPresence((presence) => presence === "inView" && returned());
}
