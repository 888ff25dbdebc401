const DEFAULT_REM = 16;
const SMALLEST = 13;

/** A browser's font size reaches only lengths in rem, and react-native-web ignores `maxFontSizeMultiplier`. */
export function textSize(size: number, maxMultiplier?: number): string {
  const scaled = `max(${SMALLEST}px, ${size / DEFAULT_REM}rem)`;
  return maxMultiplier ? `min(${scaled}, ${size * maxMultiplier}px)` : scaled;
}
