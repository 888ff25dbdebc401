import { isTooShort } from "@/src/lib/journal/take";
import { whenNotPacing } from "@/src/services/backgroundWork";
import { exclusively } from "@/src/services/storage/exclusive";

import { notify, unreadableRowsChanged } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { openEditor, whereEdited, type OpenEditor } from "./editors";

/** Reads the unfinished work into the store, or reports that it can't. */
export function showUnfinished(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await account.storage.unfinished
      .read()
      .catch(() => dispatch(unreadableRowsChanged(true)));
  };
}

/** Opens an editor on each draft that has none. The lock keeps two tabs from both taking one. */
function openLeftDrafts(): AppThunk<Promise<OpenEditor[]>> {
  return (dispatch, getState, { account }) =>
    exclusively(`left-drafts-${account.userId}`, async () => {
      await dispatch(showUnfinished());
      const left = [];
      for (const { id, createdAt } of getState().unfinished?.reflections ?? [])
        if ((await dispatch(whereEdited(createdAt))) === "nowhere")
          left.push(id);
      const opened = await Promise.all(
        left.map((id) => dispatch(openEditor(id)).catch(() => null)),
      );
      return opened.filter((each) => each !== null);
    });
}

/**
 * Takes each reflection's draft as far as it can go: its text is saved, its recording converted, and
 * it is moved aside from a newer version. Whatever fails stays as it is, for the next call.
 */
export function finishDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await whenNotPacing();
    if (account.closed.aborted) return;
    for (const editor of account.editors) void editor.convertTake();
    const opened = await dispatch(openLeftDrafts());
    await Promise.all(
      opened.map(({ editor, close }) => editor.catchUp().then(close)),
    );
  };
}

/** Gives a recording to its reflection, or to a new one if that has a voice note by now. */
function recover(name: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    const { unfinished } = account.storage;
    const { recordings, unreadable } = await unfinished.read();
    if (unreadable.includes(name)) return;
    // One with no label was saved already, or is another account's.
    const label = recordings.find((each) => each.name === name);
    const isSpooled = (await unfinished.spool.names()).includes(name);
    const take = label && isSpooled && (await unfinished.spool.read(name));
    if (!take || isTooShort(take)) return unfinished.unspool(name);

    const { reflectionId: id, createdAt } = label;
    // An editor in another tab may be holding it until there is room.
    if ((await dispatch(whereEdited(createdAt))) === "otherTab") return;
    let opened = await dispatch(openEditor(id, createdAt));
    const { draft } = opened.editor.state;
    if (draft.voicePath || (draft.take && draft.take.name !== name)) {
      void opened.close();
      opened = await dispatch(openEditor());
    }
    if (await opened.editor.addVoice(take))
      dispatch(
        notify("A recording was cut short. It is saved in its reflection."),
      );
    void opened.close();
  };
}

/** Puts what a killed app had recorded into its reflection. Whatever fails is left for the next launch. */
export function recoverRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    const labelled = getState().unfinished?.recordings ?? [];
    const names = new Set([
      ...(await account.storage.unfinished.spool.names()),
      ...labelled.map(({ name }) => name),
    ]);
    // A tab that is still recording holds the lock of that name.
    await Promise.allSettled(
      [...names].map((name) =>
        exclusively(name, () => dispatch(recover(name))),
      ),
    );
  };
}
