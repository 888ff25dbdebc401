import { breathingSettingsSchema } from "@/src/lib/breathing/settings";

import { SETTINGS_NOT_SAVED, settingsUnreadable } from "../persisted";
import { breathingSettingsLoaded } from "../slices/breathingSettingsSlice";
import { deviceSettingsChanged } from "../slices/deviceSettingsSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";

const KEY = "breathing";

/** Home waits for this, so that Reset is never another ritual than the member's. */
export function loadBreathingSettings(
  deviceSettingsRead: Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    const [stored] = await Promise.all([
      account.storage.documents
        .read(KEY, breathingSettingsSchema)
        .catch(() => void dispatch(settingsUnreadable())),
      deviceSettingsRead,
    ]);
    const { unclaimedBreathing } = getState().deviceSettings;
    const settings = stored ?? unclaimedBreathing;
    if (settings) dispatch(breathingSettingsLoaded(settings));
    if (unclaimedBreathing) void dispatch(storeBreathingSettings());
  };
}

/** Stored ones that can't be read are left as they are, until the member chooses to replace them. */
export function storeBreathingSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    const { breathingSettings, deviceSettings, status } = getState();
    if (status.unreadableSettings) return;
    try {
      await account.storage.documents.write(KEY, breathingSettings);
    } catch {
      return void dispatch(notify(SETTINGS_NOT_SAVED));
    }
    if (deviceSettings.unclaimedBreathing)
      dispatch(deviceSettingsChanged({ unclaimedBreathing: null }));
  };
}
