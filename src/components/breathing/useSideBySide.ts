import { useWindowDimensions } from "react-native";

/** A phone on its side has no height for a panel under the content, so the panel goes beside it. */
export function useSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  // The width keeps an upright phone out, whose keyboard can leave it wider than high.
  return width >= 540 && height < 500;
}
