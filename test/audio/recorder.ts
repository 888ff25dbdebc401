import { randomUUID } from "node:crypto";

import { AppState } from "react-native";

import { files } from "../__mocks__/expo-file-system";
import { onNewDevice } from "../device";
import { nativeTimeout } from "../jsTimers";
import { audioSession, IOS } from "./mode";

// After expo-audio's AudioRecorder and AudioModule, in Swift and in Kotlin.

const fresh = () => ({
  /** What the member answers, if asked. The system asks only once. */
  answer: true,
  permission: null as boolean | null,
  /** Another app has it. */
  busy: false,
  /** The recorder that hasn't been released. */
  recorder: null as AudioRecorder | null,
});

export const microphone = fresh();

onNewDevice(() => Object.assign(microphone, fresh()));

export async function requestRecordingPermissionsAsync() {
  microphone.permission ??= microphone.answer;
  return { granted: microphone.permission };
}

export const RecordingPresets = {
  HIGH_QUALITY: { ios: { outputFormat: "aac ", audioQuality: 127 } },
};

/** An ADTS header, and 1,024 samples of silence at 44.1 kHz in mono. */
const FRAME = Buffer.from("fff1504001bffc00c800802380", "hex");

/** Each frame is padded to the bit rate. */
function silence(seconds, bitRate) {
  const frame = Buffer.alloc(Math.round((bitRate / 8) * (1024 / 44_100)));
  FRAME.copy(frame);
  frame.writeUInt16BE((frame.length << 5) | 0x1f, 4);
  const frames = Math.round((seconds * 44_100) / 1024);
  return new Uint8Array(Buffer.alloc(frames * frame.length, frame));
}

/** Only ADTS can be read before a stop, so that is all that it records. */
class AudioRecorder {
  uri = "";
  /** The system's word, which on iOS can differ from the status. */
  isRecording = false;
  private state = "idle";
  private startedAt = 0;
  private earlierMs = 0;
  private timers: ReturnType<typeof setTimeout>[] = [];
  private listeners = new Set<(status) => void>();
  private appState = AppState.addEventListener("change", (state) => {
    if (state === "background" && this.isRecording) this.pause();
    if (state === "active" && this.state === "paused") this.record();
  });

  constructor(readonly options) {
    const { extension, outputFormat, audioEncoder } = options;
    const isAdts = IOS
      ? extension === ".aac" && outputFormat === "aac "
      : outputFormat === "aac_adts" && audioEncoder === "aac";
    if (!isAdts) throw new Error("This double records only ADTS.");
    microphone.recorder = this;
  }

  async prepareToRecordAsync() {
    const { directory, extension } = this.options;
    if (IOS && audioSession.refusesToActivate)
      throw new Error("Failed to configure audio session");
    if (IOS) audioSession.active = true;
    const root = directory === "document" ? "documents" : "cache";
    this.uri = `file:///${root}/${IOS ? "ExpoAudio" : "Audio"}/recording-${randomUUID()}${extension}`;
    files.set(this.uri, new Uint8Array());
    this.state = "prepared";
  }
  /** iOS doesn't look at whether the system started. */
  record({ forDuration = 0 } = {}) {
    if (!microphone.permission) throw new Error("No permission to record");
    if (microphone.busy && !IOS) throw new Error("start failed");
    this.state = "recording";
    this.isRecording = !microphone.busy;
    this.startedAt = performance.now();
    this.flushSoon();
    if (forDuration)
      this.timers.push(nativeTimeout(() => this.stop(), forDuration * 1000));
  }
  /** A phone call, which on Android pauses it only as the call's screen covers the app. There is no event, and on iOS the status may go on saying that it records. */
  interrupt() {
    if (IOS) this.isRecording = false;
    else this.pause();
  }
  getStatus() {
    if (this.state === "released")
      throw new Error("Cannot use shared object that was already released");
    const isRecording = this.state === "recording";
    const sinceStart = isRecording ? performance.now() - this.startedAt : 0;
    return { isRecording, durationMillis: this.earlierMs + sinceStart };
  }
  /** A stopped recorder forgets its length. */
  async stop() {
    if (this.state !== "recording" && this.state !== "paused") return;
    files.set(this.uri, this.recorded());
    this.halt("stopped");
    await Promise.resolve();
    for (const listener of this.listeners)
      listener({ isFinished: true, url: this.uri });
  }
  release() {
    this.halt("released");
    this.appState.remove();
    microphone.recorder = null;
  }
  addListener(_event: "recordingStatusUpdate", listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  private pause() {
    this.earlierMs = this.getStatus().durationMillis;
    Object.assign(this, { state: "paused", isRecording: false });
  }
  private halt(state) {
    this.timers.forEach(clearTimeout);
    Object.assign(this, { state, isRecording: false, earlierMs: 0 });
  }
  private recorded() {
    return silence(
      this.getStatus().durationMillis / 1000,
      this.options.bitRate,
    );
  }
  /** The file trails the recording, and ends in the middle of a frame. */
  private flushSoon() {
    const flush = () => {
      files.set(this.uri, this.recorded().subarray(0, -50));
      this.flushSoon();
    };
    this.timers.push(nativeTimeout(flush, 1000));
  }
}

export const AudioModule = { AudioRecorder };
