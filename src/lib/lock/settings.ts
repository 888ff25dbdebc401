import * as z from "zod/mini";

import { timestamp } from "../schemas/fields";

export const LOCK_TIMEOUTS = [0, 1, 5] as const;
export const PIN_TRIES = 5;
const PIN_WAIT_MS = 60_000;

export const lockSettingsSchema = z.object({
  enabled: z.literal(true),
  method: z.enum(["biometric", "pin"]),
  pinHash: z.string(),
  pinSalt: z.string(),
  /** Unknown for a PIN that 0.1.0 stored, until it is next entered. */
  pinLength: z.optional(z.int()),
  timeoutMin: z.literal(LOCK_TIMEOUTS),
  failedCount: z.int(),
  /** Set during the wait after wrong PINs. It only names that wait: the clock can be changed, so `waitLeftMs` ends it. */
  lockedUntil: z.nullable(timestamp),
  /** The part of the wait that the app hasn't yet seen pass. */
  waitLeftMs: z.number(),
});

/** A lock that is turned off has no settings at all. */
export type LockSettings = z.infer<typeof lockSettingsSchema>;

export const NO_FAILURES = { failedCount: 0, lockedUntil: null, waitLeftMs: 0 };

/** The settings after one more wrong PIN. The last try begins a wait. */
export function afterWrongPin(settings: LockSettings, now: Date): LockSettings {
  const failedCount = settings.failedCount + 1;
  if (failedCount < PIN_TRIES) return { ...settings, failedCount };
  return {
    ...settings,
    failedCount,
    lockedUntil: new Date(now.getTime() + PIN_WAIT_MS).toISOString(),
    waitLeftMs: PIN_WAIT_MS,
  };
}

/** The settings once only `leftMs` of the wait remain. Its end gives back every try. */
export function afterWaiting(
  settings: LockSettings,
  leftMs: number,
): LockSettings {
  return leftMs > 0
    ? { ...settings, waitLeftMs: Math.min(settings.waitLeftMs, leftMs) }
    : { ...settings, ...NO_FAILURES };
}
