import { unlocksPremium } from "@/src/lib/premium/entitlement";
import type { Entitlement } from "@/src/lib/schemas/account";
import type {
  BillingService,
  Plan,
} from "@/src/services/premium/billingService";

import { changeDocument } from "../documents";
import { entitlementSlice } from "../slices/entitlementSlice";
import type { AppThunk, OpenAccount } from "../types";

/** Store billing takes the local version's place here. */
async function billingFor({ api }: OpenAccount): Promise<BillingService> {
  const { createLocalBilling } =
    await import("@/src/services/premium/localBilling").catch(() => {
      throw new Error("The plans couldn't be loaded. Check your connection.");
    });
  return createLocalBilling(api);
}

export function fetchPlans(): AppThunk<Promise<Plan[]>> {
  return async (_dispatch, _getState, { account }) =>
    (await billingFor(account)).getPlans();
}

/** Resolves to whether premium is now unlocked. */
function obtain(
  ask: (billing: BillingService) => Promise<Entitlement | "cancelled" | null>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { account }) => {
    const before = getState().entitlement.value;
    const answer = await ask(await billingFor(account));
    if (answer === "cancelled") return false;
    const unlocks = unlocksPremium(answer, new Date());
    // A slow "none" mustn't undo a purchase made meanwhile.
    await dispatch(
      changeDocument(entitlementSlice, (now) =>
        unlocks || now === before ? answer : now,
      ),
    );
    if (!unlocks && answer?.status === "active")
      throw new Error(
        "Premium is active, but this device's date is past its end. Correct the date.",
      );
    return unlocks;
  };
}

/** The server has refused what the device took to be unlocked. */
export const expirePremium = (): AppThunk<Promise<unknown>> =>
  changeDocument(
    entitlementSlice,
    (now) => now && { ...now, status: "expired" as const },
  );

export const buyPlan = (planId: string): AppThunk<Promise<boolean>> =>
  obtain((billing) => billing.purchase(planId));

export const restorePurchase = (): AppThunk<Promise<boolean>> =>
  obtain((billing) => billing.restore());

export const refreshEntitlement = (): AppThunk<Promise<boolean>> =>
  obtain((billing) => billing.getEntitlement());
