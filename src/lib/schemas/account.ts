import * as z from "zod/mini";

import { asciiDigits, plain } from "../typed";
import { catalogueId, timestamp, userId } from "./fields";

const BAD_EMAIL = "Enter an email address like name@example.com.";
export const emailSchema = z.string(BAD_EMAIL).check(
  z.maxLength(254, BAD_EMAIL),
  z.overwrite((typed: string) => plain(typed).toLowerCase()),
  z.regex(
    /^[^\s\p{Cc}@,;:<>()[\]"\\]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u,
    BAD_EMAIL,
  ),
);

const BAD_CODE = "Enter the 6 digits from the email.";
export const codeSchema = z
  .string(BAD_CODE)
  .check(z.overwrite(asciiDigits), z.regex(/^\d{6}$/, BAD_CODE));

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
