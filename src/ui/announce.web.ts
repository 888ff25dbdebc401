export function announce(): void {}

export const LIVE_TEXT = { role: "alert" };
