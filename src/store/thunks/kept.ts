import type * as z from "zod/mini";

import { sameJson } from "@/src/lib/sameJson";
import { exclusively } from "@/src/services/storage/exclusive";

import { KEPT, keptChanged, keptLoaded, type Kept } from "../slices/keptSlice";
import type { AppThunk } from "../types";

const QUEUE = "kept";

export function loadKept(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { account }) =>
    exclusively(QUEUE, async () => {
      const entries = await Promise.all(
        Object.entries<z.ZodMiniType>(KEPT).map(async ([key, schema]) => {
          const value = await account.storage.readOrReport(key, schema);
          return value ? [[key, value]] : [];
        }),
      );
      if (!account.closed.aborted)
        dispatch(keptLoaded(Object.fromEntries(entries.flat())));
    });
}

/** Changes one value, from what it is when its turn comes. It shows once stored, and rejects if it can't be. */
export function keep<K extends keyof Kept>(
  key: K,
  change: (value: Kept[K]) => Kept[K],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { account }) =>
    exclusively(QUEUE, async () => {
      if (account.closed.aborted) return;
      const kept: Kept = getState().kept;
      const value = change(kept[key]);
      if (sameJson(value, kept[key])) return;
      await account.storage.documents.write(key, value);
      if (!account.closed.aborted) dispatch(keptChanged({ [key]: value }));
    });
}
