import * as z from "zod/mini";

import type { Documents } from "../storage/documents";
import { DELETION_MARK_KEY } from "../storage/keys";

/** Marks a deletion whose outcome isn't known yet, in case the app stops. It never rejects, so full storage can't stop a deletion. */
export function setDeletionMark(
  documents: Documents,
  marked: boolean,
): Promise<void> {
  return (
    marked
      ? documents.write(DELETION_MARK_KEY, true)
      : documents.remove(DELETION_MARK_KEY)
  ).catch(() => undefined);
}

export async function hasDeletionMark(documents: Documents): Promise<boolean> {
  return (
    (await documents.read(DELETION_MARK_KEY, z.boolean()).catch(() => null)) ??
    false
  );
}
