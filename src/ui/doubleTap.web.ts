import type { ViewProps } from "react-native";

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "@/src/constants/doubleTap";

const STEPS = 5;

let lastTap: { x: number; y: number } | null = null;

/** A busy page gets its touches late. Each step starts at a frame, so a long task uses up only one. */
async function removeLater(patch: HTMLElement): Promise<void> {
  for (let step = 0; step < STEPS; step++)
    await patch.animate(null, DOUBLE_TAP_MS / STEPS).finished;
  patch.remove();
}

/** A browser aims a click at whatever is there when the finger lifts, so a clear patch covers that place for a moment. */
export function absorbSecondTap(): void {
  if (!lastTap) return;
  const patch = document.createElement("div");
  Object.assign(patch.style, {
    position: "fixed",
    // Above react-native-web's modals.
    zIndex: 10_000,
    left: `${lastTap.x - DOUBLE_TAP_REACH}px`,
    top: `${lastTap.y - DOUBLE_TAP_REACH}px`,
    padding: `${DOUBLE_TAP_REACH}px`,
  });
  // No click follows, however long the finger stays, and the focus stays where it is.
  for (const type of ["touchend", "mousedown"])
    patch.addEventListener(type, (event) => event.preventDefault());
  document.body.append(patch);
  void removeLater(patch);
}

export const doubleTapHandlers: ViewProps = {
  onPointerUp({ nativeEvent: { clientX, clientY } }) {
    lastTap = { x: clientX, y: clientY };
  },
};
