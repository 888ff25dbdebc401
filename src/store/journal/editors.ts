import { randomUUID } from "expo-crypto";

import { draftOf, isBlank, newDraft } from "@/src/lib/journal/draft";
import { Editor } from "@/src/lib/journal/editor";
import type { EditorStorage } from "@/src/lib/journal/storage";
import { sameReflection } from "@/src/lib/records/content";
import { isMarkedEdited, markEdited } from "@/src/services/journal/editedMark";
import { toAac } from "@/src/services/journal/toAac";
import { failedToWrite } from "@/src/services/storage/storageError";

import { whenAccountCloses } from "../onAction";
import { selectReflectionRows } from "../records/selectors";
import { deleteReflection, saveReflection } from "../records/thunks";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";

/** Bound to the account that is open now, so that a last save still reaches it while it closes. */
function editorStorage(): AppThunk<EditorStorage> {
  return (dispatch, getState, { account: { userId, storage } }) => {
    const { reflections } = storage.tables;
    return {
      userId,
      now: () => new Date(),
      newId: randomUUID,
      follow(version) {
        const row = reflections.get(version.id);
        if (row && sameReflection(row.record, version)) return version;
        const copy = selectReflectionRows(getState()).find(
          ({ record }) =>
            record.copyOf === version.id && sameReflection(record, version),
        );
        return copy?.record ?? version;
      },
      async readReflection(id) {
        if (!reflections.get(id)) await storage.load();
        const record = reflections.get(id)?.record;
        return record && !record.deleted ? record : null;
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
      deleteReflection: (seen) => dispatch(deleteReflection(seen)),
      unfinished: storage.unfinished,
      releaseVoice: (name) => storage.releaseVoices([name]),
      voices: {
        ...storage.voices,
        write: (name, bytes) =>
          storage.voices.write(name, bytes).catch(failedToWrite),
      },
      toAac,
    };
  };
}

async function loadEditor(
  storage: EditorStorage,
  id?: string,
  createdAt?: string,
): Promise<Editor> {
  if (id === undefined)
    return new Editor(storage, newDraft(randomUUID(), new Date()), false);

  const draft = await storage.unfinished.readReflection(id);
  if (draft) return new Editor(storage, draft, true);
  const record = await storage.readReflection(id);
  if (record) return new Editor(storage, draftOf(record), false);
  if (createdAt === undefined)
    throw new Error("This reflection has been deleted.");
  return new Editor(storage, newDraft(id, new Date(createdAt)), false);
}

/** Where a reflection has an editor. It goes by its time, which stays the same when a conflict gives it a new id. */
export function whereEdited(
  createdAt: string,
): AppThunk<Promise<"here" | "otherTab" | "nowhere">> {
  return async (_dispatch, _getState, { account: { editors } }) => {
    if ([...editors].some(({ state }) => state.draft.createdAt === createdAt))
      return "here";
    return (await isMarkedEdited(createdAt)) ? "otherTab" : "nowhere";
  };
}

export interface OpenEditor {
  editor: Editor;
  /** Saves it, and lets it finish its recording with no screen. */
  close(): Promise<void>;
}

/**
 * The one editor of a reflection or its draft, or one for a new reflection. With `createdAt`, a
 * reflection that isn't there is begun under that id.
 */
export function openEditor(
  id?: string,
  createdAt?: string,
): AppThunk<Promise<OpenEditor>> {
  return async (dispatch, _getState, { account: { editors, closed } }) => {
    const inUse = (): Editor | undefined =>
      [...editors].find(
        ({ state, abandoned }) => state.draft.id === id && !abandoned,
      );
    const loaded =
      inUse() ?? (await loadEditor(dispatch(editorStorage()), id, createdAt));
    const editor = inUse() ?? loaded;
    editor.users += 1;
    editors.add(editor);
    // The editor saves as the account closes. If it has closed already, there is nothing left to listen for.
    const stopListening = closed.aborted
      ? null
      : dispatch(
          whenAccountCloses((erased) =>
            erased ? editor.abandon() : void editor.save(),
          ),
        );
    const unmark = await markEdited(editor.state.draft.createdAt);

    async function close(): Promise<void> {
      if (!closed.aborted) {
        await editor.save();
        await editor.convertTake();
      }
      stopListening?.();
      unmark();
      if (--editor.users === 0) editors.delete(editor);
    }
    return { editor, close };
  };
}
