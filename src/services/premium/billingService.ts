import type { Entitlement } from "@/src/lib/schemas/account";

export interface Plan {
  id: string;
  name: string;
  /** Ready to show, with its currency and period. */
  price: string;
  description: string;
}

/** What the app needs of a store. Each call rejects with a message that can be shown. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement | "cancelled">;
  /** Finds an earlier purchase, at the member's request. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}
