import type { Listen } from "../types";

export function listenForLock(_listen: Listen): void {}
