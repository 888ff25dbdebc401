import type { Listen } from "../types";
import { listenForAccount } from "./account";
import { listenForBreathing } from "./breathing";
import { listenForLock } from "./lock";
import { listenForProgress } from "./progress";
import { listenForSync } from "./sync";

export const LISTENERS: ((listen: Listen) => void)[] = [
  listenForSync,
  listenForProgress,
  listenForBreathing,
  listenForLock,
  listenForAccount,
];
