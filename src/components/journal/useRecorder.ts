import { useEffect, useRef, useState } from "react";

import { useCovered } from "@/src/hooks/useCovered";
import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import type { Editor } from "@/src/lib/journal/editor";
import {
  MicrophoneRefused,
  type Recording,
} from "@/src/services/journal/recording";
import { recordVoiceNote } from "@/src/store/journal/voice";

import { useWhenAway } from "./useWhenAway";

export interface Recorder {
  /** The recording under way. */
  recording: Recording | null;
  /** From the tap on Record until the recording has been handed over. */
  busy: boolean;
  refused: boolean;
  dismissRefusal(): void;
  error: string | null;
  start(): void;
  /** Ends any recording, and resolves once the editor has it. */
  finish(): Promise<void>;
}

/** However a recording ends, the editor gets what there is of it. */
export function useRecorder(editor: Editor): Recorder {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [recording, setRecording] = useState<Recording | null>(null);
  const [refused, setRefused] = useState(false);
  const current = useRef<Recording>(null);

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
      const started = await dispatch(recordVoiceNote(editor));
      current.current = started;
      setRecording(started);
      if (!inView.current) started.stop();
      await started.ended;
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
    await current.current?.ended.catch(() => undefined);
  }
  useWhenAway(() => void finish());

  const { busy, error } = task;
  const start = (): void => void task.run(record);
  const dismissRefusal = (): void => setRefused(false);
  return { recording, busy, refused, dismissRefusal, error, start, finish };
}
