import { setImmediate as letOthersRun } from "node:timers/promises";

import { accountDeleted } from "../errors";
import { createSerialQueues } from "../sharing";
import type { Database, Queries } from "./database";

/** A transaction on one member's rows. Every query made with it names `userId`. */
export interface Scope {
  queries: Queries;
  userId: string;
}

/** The only way from a route to a member's rows. */
export interface Member {
  id: string;
  read<T>(work: (scope: Scope) => Promise<T>): Promise<T>;
  write<T>(work: (scope: Scope) => Promise<T>): Promise<T>;
}

/** One transaction at a time for each member, so that none takes all the connections or the thread. */
const inTurn = createSerialQueues();

export function memberOf(db: Database, userId: string): Member {
  // Checked inside the transaction, for the request that was under way when its account was deleted.
  const scoped =
    <T>(work: (scope: Scope) => Promise<T>) =>
    async (queries: Queries): Promise<T> => {
      const user = await queries
        .selectFrom("users")
        .select("deleted_requested_at")
        .where("id", "=", userId)
        .executeTakeFirst();
      if (user?.deleted_requested_at !== null) throw accountDeleted();
      return work({ queries, userId });
    };

  return {
    id: userId,
    read: (work) =>
      inTurn(userId, async () => {
        await letOthersRun();
        return db.read(scoped(work), userId);
      }),
    write: (work) => inTurn(userId, () => db.write(scoped(work), userId)),
  };
}
