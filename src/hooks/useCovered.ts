import { createContext, useContext } from "react";

/** True for everything behind the lock screen. A platform modal would float above that screen, so it must hide. */
export const CoveredContext = createContext(false);

export function useCovered(): boolean {
  return useContext(CoveredContext);
}
