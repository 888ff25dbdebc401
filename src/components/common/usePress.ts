import { useLayoutEffect, useRef } from "react";

import { absorbSecondTap } from "@/src/ui/doubleTap";

/** A button's press handler. If the button then goes or is renamed, a second tap doesn't reach what takes its place. */
export function usePress(name: string, onPress: () => void): () => void {
  const pressed = useRef(false);
  useLayoutEffect(
    () => () => {
      if (pressed.current) absorbSecondTap();
    },
    [name],
  );
  return () => {
    pressed.current = true;
    onPress();
  };
}
