import type { RecordingOptionsAndroid } from "expo-audio";

export const ADTS_FORMAT: RecordingOptionsAndroid = {
  outputFormat: "aac_adts",
  audioEncoder: "aac",
};

export const RECORDER_FOLDER = "Audio";
