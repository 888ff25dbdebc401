import {
  basicSettingsSchema,
  furtherSettingsSchema,
} from "@/src/lib/breathing/settings";

import { SETTINGS_NOT_SAVED, settingsUnreadable } from "../persisted";
import { breathingSettingsLoaded } from "../slices/breathingSettingsSlice";
import { deviceSettingsChanged } from "../slices/deviceSettingsSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";

const BASIC_KEY = "breathing";
const FURTHER_KEY = "breathing-further";

/** Home waits for this, so that Reset is never another ritual than the member's. */
export function loadBreathingSettings(
  deviceSettingsRead: Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    const { documents } = account.storage;
    const unreadable = (): void => void dispatch(settingsUnreadable());
    const [basic, further] = await Promise.all([
      documents.read(BASIC_KEY, basicSettingsSchema).catch(unreadable),
      documents.read(FURTHER_KEY, furtherSettingsSchema).catch(unreadable),
      deviceSettingsRead,
    ]);
    const { unclaimedBreathing } = getState().deviceSettings;
    dispatch(
      breathingSettingsLoaded({ ...(basic ?? unclaimedBreathing), ...further }),
    );
    if (unclaimedBreathing) void dispatch(storeBreathingSettings());
  };
}

/** Stored ones that can't be read are left as they are, until the member chooses to replace them. */
export function storeBreathingSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    const { breathingSettings, deviceSettings, status } = getState();
    const { documents } = account.storage;
    if (status.unreadableSettings) return;
    try {
      await Promise.all([
        documents.write(
          BASIC_KEY,
          basicSettingsSchema.parse(breathingSettings),
        ),
        documents.write(
          FURTHER_KEY,
          furtherSettingsSchema.parse(breathingSettings),
        ),
      ]);
    } catch {
      return void dispatch(notify(SETTINGS_NOT_SAVED));
    }
    if (deviceSettings.unclaimedBreathing)
      dispatch(deviceSettingsChanged({ unclaimedBreathing: null }));
  };
}
