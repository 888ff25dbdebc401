import { authenticateAsync } from "expo-local-authentication";

/** iOS stores a guarded item without asking, so the member would not know that Face ID was allowed and works. */
export async function askBeforeEnrolling(
  promptMessage: string,
): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage,
    disableDeviceFallback: true,
    fallbackLabel: "",
  });
  return success;
}
