import { useWindowDimensions } from "react-native";

/** True for a phone on its side, where things fit beside each other and not above. */
export function useShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 480 && width >= 560;
}
