import { useEffect, useEffectEvent } from "react";

import type { Editor } from "@/src/lib/journal/editor";
import { whenAccountCloses } from "@/src/store/onAction";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { watchPresence } from "@/src/services/device/presence";

const AUTOSAVE_MS = 10_000;

/** Saves every 10 s, and whenever the screen, the app or the account is left. */
export function useAutosave(editor: Editor): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector((state) => state.status.online);
  const save = useEffectEvent(async () => {
    if ((await editor.save()) && online) await editor.convertTake();
  });

  useEffect(() => {
    const timer = setInterval(() => void save(), AUTOSAVE_MS);
    const unwatchPresence = watchPresence(
      (presence) => presence !== "inView" && void editor.save(),
    );
    const stopListening = dispatch(
      whenAccountCloses((erased) =>
        erased ? editor.abandon() : void editor.save(),
      ),
    );
    return () => {
      clearInterval(timer);
      unwatchPresence();
      stopListening();
      void editor.save();
    };
  }, [editor, dispatch]);

  useEffect(() => {
    if (online) void editor.convertTake();
  }, [editor, online]);
}
