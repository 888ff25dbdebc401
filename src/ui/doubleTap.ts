import type { NativeTouchEvent, ViewProps } from "react-native";

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "@/src/constants/doubleTap";

type Touch = Pick<NativeTouchEvent, "pageX" | "pageY" | "timestamp">;

let lastTap: Touch | null = null;
let controlsChanged = false;
let absorbing = false;

/** Other controls have come under the finger, so the rest of a double tap must not reach them. */
export function absorbSecondTap(): void {
  controlsChanged = true;
}

const repeats = (first: Touch, second: Touch): boolean =>
  second.timestamp - first.timestamp < DOUBLE_TAP_MS &&
  Math.abs(second.pageX - first.pageX) < DOUBLE_TAP_REACH &&
  Math.abs(second.pageY - first.pageY) < DOUBLE_TAP_REACH;

/**
 * For the root view, which is offered every touch first, a dialog's too. It goes by the times
 * that the system gave the touches, since a busy app gets the second one late.
 */
export const doubleTapHandlers: ViewProps = {
  onStartShouldSetResponderCapture({ nativeEvent }) {
    absorbing =
      controlsChanged && lastTap !== null && repeats(lastTap, nativeEvent);
    if (!absorbing) controlsChanged = false;
    return absorbing;
  },
  onTouchEndCapture({ nativeEvent: { pageX, pageY, timestamp } }) {
    if (!absorbing) lastTap = { pageX, pageY, timestamp };
  },
};
