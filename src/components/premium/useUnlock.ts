import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useCovered } from "@/src/hooks/useCovered";
import { usePremium } from "@/src/hooks/usePremium";
import { useAppDispatch } from "@/src/hooks/useStore";
import { isAway } from "@/src/services/device/presence";
import { refreshEntitlement } from "@/src/store/premium/thunks";

const ASK_EVERY_MS = 5000;

/**
 * Calls `onUnlocked` once: when premium is bought on another device or tab, or when the function
 * that this returns is called after a purchase here.
 */
export function useUnlock(onUnlocked: () => void): () => void {
  const dispatch = useAppDispatch();
  const premium = usePremium();
  const covered = useCovered();
  const [hadPremium] = useState(premium);
  const called = useRef(false);

  function unlock(): void {
    if (called.current) return;
    called.current = true;
    onUnlocked();
  }
  const unlockFromElsewhere = useEffectEvent(unlock);

  useEffect(() => {
    if (covered) return;
    if (premium) return hadPremium ? undefined : unlockFromElsewhere();
    function ask(): void {
      if (!isAway()) dispatch(refreshEntitlement()).catch(() => undefined);
    }
    ask();
    const timer = setInterval(ask, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [covered, dispatch, hadPremium, premium]);

  return unlock;
}
