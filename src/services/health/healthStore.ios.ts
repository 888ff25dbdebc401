import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueNotApplicable,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
} from "@kingstinct/react-native-healthkit";

import type { HealthStore } from "./types";

const MINDFUL = "HKCategoryTypeIdentifierMindfulSession";

export const healthStore: HealthStore | null = {
  name: "Apple Health",
  howToAllow:
    "In the Health app, open your profile, then Apps, and let this app write Mindful Minutes.",
  isAvailable: async () => isHealthDataAvailable(),
  isAllowed: async () =>
    authorizationStatusFor(MINDFUL) === AuthorizationStatus.sharingAuthorized,
  async askPermission() {
    await requestAuthorization({ toShare: [MINDFUL] });
  },
  async write(id, start, end) {
    const sample = await saveCategorySample(
      MINDFUL,
      CategoryValueNotApplicable.notApplicable,
      start,
      end,
      // These reach HealthKit unchanged, and it doesn't know the shorter names in the library's types.
      { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: 1 },
    );
    if (!sample) throw new Error("Apple Health didn't save the session.");
    return "written";
  },
};
