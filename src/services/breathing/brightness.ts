import { getBrightnessAsync, setBrightnessAsync } from "expo-brightness";

/** Resolves to the way back. On iOS the change is to the whole device, so the old value must be put back. */
export async function lowerBrightness(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(0);
  return () => setBrightnessAsync(before);
}
