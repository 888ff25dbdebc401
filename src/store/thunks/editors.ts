import { randomUUID } from "expo-crypto";

import { draftOf, isBlank, newDraft } from "@/src/lib/journal/draft";
import { Editor } from "@/src/lib/journal/editor";
import type { EditorStorage } from "@/src/lib/journal/storage";
import { sameContent } from "@/src/lib/records/content";
import { toAac } from "@/src/services/voice/toAac";

import { selectReflectionRows } from "../selectors/records";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { readDraft, removeDraft, writeDraft } from "./drafts";
import { whenAccountCloses } from "./onAction";
import { deleteReflection, saveReflection } from "./records";

/** Bound to the account that is open now, so that a last save still reaches it while it closes. */
function editorStorage(): AppThunk<EditorStorage> {
  return (dispatch, getState, { account }) => {
    return {
      userId: account.userId,
      now: () => new Date(),
      newId: randomUUID,
      follow(version) {
        const row = account.storage.tables.reflections.get(version.id);
        if (row && sameContent(row.record, version)) return version;
        const copy = selectReflectionRows(getState()).find(
          ({ record }) =>
            record.copyOf === version.id && sameContent(record, version),
        );
        return copy?.record ?? version;
      },
      async saveReflection(base, edit) {
        const saved = await dispatch(saveReflection(base, edit));
        if (saved.id !== edit.id && !isBlank(saved))
          dispatch(
            notify(
              "This was also changed elsewhere, so both versions are kept.",
            ),
          );
        return saved;
      },
      deleteReflection: (id) => dispatch(deleteReflection(id)),
      writeDraft: (draft) => dispatch(writeDraft(draft)),
      removeDraft: (id) => dispatch(removeDraft(id)),
      voices: account.storage.voices,
      toAac,
    };
  };
}

/** An editor for a reflection or its draft, or for a new one. Hand it to `closeEditor` afterwards. */
export function openEditor(id?: string): AppThunk<Promise<Editor>> {
  return async (dispatch, _getState, { account }) => {
    const storage = dispatch(editorStorage());
    if (id === undefined)
      return new Editor(storage, newDraft(randomUUID(), new Date()), false);

    const resumed = (): Editor | undefined => {
      const editors = account.finishingEditors;
      const found = [...editors].find(({ state }) => state.draft.id === id);
      if (found) editors.delete(found);
      return found;
    };
    const editor = resumed();
    if (editor) return editor;

    const draft = await dispatch(readDraft(id));
    if (draft) return resumed() ?? new Editor(storage, draft, true);
    await account.storage.load();
    const record = account.storage.tables.reflections.get(id)?.record;
    if (!record || record.deleted)
      throw new Error("This reflection has been deleted.");
    return new Editor(storage, draftOf(record), false);
  };
}

/** Lets an editor finish its recording with no screen. */
export function closeEditor(editor: Editor): AppThunk {
  return (dispatch, _getState, { current }) => {
    if (!current) return;
    void editor.convertTake();
    if (!editor.state.converting) return;

    current.finishingEditors.add(editor);
    const stopListening = dispatch(
      whenAccountCloses((erased) => erased && editor.abandon()),
    );
    const unsubscribe = editor.subscribe(() => {
      if (editor.state.converting) return;
      current.finishingEditors.delete(editor);
      stopListening();
      unsubscribe();
    });
  };
}

/** Tries again to convert the recording that waits in a draft. If it fails, the draft stays as it is. */
export function finishDraft(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const editor = await dispatch(openEditor(id)).catch(() => null);
    if (editor) dispatch(closeEditor(editor));
  };
}
