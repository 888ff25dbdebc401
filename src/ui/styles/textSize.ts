/**
 * A font size or line height that follows the reader's text size. A phone scales all text itself, and
 * takes its cap from the text's `maxFontSizeMultiplier`.
 */
export function textSize(size: number, _maxMultiplier?: number): number {
  return size;
}
