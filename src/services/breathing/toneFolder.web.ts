/** A browser's tone file is in memory, and goes with its page. */
export function removeOldToneFiles(): void {}
