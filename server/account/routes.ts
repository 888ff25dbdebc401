import * as z from "zod/mini";

import { PLAN_DAYS } from "../../src/lib/premium/entitlement";
import {
  entitlementSchema,
  reminderTimeSchema,
  userSchema,
} from "../../src/lib/schemas/account";
import type { Context } from "../context";
import { deleteAccount } from "./deletion";
import {
  grantEntitlement,
  type ProductId,
  readEntitlement,
} from "./entitlements";
import { isTimezone } from "./timezone";
import { readUser, updateUser } from "./users";
import type { Api } from "../http/api";
import { NO_CONTENT } from "../http/schemas";

const PRODUCTS = Object.keys(PLAN_DAYS) as ProductId[];

const purchaseSchema = z.extend(entitlementSchema, {
  productId: z.enum(PRODUCTS, `A product is one of ${PRODUCTS.join(", ")}.`),
  expiresAt: z.optional(entitlementSchema.shape.expiresAt),
  status: z.optional(entitlementSchema.shape.status),
});

const accountChangesSchema = z.partial(
  z.object({
    timezone: z
      .string()
      .check(z.refine(isTimezone, "A time zone must be like Europe/Paris.")),
    reminderTime: z.nullable(reminderTimeSchema),
  }),
);

export function accountRoutes(api: Api, context: Context): void {
  const { now } = context;

  api.get(
    "/account",
    {
      schema: { summary: "The signed-in user", response: { 200: userSchema } },
    },
    ({ member }) => member.read(readUser),
  );

  api.put(
    "/account",
    {
      schema: {
        summary: "Change the time zone or the reminder time",
        body: accountChangesSchema,
        response: { 200: userSchema },
      },
    },
    ({ member, body }) =>
      member.write(async (scope) => {
        await updateUser(scope, body);
        return readUser(scope);
      }),
  );

  api.delete(
    "/account",
    {
      config: { rateLimit: false },
      schema: {
        summary: "Delete the account, its records and its voice notes",
        response: NO_CONTENT,
      },
    },
    async ({ member }, reply) => {
      await deleteAccount(context, member);
      return reply.code(204).send();
    },
  );

  const response = { 200: z.nullable(entitlementSchema) };
  api.get(
    "/entitlement",
    { schema: { summary: "The stored entitlement, or null", response } },
    ({ member }) => member.read((scope) => readEntitlement(scope, now())),
  );

  api.put(
    "/entitlement",
    { schema: { summary: "Store a purchase", body: purchaseSchema, response } },
    ({ member, body }) =>
      member.write(async (scope) => {
        await grantEntitlement(scope, body, now());
        return readEntitlement(scope, now());
      }),
  );
}
