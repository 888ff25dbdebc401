import { DAY_MS } from "../../src/lib/calendar";
import {
  entitlementStatus,
  PLAN_DAYS,
} from "../../src/lib/premium/entitlement";
import type { Entitlement } from "../../src/lib/schemas/account";
import type { Scope } from "../db/member";

export type ProductId = keyof typeof PLAN_DAYS;

export async function readEntitlement(
  { queries, userId }: Scope,
  now: Date,
): Promise<Entitlement | null> {
  const stored = await queries
    .selectFrom("entitlements")
    .select(["product_id as productId", "expires_at as expiresAt"])
    .where("user_id", "=", userId)
    .executeTakeFirst();
  if (!stored) return null;
  const status = entitlementStatus(stored.expiresAt, now);
  return { userId, ...stored, status };
}

/** Grants the plan, or as much of it as is asked, and never shortens what is stored. */
export async function grantEntitlement(
  { queries, userId }: Scope,
  { productId, expiresAt }: { productId: ProductId; expiresAt?: string },
  now: Date,
): Promise<void> {
  const latest = now.getTime() + PLAN_DAYS[productId] * DAY_MS;
  const asked = expiresAt ? Date.parse(expiresAt) : latest;
  const grant = {
    product_id: productId,
    expires_at: new Date(Math.min(asked, latest)).toISOString(),
  };
  await queries
    .insertInto("entitlements")
    .values({ user_id: userId, ...grant })
    .onConflict((conflict) =>
      conflict
        .column("user_id")
        .doUpdateSet(grant)
        .where("entitlements.expires_at", "<", grant.expires_at),
    )
    .execute();
}
