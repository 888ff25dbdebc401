import { RecordingPresets } from "expo-audio";

/** AAC in an MP4 file, as Android names it. */
export const AAC_FORMAT: object = RecordingPresets.HIGH_QUALITY.android;
