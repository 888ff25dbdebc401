import { unlocksPremium } from "@/src/lib/entitlement";

import { useNow } from "./useNow";

export function usePremium(): boolean {
  return unlocksPremium(null, useNow());
}
