import * as z from "zod/mini";

import { lockSettingsSchema, type LockSettings } from "@/src/lib/lock/settings";

import type { Documents } from "../storage/documents";

const OFFERED_KEY = "lockOffered";
const TIMEOUT_KEY = "lockTimeout";

/** Whether Lock setup has yet to be offered to this account on this device. From now on it has been. */
export async function takeSetupOffer(documents: Documents): Promise<boolean> {
  if (await documents.read(OFFERED_KEY, z.boolean()).catch(() => true))
    return false;
  // If this can't be stored, the offer is only made again.
  documents.write(OFFERED_KEY, true).catch(() => undefined);
  return true;
}

export function offerSetupAgain(documents: Documents): Promise<void> {
  return documents.remove(OFFERED_KEY);
}

type Timeout = LockSettings["timeoutMin"];

/** Keeps the timeout of a lock whose PIN was forgotten, for the lock that replaces it. */
export function keepTimeout(documents: Documents, timeoutMin: Timeout): void {
  documents.write(TIMEOUT_KEY, timeoutMin).catch(() => undefined);
}

export function readKeptTimeout(documents: Documents): Promise<Timeout | null> {
  return documents
    .read(TIMEOUT_KEY, lockSettingsSchema.shape.timeoutMin)
    .catch(() => null);
}

export function dropKeptTimeout(documents: Documents): void {
  documents.remove(TIMEOUT_KEY).catch(() => undefined);
}
