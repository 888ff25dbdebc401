/** A page can't open the browser's settings. */
export const openSystemSettings: (() => Promise<void>) | null = null;
