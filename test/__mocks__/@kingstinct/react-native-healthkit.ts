import type * as Real from "@kingstinct/react-native-healthkit";

import { health, writeRecord } from "../../health";

const types = "@kingstinct/react-native-healthkit/types";
export const { AuthorizationStatus, CategoryValueNotApplicable } =
  jest.requireActual<typeof Real>(types);

export const isHealthDataAvailable: typeof Real.isHealthDataAvailable = () =>
  health.available;

export const authorizationStatusFor: typeof Real.authorizationStatusFor = () =>
  ({
    unasked: AuthorizationStatus.notDetermined,
    denied: AuthorizationStatus.sharingDenied,
    granted: AuthorizationStatus.sharingAuthorized,
  })[health.permission];

/** iOS asks once, and resolves to true whatever the answer. */
export const requestAuthorization: typeof Real.requestAuthorization = async ({
  toShare = [],
  toRead = [],
}) => {
  health.asked.push(
    ...toShare.map((type) => `write:${type}`),
    ...toRead.map((type) => `read:${type}`),
  );
  if (health.permission === "unasked") health.permission = health.answer;
  return true;
};

export async function saveCategorySample(
  ...[type, value, start, end, metadata]: Parameters<
    typeof Real.saveCategorySample
  >
) {
  if (type !== "HKCategoryTypeIdentifierMindfulSession" || value !== 0)
    throw new Error("Not a mindful session.");
  // The library passes keys on unchanged, and HealthKit takes any other name as the app's own.
  const key = metadata?.HKMetadataKeySyncIdentifier;
  if (key && metadata.HKMetadataKeySyncVersion === undefined)
    throw new Error("A sync identifier needs a sync version.");
  writeRecord({ key, start, end });
  return { startDate: start, endDate: end };
}
