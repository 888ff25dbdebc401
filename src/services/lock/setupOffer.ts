import * as z from "zod/mini";

import type { Documents } from "../storage/documents";

const OFFERED_KEY = "lockOffered";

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
