import * as z from "zod/mini";

import { catalogueId, timestamp, userId } from "./fields";

/** Folds full-width forms, and drops the invisible marks that pasted text brings along. */
function plain(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
}

/** The zero of each run of digits that phone keyboards type: Arabic, Persian, the Indic scripts, Thai, Lao, Burmese, Khmer. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0x1040, 0x17e0,
];

/** Digits as people type them ("123 456", "123-456", "١٢٣") in ASCII. Anything else is left to fail a check. */
export function asciiDigits(typed: string): string {
  return plain(typed)
    .replace(/[\s\p{Pd}]/gu, "")
    .replace(/\p{Nd}/gu, (digit) => {
      const point = digit.charCodeAt(0);
      const zero = ZEROS.find((start) => point >= start && point < start + 10);
      return zero === undefined ? digit : String(point - zero);
    });
}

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

/** The reply to a sign-in. */
export interface Credentials {
  token: string;
  user: User;
}
