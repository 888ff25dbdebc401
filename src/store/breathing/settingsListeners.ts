import { isAnyOf } from "@reduxjs/toolkit";

import { toneCode } from "@/src/services/breathing/toneCode";

import { unreadableStateReplaced } from "../persisted";
import { storeBreathingSettings } from "./settings";
import {
  breathingSettingsChanged,
  breathingSettingsLoaded,
  breathLengthChosen,
  easeInChosen,
  lessonGiven,
} from "../slices/breathingSettingsSlice";
import type { Listen } from "../types";

/** Lets the screen that is opening appear first. */
const SETTLE_MS = 150;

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
    async effect(_action, { getState, extra, delay, signal }) {
      const settings = getState().breathingSettings;
      extra.current?.breathing?.setSettings(settings);
      if (!settings.tones) return;
      // If this fails, a session tries again, and says so.
      await toneCode.load().catch(() => undefined);
      await delay(SETTLE_MS);
      await toneCode.TonePlayer?.prepare(settings, signal);
    },
  });
}
