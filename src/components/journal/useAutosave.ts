import { useEffect, useEffectEvent } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import type { Editor } from "@/src/lib/journal/editor";
import { watchPresence } from "@/src/services/device/presence";

const KEEP_MS = 500;
const AUTOSAVE_MS = 10_000;

/** Puts what is typed on the device twice a second. Saves the record every 10 s, and whenever the app is left. */
export function useAutosave(editor: Editor): void {
  const online = useAppSelector((state) => state.status.online);
  const save = useEffectEvent(async () => {
    if ((await editor.save()) && online) await editor.convertTake();
  });

  useEffect(() => {
    void editor.convertTake();
    const timers = [
      setInterval(() => void editor.keep(), KEEP_MS),
      setInterval(() => void save(), AUTOSAVE_MS),
    ];
    const unwatchPresence = watchPresence(
      (presence) => presence !== "inView" && void editor.save(),
    );
    return () => {
      for (const timer of timers) clearInterval(timer);
      unwatchPresence();
    };
  }, [editor]);
}
