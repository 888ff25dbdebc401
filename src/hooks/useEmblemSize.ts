import { useWindowDimensions } from "react-native";

/** As large as fits beside `reservedHeight` of other things, within reason. */
export function useEmblemSize(reservedHeight: number): number {
  const { width, height } = useWindowDimensions();
  return Math.round(
    Math.max(180, Math.min(340, width - 48, height - reservedHeight)),
  );
}
