import { DAY_MS } from "../calendar";
import type { Entitlement } from "../schemas/account";

/** How many days each product grants. */
export const PLAN_DAYS = {
  premium_monthly: 30,
  premium_supporter: 30,
} as const;
export const GRACE_DAYS = 3;

/** In milliseconds, like `Date.now()`. */
export function graceEnd(expiresAt: string): number {
  return Date.parse(expiresAt) + GRACE_DAYS * DAY_MS;
}

export function entitlementStatus(
  expiresAt: string,
  now: Date,
): Entitlement["status"] {
  if (now.getTime() < Date.parse(expiresAt)) return "active";
  return now.getTime() < graceEnd(expiresAt) ? "grace" : "expired";
}

/** Goes by the date too, so that a stored "active" runs out on a device that stays offline. */
export function unlocksPremium(
  entitlement: Entitlement | null,
  now: Date,
): boolean {
  return (
    entitlement !== null &&
    entitlement.status !== "expired" &&
    entitlementStatus(entitlement.expiresAt, now) !== "expired"
  );
}
