import * as z from "zod/mini";

import type { Documents } from "../storage/documents";

const KEY = "deletionUnconfirmed";

/** Marks a deletion whose outcome isn't known yet, in case the app stops. Full storage doesn't hold a deletion up. */
export function setDeletionMark(
  documents: Documents,
  marked: boolean,
): Promise<void> {
  return (marked ? documents.write(KEY, true) : documents.remove(KEY)).catch(
    () => undefined,
  );
}

export async function hasDeletionMark(documents: Documents): Promise<boolean> {
  return (await documents.read(KEY, z.boolean()).catch(() => null)) ?? false;
}
