import { graceEnd, unlocksPremium } from "@/src/lib/premium/entitlement";

import { useNow } from "./useNow";
import { useAppSelector } from "./useStore";

export function usePremium(): boolean {
  const entitlement = useAppSelector((state) => state.entitlement.value);
  const now = useNow(entitlement ? graceEnd(entitlement.expiresAt) : undefined);
  return unlocksPremium(entitlement, now);
}
