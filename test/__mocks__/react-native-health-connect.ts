import type * as Real from "react-native-health-connect";

import { onNewDevice } from "../device";
import { health, writeRecord } from "../health";

const SOURCE = "../../node_modules/react-native-health-connect/src";
export const { MindfulnessSessionType, SdkAvailabilityStatus } =
  jest.requireActual<typeof Real>(`${SOURCE}/constants`);
export const { RecordingMethod } = jest.requireActual<typeof Real>(
  `${SOURCE}/types/metadata.types`,
);

let initialized = false;
onNewDevice(() => (initialized = false));

function needClient() {
  if (!initialized) throw new Error("Health Connect client is not initialized");
}

export const getSdkStatus: typeof Real.getSdkStatus = async () =>
  health.available
    ? SdkAvailabilityStatus.SDK_AVAILABLE
    : SdkAvailabilityStatus.SDK_UNAVAILABLE;

export const initialize: typeof Real.initialize = async () => {
  if (!health.available) throw new Error("Service not available");
  return (initialized = true);
};

export const getGrantedPermissions: typeof Real.getGrantedPermissions =
  async () => {
    needClient();
    return health.permission === "granted"
      ? [{ accessType: "write", recordType: "MindfulnessSession" }]
      : [];
  };

export const requestPermission: typeof Real.requestPermission = async (
  permissions,
) => {
  needClient();
  health.asked.push(
    ...permissions.map(
      ({ accessType, recordType }) => `${accessType}:${recordType}`,
    ),
  );
  if (health.permission !== "granted") health.permission = health.answer;
  return getGrantedPermissions();
};

export const insertRecords: typeof Real.insertRecords = async (records) => {
  needClient();
  return records.map((record) => {
    if (record.recordType !== "MindfulnessSession")
      throw new Error("Not a mindful session.");
    writeRecord({
      key: record.metadata?.clientRecordId,
      start: new Date(record.startTime),
      end: new Date(record.endTime),
    });
    return String(health.writes);
  });
};
