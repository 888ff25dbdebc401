import { isAnyOf } from "@reduxjs/toolkit";

import { toneCode } from "@/src/services/breathing/toneCode";

import { unreadableStateReplaced } from "../persisted";
import {
  breathingSettingsChanged,
  breathingSettingsLoaded,
  breathLengthChosen,
  easeInChosen,
  lessonGiven,
} from "../slices/breathingSettingsSlice";
import { storeBreathingSettings } from "./settings";
import type { Listen } from "../types";

export function listenForBreathingSettings(listen: Listen): void {
  listen({
    matcher: isAnyOf(
      breathingSettingsChanged,
      breathLengthChosen,
      easeInChosen,
      lessonGiven,
      unreadableStateReplaced,
    ),
    effect: (_action, { dispatch }) => dispatch(storeBreathingSettings()),
  });

  listen({
    matcher: isAnyOf(breathingSettingsLoaded, breathingSettingsChanged),
    effect(_action, { getState, extra }) {
      const settings = getState().breathingSettings;
      extra.current?.breathing?.setSettings(settings);
      // If this fails, a session tries again, and says so.
      if (settings.tones) toneCode.load().catch(() => undefined);
    },
  });
}
