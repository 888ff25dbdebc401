import { RecordingPresets } from "expo-audio";

/** AAC in an MP4 file, as iOS names it. */
export const AAC_FORMAT: object = RecordingPresets.HIGH_QUALITY.ios;
