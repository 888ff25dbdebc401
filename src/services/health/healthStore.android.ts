import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

import type { HealthStore } from "./types";

const WRITE = {
  accessType: "write",
  recordType: "MindfulnessSession",
} as const;

export const healthStore: HealthStore | null = {
  name: "Health Connect",
  howToAllow:
    "In Health Connect, open App permissions and let this app write Mindfulness. If that isn't listed, this device's Health Connect can't store it.",
  isAvailable: async () =>
    (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE &&
    initialize(),
  isAllowed: async () =>
    (await getGrantedPermissions()).some(
      ({ accessType, recordType }) =>
        accessType === WRITE.accessType && recordType === WRITE.recordType,
    ),
  async askPermission() {
    await requestPermission([WRITE]);
  },
  async write(id, start, end) {
    try {
      await insertRecords([
        {
          recordType: WRITE.recordType,
          mindfulnessSessionType: MindfulnessSessionType.BREATHING,
          startTime: start.toISOString(),
          endTime: end.toISOString(),
          metadata: {
            clientRecordId: id,
            recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
          },
        },
      ]);
      return "written";
    } catch (error) {
      // The library has no way to ask beforehand whether this device knows the record type.
      if ((error as { code?: string }).code === "SDK_VERSION_ERROR")
        return "unsupported";
      throw error;
    }
  },
};
