import { Platform } from "react-native";

import { onNewDevice } from "../device";

/** On Android the app overrides only its own window. On iOS it changes the device, and restoring does nothing. */
export const display = { system: 0.7, window: null as number | null };

onNewDevice(() => Object.assign(display, { system: 0.7, window: null }));

export const getBrightnessAsync = async () => display.window ?? display.system;

export async function setBrightnessAsync(value) {
  display[Platform.OS === "android" ? "window" : "system"] = value;
}

export async function restoreSystemBrightnessAsync() {
  display.window = null;
}
