import * as z from "zod/mini";

import { catalogueId, timestamp, userId } from "./fields";

export const reminderTimeSchema = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "A time must be like 08:30."));

export const userSchema = z.object({
  id: userId,
  email: z.string(),
  createdAt: timestamp,
  timezone: z.string(),
  premiumUntil: z.nullable(timestamp),
  reminderTime: z.nullable(reminderTimeSchema),
  deletedRequestedAt: z.nullable(timestamp),
});

export const entitlementSchema = z.object({
  userId: z.optional(userId),
  productId: catalogueId,
  status: z.enum(["active", "grace", "expired"]),
  expiresAt: timestamp,
});

export type User = z.infer<typeof userSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

/** "unknown" is an account that this server never had, or lost to a restore. */
export type AccountStatus = "active" | "deleted" | "unknown";

/** The reply to a sign-in. */
export interface Credentials {
  token: string;
  user: User;
}
