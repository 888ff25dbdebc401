import type { Listen } from "../types";

export function listenForAccount(_listen: Listen): void {}
