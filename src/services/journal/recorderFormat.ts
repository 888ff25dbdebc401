import { RecordingPresets } from "expo-audio";

/** AAC, as iOS names it. It takes the container, ADTS, from the file's extension. */
export const ADTS_FORMAT: object = RecordingPresets.HIGH_QUALITY.ios;

/** Where expo-audio records. */
export const RECORDER_FOLDER = "ExpoAudio";
