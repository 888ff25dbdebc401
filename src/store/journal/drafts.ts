import { createAction } from "@reduxjs/toolkit";

import { draftSchema, type Draft } from "@/src/lib/journal/draft";
import type { Reflection } from "@/src/lib/schemas/records";
import { DRAFT_PREFIX } from "@/src/services/storage/accountStorage";

import { unreadableRowsChanged } from "../slices/statusSlice";
import type { AppThunk } from "../types";

export const draftsChanged = createAction("drafts/changed");

/** The stored reflection, or null when there is none. */
export function readReflection(
  id: string,
): AppThunk<Promise<Reflection | null>> {
  return async (_dispatch, _getState, { account: { storage } }) => {
    const { reflections } = storage.tables;
    if (!reflections.get(id)) await storage.load();
    const record = reflections.get(id)?.record;
    return record && !record.deleted ? record : null;
  };
}

export function readDraft(id: string): AppThunk<Promise<Draft | null>> {
  return (_dispatch, _getState, { account }) =>
    account.storage.documents.read(DRAFT_PREFIX + id, draftSchema);
}

/** Those that can't be read are reported, and left as they are. */
export function readDrafts(): AppThunk<Promise<Draft[]>> {
  return async (dispatch, _getState, { current }) => {
    if (!current) return [];
    const { storage } = current;
    const keys = await storage.documents.keys(DRAFT_PREFIX).catch(() => {
      dispatch(unreadableRowsChanged(true));
      return [];
    });
    const drafts = await Promise.all(
      keys.map((key) => storage.readOrReport(key, draftSchema)),
    );
    return drafts.filter((draft) => draft !== null);
  };
}

export function writeDraft(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await account.storage.documents.write(DRAFT_PREFIX + draft.id, draft);
    dispatch(draftsChanged());
  };
}

export function removeDraft(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await account.storage.documents.remove(DRAFT_PREFIX + id);
    dispatch(draftsChanged());
  };
}
