import { listenForAccount } from "./account/listeners";
import { listenForBreathing } from "./breathing/listeners";
import { listenForBreathingSettings } from "./breathing/settingsListeners";
import { listenForHealth } from "./health/listeners";
import { listenForJournal } from "./journal/listeners";
import { listenForLock } from "./lock/listeners";
import { listenForPremium } from "./premium/listeners";
import { listenForProgress } from "./progress/listeners";
import { listenForSync } from "./records/listeners";
import { listenForReminder } from "./reminder/listeners";
import { listenForSounds } from "./sounds/listeners";
import type { Listen } from "./types";

export const LISTENERS: ((listen: Listen) => void)[] = [
  listenForSync,
  listenForProgress,
  listenForBreathing,
  listenForBreathingSettings,
  listenForLock,
  listenForJournal,
  listenForAccount,
  listenForPremium,
  listenForSounds,
  listenForHealth,
  listenForReminder,
];
