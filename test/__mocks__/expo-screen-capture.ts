import { onNewDevice } from "../device";

export const appSwitcher = { hidden: false };

onNewDevice(() => (appSwitcher.hidden = false));

const setHidden = (hidden) => async () => void (appSwitcher.hidden = hidden);

const onIos = (call) => () =>
  process.env.EXPO_OS === "ios"
    ? call()
    : Promise.reject(new Error("This is not available on android."));

export const enableAppSwitcherProtectionAsync = onIos(setHidden(true));
export const disableAppSwitcherProtectionAsync = onIos(setHidden(false));
export const preventScreenCaptureAsync = setHidden(true);
export const allowScreenCaptureAsync = setHidden(false);
