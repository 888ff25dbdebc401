import { useEffect, useRef, useState } from "react";

import { keepScreenAwake } from "@/src/services/device/screenAwake";
import {
  exportData,
  exportWithRecordings,
  type ExportProgress,
} from "@/src/store/account/exportData";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";

type ExportFormat = "json" | "zip";

export interface Exporter {
  running: ExportFormat | null;
  progress: ExportProgress | null;
  error: string | null;
  /** How many voice notes the last ZIP lacks. */
  missing: number;
  start(format: ExportFormat): void;
  cancel(): void;
}

/** One export at a time. Leaving the screen cancels it. */
export function useExport(): Exporter {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [running, setRunning] = useState<ExportFormat | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [missing, setMissing] = useState(0);
  const underWay = useRef<AbortController>(null);
  useEffect(() => () => underWay.current?.abort(), []);

  async function run(format: ExportFormat): Promise<void> {
    const { signal } = (underWay.current = new AbortController());
    setRunning(format);
    setMissing(0);
    // A phone that goes to sleep would cut the downloads off.
    const letSleep = keepScreenAwake();
    try {
      if (format === "json") await dispatch(exportData(signal));
      else
        setMissing(await dispatch(exportWithRecordings(signal, setProgress)));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setRunning(null);
      setProgress(null);
      letSleep();
    }
  }

  return {
    running,
    progress,
    missing,
    error: task.error,
    start: (format) => void task.run(() => run(format)),
    cancel: () => underWay.current?.abort(),
  };
}
