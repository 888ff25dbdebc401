import { useLayoutEffect, useRef } from "react";

import { absorbSecondTap } from "@/src/ui/doubleTap";

/** A button's press handler. If the button then goes, a second tap doesn't reach what takes its place. */
export function usePress(onPress: () => void): () => void {
  const pressed = useRef(false);
  useLayoutEffect(
    () => () => {
      if (pressed.current) absorbSecondTap();
    },
    [],
  );
  return () => {
    pressed.current = true;
    onPress();
  };
}
