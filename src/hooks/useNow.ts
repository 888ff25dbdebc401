import { useEffect, useState } from "react";

import { HOUR_MS } from "@/src/lib/calendar";
import { onReturn } from "@/src/services/device/presence";

/** The time, refreshed on each local hour, on return and at `deadlineMs`, so that an open screen keeps up with the clock. */
export function useNow(deadlineMs = 0): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refresh = (): void => setNow(new Date());
    const intoHour =
      (now.getTime() - now.getTimezoneOffset() * 60_000) % HOUR_MS;
    const toDeadline =
      deadlineMs > now.getTime() ? deadlineMs - Date.now() : Infinity;
    const timer = setTimeout(refresh, Math.min(HOUR_MS - intoHour, toDeadline));
    const unwatchPresence = onReturn(refresh);
    return () => {
      clearTimeout(timer);
      unwatchPresence();
    };
  }, [now, deadlineMs]);

  return now;
}
