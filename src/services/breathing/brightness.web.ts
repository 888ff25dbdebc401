/** A page can't set the brightness. Its black is as dim as it gets. */
export async function lowerBrightness(): Promise<() => Promise<void>> {
  return async () => {};
}
