import { randomUUID } from "expo-crypto";

import { draftOf, isBlank, newDraft } from "@/src/lib/journal/draft";
import { Editor } from "@/src/lib/journal/editor";
import type { EditorStorage } from "@/src/lib/journal/storage";
import { sameContent } from "@/src/lib/records/content";
import { toAac } from "@/src/services/journal/toAac";

import { selectReflectionRows } from "../records/selectors";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { readDraft, readReflection, removeDraft, writeDraft } from "./drafts";
import { whenAccountCloses } from "../onAction";
import { deleteReflection, saveReflection } from "../records/thunks";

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
      readReflection: (id) => dispatch(readReflection(id)),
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
      deleteReflection: (seen) => dispatch(deleteReflection(seen)),
      writeDraft: (draft) => dispatch(writeDraft(draft)),
      removeDraft: (id) => dispatch(removeDraft(id)),
      voices: account.storage.voices,
      toAac,
    };
  };
}

function loadEditor(id?: string): AppThunk<Promise<Editor>> {
  return async (dispatch) => {
    const storage = dispatch(editorStorage());
    if (id === undefined)
      return new Editor(storage, newDraft(randomUUID(), new Date()), false);

    const draft = await dispatch(readDraft(id));
    if (draft) return new Editor(storage, draft, true);
    const record = await dispatch(readReflection(id));
    if (!record) throw new Error("This reflection has been deleted.");
    return new Editor(storage, draftOf(record), false);
  };
}

/** The one editor of a reflection or its draft, or one for a new reflection. Hand it to `closeEditor` afterwards. */
export function openEditor(id?: string): AppThunk<Promise<Editor>> {
  return async (dispatch, _getState, { account }) => {
    const { editors } = account;
    const inUse = (): Editor | undefined =>
      [...editors].find(
        ({ state, abandoned }) => state.draft.id === id && !abandoned,
      );
    const loaded = inUse() ?? (await dispatch(loadEditor(id)));
    const editor = inUse() ?? loaded;
    editor.users += 1;
    editors.add(editor);
    return editor;
  };
}

/** Lets an editor finish its recording with no screen. */
export function closeEditor(editor: Editor): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { current }) => {
    if (!current) return;
    const stopListening = dispatch(
      whenAccountCloses((erased) => erased && editor.abandon()),
    );
    await editor.convertTake();
    stopListening();
    if (--editor.users === 0) current.editors.delete(editor);
  };
}

/** Moves a draft aside from a newer version, and converts its recording. If that fails, the draft stays as it is. */
export function tendDraft(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const editor = await dispatch(openEditor(id)).catch(() => null);
    if (!editor) return;
    await editor.catchUp();
    await dispatch(closeEditor(editor));
  };
}
