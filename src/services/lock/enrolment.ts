import { authenticateAsync } from "expo-local-authentication";

/** Shows one prompt before biometrics are turned on. iOS stores the keychain item without one, so nothing else would show that they work. */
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
