import { randomUUID } from "node:crypto";

import { files } from "../__mocks__/expo-file-system";
import { onNewDevice } from "../device";
import { audioSession } from "./mode";

export const microphone = {
  /** What the member answers, if asked. The system asks only once. */
  answer: true,
  permission: null as boolean | null,
  /** Another app has it. */
  busy: false,
  /** The recorder that hasn't been released. */
  recorder: null as AudioRecorder | null,
};

onNewDevice(() =>
  Object.assign(microphone, {
    answer: true,
    permission: null,
    busy: false,
    recorder: null,
  }),
);

export async function requestRecordingPermissionsAsync() {
  microphone.permission ??= microphone.answer;
  return { granted: microphone.permission };
}

export const RecordingPresets = {
  HIGH_QUALITY: {
    ios: { outputFormat: "aac " },
    android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  },
};

/** Real AAC, which the server accepts. Jest can load only mediabunny's CommonJS build. */
function silence(seconds) {
  jest.doMock("mediabunny", () =>
    jest.requireActual(
      "../../node_modules/mediabunny/dist/bundles/mediabunny.node.cjs",
    ),
  );
  return require("../../server/__tests__/support/recordings").aRecording(
    seconds,
  );
}

/** As on a phone, its file is whole only after a stop, and a stopped recorder forgets its length. */
class AudioRecorder {
  uri: string | null = null;
  private state = "idle";
  private startedAt = 0;
  private pausedMs = 0;
  private limit?: ReturnType<typeof setTimeout>;
  private written?: Promise<void>;
  private listeners = new Set<(status) => void>();

  constructor(readonly options) {
    microphone.recorder = this;
  }

  async prepareToRecordAsync() {
    if (microphone.busy) throw new Error("Failed to prepare recorder");
    const folder = process.env.EXPO_OS === "ios" ? "ExpoAudio" : "Audio";
    this.uri = `file:///cache/${folder}/recording-${randomUUID()}${this.options.extension}`;
    this.state = "prepared";
  }
  record({ forDuration = undefined } = {}) {
    if (!microphone.permission || !audioSession.mode.allowsRecording)
      throw new Error("Recording is not allowed");
    if (this.state !== "prepared") return;
    this.state = "recording";
    this.startedAt = performance.now();
    if (forDuration)
      this.limit = setTimeout(() => this.stop(), forDuration * 1000);
  }
  /** A phone call: it pauses, and sends no event. */
  interrupt() {
    this.pausedMs = this.getStatus().durationMillis;
    this.state = "paused";
  }
  getStatus() {
    if (this.state === "released")
      throw new Error("Cannot use shared object that was already released");
    const isRecording = this.state === "recording";
    return {
      isRecording,
      durationMillis: isRecording
        ? performance.now() - this.startedAt
        : this.pausedMs,
    };
  }
  stop() {
    return (this.written ??= this.finish());
  }
  release() {
    clearTimeout(this.limit);
    this.state = "released";
    microphone.recorder = null;
  }
  addListener(_event: "recordingStatusUpdate", listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  private async finish() {
    const seconds = this.getStatus().durationMillis / 1000;
    clearTimeout(this.limit);
    Object.assign(this, { state: "stopped", pausedMs: 0 });
    if (seconds > 0)
      files.set(this.uri!, Uint8Array.from(await silence(seconds)));
    for (const listener of this.listeners)
      listener({ isFinished: true, url: this.uri });
  }
}

export const AudioModule = { AudioRecorder };
