/** A browser's guide is in memory, and goes with its page. */
export function removeOldToneFiles(): void {}
