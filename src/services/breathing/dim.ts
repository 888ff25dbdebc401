import { createSerialQueue } from "@/src/lib/serialQueue";

import { lowerBrightness } from "./brightness";

const enqueue = createSerialQueue();
let restore: (() => Promise<void>) | null = null;

/** Lowers and restores the brightness in the order asked, however slowly the device answers. A refusal is passed over. */
export function setDim(on: boolean): void {
  enqueue(async () => {
    if (on) restore ??= await lowerBrightness();
    else {
      const undo = restore;
      restore = null;
      await undo?.();
    }
  }).catch(() => undefined);
}
