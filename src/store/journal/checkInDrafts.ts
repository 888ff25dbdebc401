import * as z from "zod/mini";

import {
  checkInDraftSchema,
  type CheckInDraft,
} from "@/src/lib/journal/checkIn";
import { sameJson } from "@/src/lib/sameJson";
import type { Documents } from "@/src/services/storage/documents";
import { exclusively } from "@/src/services/storage/exclusive";

import type { AppThunk } from "../types";

/** 0.1.0 stored one draft here, and only its note. */
const KEY = "checkInNote";
const storedSchema = z.union([z.array(checkInDraftSchema), z.string()]);

async function read(documents: Documents): Promise<CheckInDraft[]> {
  const stored = (await documents.read(KEY, storedSchema)) ?? [];
  if (typeof stored !== "string") return stored;
  return stored.trim()
    ? [{ id: KEY, editOf: null, tags: [], note: stored }]
    : [];
}

export function readCheckInDrafts(): AppThunk<Promise<CheckInDraft[]>> {
  return (_dispatch, _getState, { account }) =>
    exclusively(KEY, () => read(account.storage.documents));
}

/** Stores a draft, or with null removes it. */
export function setCheckInDraft(
  id: string,
  draft: CheckInDraft | null,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { account }) =>
    exclusively(KEY, async () => {
      const { documents } = account.storage;
      const before = await read(documents);
      const after = before.filter((each) => each.id !== id).concat(draft ?? []);
      if (!sameJson(after, before)) await documents.write(KEY, after);
    });
}
