import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import type { Editor } from "@/src/lib/journal/editor";
import { whenAccountCloses } from "@/src/store/onAction";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";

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
    const appState = AppState.addEventListener(
      "change",
      (state) => state !== "active" && void editor.save(),
    );
    const stopListening = dispatch(
      whenAccountCloses((erased) =>
        erased ? editor.abandon() : void editor.save(),
      ),
    );
    return () => {
      clearInterval(timer);
      appState.remove();
      stopListening();
      void editor.save();
    };
  }, [editor, dispatch]);

  useEffect(() => {
    if (online) void editor.convertTake();
  }, [editor, online]);
}
