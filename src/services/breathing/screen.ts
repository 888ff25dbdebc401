import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createSerialQueue } from "@/src/lib/serialQueue";

import { lowerBrightness } from "./brightness";

/** Turns an effect on and off in the order asked, however slowly the device answers. One that it refuses is passed over. */
function switchFor(
  turnOn: () => Promise<() => Promise<void>>,
): (on: boolean) => void {
  const enqueue = createSerialQueue();
  let turnOff: (() => Promise<void>) | null = null;
  return (on) => {
    enqueue(async () => {
      if (on) turnOff ??= await turnOn();
      else {
        const undo = turnOff;
        turnOff = null;
        await undo?.();
      }
    }).catch(() => undefined);
  };
}

const TAG = "breathing";

export const setAwake = switchFor(async () => {
  await activateKeepAwakeAsync(TAG);
  return () => deactivateKeepAwake(TAG);
});

export const setDim = switchFor(lowerBrightness);
