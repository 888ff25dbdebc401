import type { Listen } from "../types";
import { listenForProgress } from "./progress";
import { listenForSync } from "./sync";

export const LISTENERS: ((listen: Listen) => void)[] = [
  listenForSync,
  listenForProgress,
];
