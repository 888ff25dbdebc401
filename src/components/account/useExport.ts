import { useEffect, useRef, useState } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { keepScreenAwake } from "@/src/services/device/screenAwake";
import {
  exportData,
  exportWithRecordings,
  type Exported,
  type ExportProgress,
} from "@/src/store/account/exportData";

type ExportFormat = "json" | "zip";

export interface Exporter {
  running: ExportFormat | null;
  progress: ExportProgress | null;
  error: string | null;
  /** The last export, if it ended well. */
  exported: Exported | null;
  start(format: ExportFormat): void;
  cancel(): void;
}

/** One export at a time. Leaving the screen cancels it. */
export function useExport(): Exporter {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [running, setRunning] = useState<ExportFormat | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [exported, setExported] = useState<Exported | null>(null);
  const underWay = useRef<AbortController>(null);
  useEffect(() => () => underWay.current?.abort(), []);

  async function run(format: ExportFormat): Promise<void> {
    const { signal } = (underWay.current = new AbortController());
    setRunning(format);
    setExported(null);
    // A phone that goes to sleep would cut the downloads off.
    const letSleep = keepScreenAwake();
    try {
      const exporting = dispatch(
        format === "json"
          ? exportData(signal)
          : exportWithRecordings(signal, setProgress),
      );
      // Stop acts at once, even during a step that can't be cut short. Nothing is shared afterwards.
      const stopped = new Promise<null>((resolve) =>
        signal.addEventListener("abort", () => resolve(null)),
      );
      setExported(await Promise.race([exporting, stopped]));
    } finally {
      setRunning(null);
      setProgress(null);
      letSleep();
    }
  }

  return {
    running,
    progress,
    exported,
    error: task.error,
    start: (format) => void task.run(() => run(format)),
    cancel: () => underWay.current?.abort(),
  };
}
