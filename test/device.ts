import { AppState } from "react-native";

const resets = new Set<() => void>();

/** A double registers here what makes it as new for the next test. */
export function onNewDevice(reset) {
  resets.add(reset);
}

const appStateListeners = new Set<(state) => void>();

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

export function resetDevice() {
  appStateListeners.clear();
  AppState.currentState = "active";
  AppState.addEventListener = (event, listener) => {
    if (event === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  for (const reset of resets) reset();
}
