import * as z from "zod/mini";

import {
  badgeSchema,
  streakSchema,
  type Badge,
  type Streak,
} from "@/src/lib/schemas/progress";
import type { SyncLink } from "@/src/services/records/link";
import type { Documents } from "@/src/services/storage/documents";
import { PROGRESS_KEY } from "@/src/services/storage/keys";

import { progressLearned, type Progress } from "../slices/progressSlice";
import { unreadableRowsChanged } from "../slices/statusSlice";
import type { AppThunk } from "../types";

const progressSchema = z.object({
  streak: streakSchema,
  badges: z.array(badgeSchema),
  fetched: z._default(z.boolean(), true),
});

/** The streak and badges as last stored, which Home shows before any record has been read. */
export function readProgress(documents: Documents): Promise<Progress | null> {
  return documents.read(PROGRESS_KEY, progressSchema);
}

export function storeProgress(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    const { documents } = account.storage;
    try {
      await readProgress(documents);
    } catch {
      dispatch(unreadableRowsChanged(true));
      return;
    }
    // A failed write loses nothing: the records and the server hold the same facts.
    if (!account.closed.aborted)
      await documents
        .write(PROGRESS_KEY, getState().progress)
        .catch(() => undefined);
  };
}

export function exchangeProgress({
  api,
  mayContinue,
}: SyncLink): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { streak, badges } = getState().progress;
    const [merged, { records }] = await Promise.all([
      api<Streak>("PUT", "/streak", { data: streak }),
      api<{ records: Badge[] }>("PUT", "/badges", {
        data: { records: badges },
      }),
    ]);
    await mayContinue();
    dispatch(
      progressLearned({ streak: merged, badges: records, fetched: true }),
    );
  };
}
