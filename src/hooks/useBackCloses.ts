import { useEffect, useEffectEvent } from "react";

import { onBack } from "@/src/services/device/backButton";

/** While `open`, Android's Back or the browser's calls `close`, and does nothing else. */
export function useBackCloses(open: boolean, close: () => void): void {
  const closeNow = useEffectEvent(close);
  useEffect(() => (open ? onBack(() => closeNow()) : undefined), [open]);
}
