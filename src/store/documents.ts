import { sameJson } from "@/src/lib/sameJson";
import { exclusively } from "@/src/services/storage/exclusive";

import type { DocumentSlice } from "./slices/documentSlice";
import { entitlementSlice } from "./slices/entitlementSlice";
import { healthSlice } from "./slices/healthSlice";
import { lastSoundSlice } from "./slices/lastSoundSlice";
import { reminderSlice } from "./slices/reminderSlice";
import type { AppThunk } from "./types";

function loadDocument<T>({
  key,
  schema,
  loaded,
}: DocumentSlice<string, T>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { account }) =>
    exclusively(`document-${key}`, async () => {
      dispatch(loaded(await account.storage.readOrReport(key, schema)));
    });
}

/** Reads each document slice from the open account's storage. */
export function loadDocuments(): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    Promise.all([
      dispatch(loadDocument(entitlementSlice)),
      dispatch(loadDocument(healthSlice)),
      dispatch(loadDocument(lastSoundSlice)),
      dispatch(loadDocument(reminderSlice)),
    ]);
}

/** Changes a document, from what it is when its turn comes. It shows once stored, and rejects if it can't be. */
export function changeDocument<Key extends string, T>(
  { key, changed }: DocumentSlice<Key, T>,
  change: (value: T) => NoInfer<T>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { account }) =>
    exclusively(`document-${key}`, async () => {
      const before = (getState() as object as Record<Key, { value: T }>)[key]
        .value;
      const value = change(before);
      if (sameJson(value, before)) return;
      await account.storage.documents.write(key, value);
      dispatch(changed(value));
    });
}
