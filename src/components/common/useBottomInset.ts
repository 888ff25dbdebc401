import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomTabBarHeightContext } from "@/src/ui/navigators";

/** The room to leave for the home bar. Above the tab bar there is none to leave. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
