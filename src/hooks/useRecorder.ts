import { useEffect, useRef, useState } from "react";

import type { Take } from "@/src/lib/journal/storage";
import { startRecording } from "@/src/services/voice/microphone";
import {
  MicrophoneRefused,
  type Recording,
} from "@/src/services/voice/recording";

import { useCovered } from "./useCovered";
import { useTask } from "./useTask";
import { useWhenAway } from "./useWhenAway";

export interface Recorder {
  /** The recording under way. */
  recording: Recording | null;
  /** From the tap on Record until the recording has been handed over. */
  busy: boolean;
  refused: boolean;
  error: string | null;
  start(): void;
  /** Ends any recording, and resolves once `keep` has dealt with it. */
  finish(): Promise<void>;
}

/** However a recording ends, `keep` gets what there is of it. */
export function useRecorder(keep: (take: Take) => Promise<void>): Recorder {
  const task = useTask();
  const [recording, setRecording] = useState<Recording | null>(null);
  const [refused, setRefused] = useState(false);
  const current = useRef<{ stop(): void; kept: Promise<void> }>(null);

  // The permission prompt can outlast the screen. The microphone must not open behind it.
  const covered = useCovered();
  const inView = useRef(false);
  useEffect(() => {
    inView.current = !covered;
    return () => void (inView.current = false);
  }, [covered]);

  async function record(): Promise<void> {
    setRefused(false);
    try {
      const started = await startRecording();
      current.current = { stop: started.stop, kept: started.ended.then(keep) };
      setRecording(started);
      if (!inView.current) started.stop();
      await current.current.kept;
    } catch (error) {
      if (!(error instanceof MicrophoneRefused)) throw error;
      setRefused(true);
    } finally {
      current.current = null;
      setRecording(null);
    }
  }

  async function finish(): Promise<void> {
    current.current?.stop();
    // `record` shows a failure.
    await current.current?.kept.catch(() => undefined);
  }
  useWhenAway(() => void finish());

  const { busy, error } = task;
  const start = (): void => void task.run(record);
  return { recording, busy, refused, error, start, finish };
}
