import { removeUnfinishedRecordings } from "@/src/services/voice/leftovers";

import type { AppThunk } from "../types";

export function recoverRecordings(): AppThunk<Promise<void>> {
  return removeUnfinishedRecordings;
}
