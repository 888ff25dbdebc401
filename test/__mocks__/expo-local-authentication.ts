import { onNewDevice, setAppState } from "../device";

export const SecurityLevel = {
  NONE: 0,
  SECRET: 1,
  BIOMETRIC_WEAK: 2,
  BIOMETRIC_STRONG: 3,
};

const asNew = () => ({
  level: SecurityLevel.SECRET,
  /** Raise it to add or remove a face or finger. */
  enrolment: 1,
  /** Whether whoever is prompted is recognised. */
  recognises: true,
  prompts: 0,
});

export const sensor = asNew();

onNewDevice(() => Object.assign(sensor, asNew()));

/** The system's prompt, which takes the app out of the foreground while it is up. */
export async function prompt() {
  sensor.prompts += 1;
  setAppState(process.env.EXPO_OS === "android" ? "background" : "inactive");
  await Promise.resolve();
  setAppState("active");
  return sensor.level === SecurityLevel.BIOMETRIC_STRONG && sensor.recognises;
}

export const getEnrolledLevelAsync = async () => sensor.level;

export const authenticateAsync = async () =>
  (await prompt())
    ? { success: true }
    : { success: false, error: "user_cancel" };
