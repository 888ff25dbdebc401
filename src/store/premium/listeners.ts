import { onChanceToRefresh } from "../refresh";
import type { Listen } from "../types";
import { refreshEntitlement } from "./thunks";

export function listenForPremium(listen: Listen): void {
  onChanceToRefresh(listen, "entitlement", refreshEntitlement);
}
