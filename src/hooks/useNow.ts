import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { HOUR_MS } from "@/src/lib/calendar";

/** The time, refreshed on each local hour and on return, so that "today" moves while the app is open. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refresh = (): void => setNow(new Date());
    const intoHour =
      (now.getTime() - now.getTimezoneOffset() * 60_000) % HOUR_MS;
    const timer = setTimeout(refresh, HOUR_MS - intoHour);
    const appState = AppState.addEventListener(
      "change",
      (state) => state === "active" && refresh(),
    );
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [now]);

  return now;
}
