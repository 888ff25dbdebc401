import * as z from "zod/mini";

import { userSchema } from "../../src/lib/schemas/account";
import { id, timestamp } from "../../src/lib/schemas/fields";

// zod/mini has no messages of its own beyond "Invalid input".
z.config(z.locales.en());

export const NO_CONTENT = { 204: z.undefined() };
export const errorSchema = z.object({ code: z.string(), message: z.string() });
export const idParams = z.object({ id });
export const timezoneHint = z.optional(z.string().check(z.maxLength(100)));
export const credentialsSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export const passkeySchema = z.object({
  id: z.string(),
  createdAt: timestamp,
  lastUsedAt: z.nullable(timestamp),
});

export function listOf<T extends z.ZodMiniType>(
  record: T,
): z.ZodMiniObject<{ records: z.ZodMiniArray<T> }> {
  return z.object({ records: z.array(record) });
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Members read these as they are, and their messages already name the field. */
const TYPED_FIELDS = ["email", "code"];

/** The first thing that is wrong, with the field that it is in. */
export function describeIssues(
  issues: readonly { path: readonly PropertyKey[]; message?: string }[],
): string {
  const { path = [], message = "This isn't valid." } = issues[0] ?? {};
  const field = path.join(".").slice(0, 100);
  return field === "" || TYPED_FIELDS.includes(field)
    ? message
    : `${field}: ${message}`;
}
