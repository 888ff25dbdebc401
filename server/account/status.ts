import * as z from "zod/mini";

import type { AccountStatus } from "../../src/lib/schemas/account";
import { id } from "../../src/lib/schemas/fields";
import { hashOf } from "../auth/hash";
import type { Context } from "../context";
import type { Queries } from "../db/database";
import type { Api } from "../http/api";

async function statusOf(
  queries: Queries,
  userId: string,
): Promise<AccountStatus> {
  const user = await queries
    .selectFrom("users")
    .select("deleted_requested_at")
    .where("id", "=", userId)
    .executeTakeFirst();
  if (user) return user.deleted_requested_at === null ? "active" : "deleted";

  const deleted = await queries
    .selectFrom("deleted_accounts")
    .select("id_hash")
    .where("id_hash", "=", hashOf(userId))
    .executeTakeFirst();
  return deleted ? "deleted" : "unknown";
}

/** For a device that holds an account's records but no working token. The random id is its proof. */
export function accountStatusRoute(api: Api, { db }: Context): void {
  api.post(
    "/auth/account-status",
    {
      schema: {
        summary: "Whether an account is active, deleted or unknown here",
        body: z.object({ userId: id }),
        response: {
          200: z.object({ status: z.enum(["active", "deleted", "unknown"]) }),
        },
      },
    },
    async ({ body }) => ({
      status: await db.read((queries) => statusOf(queries, body.userId)),
    }),
  );
}
