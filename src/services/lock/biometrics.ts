import {
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";

import { askBeforeEnrolling } from "./enrolment";
import { duringOwnPrompt } from "../device/ownPrompt";

export interface Biometrics {
  supported(): Promise<boolean>;
  /** Ties the lock to the faces and fingers that the device knows now. Resolves to whether the member agreed. */
  enrol(userId: string): Promise<boolean>;
  check(userId: string): Promise<"passed" | "refused" | "changed">;
  forget(userId: string): Promise<void>;
}

const PROMPT = "Unlock your journal";

/**
 * A biometric check reads a keychain item that the system voids when a face or finger is added or removed,
 * which is the only way to see such a change. The item has a service of its own: Android empties the whole service with it.
 */
const GUARDED = {
  keychainService: "biometrics",
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: PROMPT,
};

const itemOf = (userId: string): string => `biometrics-${userId}`;

export const biometrics: Biometrics = {
  supported: () =>
    getEnrolledLevelAsync().then(
      (level) => level === SecurityLevel.BIOMETRIC_STRONG,
      () => false,
    ),
  enrol: (userId) =>
    duringOwnPrompt(async () => {
      if (!(await askBeforeEnrolling(PROMPT))) return false;
      await biometrics.forget(userId);
      await SecureStore.setItemAsync(itemOf(userId), "enrolled", GUARDED);
      return true;
    }).catch(() => false),
  check: (userId) =>
    duringOwnPrompt(() =>
      SecureStore.getItemAsync(itemOf(userId), GUARDED),
    ).then(
      (item) => (item === null ? "changed" : "passed"),
      () => "refused",
    ),
  forget: (userId) => SecureStore.deleteItemAsync(itemOf(userId), GUARDED),
};
