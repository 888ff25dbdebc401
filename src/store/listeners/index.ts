import type { Listen } from "../types";
import { listenForAccount } from "./account";
import { listenForBreathing } from "./breathing";
import { listenForBreathingSettings } from "./breathingSettings";
import { listenForHealth } from "./health";
import { listenForAccountValues } from "./accountValues";
import { listenForLock } from "./lock";
import { listenForProgress } from "./progress";
import { listenForReminder } from "./reminder";
import { listenForSounds } from "./sounds";
import { listenForSync } from "./sync";

export const LISTENERS: ((listen: Listen) => void)[] = [
  listenForSync,
  listenForProgress,
  listenForBreathing,
  listenForBreathingSettings,
  listenForLock,
  listenForAccount,
  listenForAccountValues,
  listenForSounds,
  listenForHealth,
  listenForReminder,
];
