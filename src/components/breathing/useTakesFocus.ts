import { useEffect, useRef, type RefObject } from "react";
import type { View } from "react-native";

import { useCovered } from "@/src/hooks/useCovered";
import { moveFocus } from "@/src/ui/focus";

/** A ref whose view takes the focus when it appears, since whatever had it has just gone. */
export function useTakesFocus(shown = true): RefObject<View | null> {
  const view = useRef<View>(null);
  const covered = useCovered();
  useEffect(() => {
    if (view.current && shown && !covered) moveFocus(view.current);
  }, [shown, covered]);
  return view;
}
