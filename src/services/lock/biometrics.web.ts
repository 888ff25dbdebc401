import type { Biometrics } from "./biometrics";

/** A browser's lock is the PIN alone. */
export const biometrics: Biometrics = {
  supported: async () => false,
  enrol: async () => false,
  check: async () => "refused",
  forget: async () => {},
};
