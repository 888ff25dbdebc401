import { sql } from "kysely";
import { setTimeout as sleep } from "node:timers/promises";

import { busy, codeOf } from "../errors";
import type { Queries, Work } from "./database";

const LOCK_WAIT_MS = 5000;
const LOCK_POLL_MS = 20;

interface Job {
  /** Does the work, and returns what tells the caller of it. */
  run: Work<() => void>;
  reject: (error: unknown) => void;
}

async function runAlone(job: Job, queries: Queries): Promise<() => void> {
  await sql`savepoint job`.execute(queries);
  const settle = await job.run(queries).catch(async (error: unknown) => {
    // A full disk ends the whole transaction, and then there is no savepoint to go back to.
    await sql`rollback to job`.execute(queries).catch(() => {
      throw error;
    });
    return () => job.reject(error);
  });
  await sql`release job`.execute(queries);
  return settle;
}

/** Tries again while another process, such as an editor's console, is writing. */
async function whenUnlocked<T>(transaction: () => Promise<T>): Promise<T> {
  for (let waited = 0; waited < LOCK_WAIT_MS; waited += LOCK_POLL_MS) {
    try {
      return await transaction();
    } catch (error) {
      if (!codeOf(error)?.startsWith("SQLITE_BUSY")) throw error;
    }
    await sleep(LOCK_POLL_MS);
  }
  throw busy();
}

/**
 * Writes that arrive together share one transaction, and so one flush to disk. Each has a savepoint
 * of its own, so a failure undoes only that one, and none is acknowledged before the commit.
 */
export function groupCommits(db: Queries): <T>(work: Work<T>) => Promise<T> {
  const waiting: Job[] = [];

  async function commitWaiting(): Promise<void> {
    const jobs = waiting.splice(0);
    try {
      const settlers = await whenUnlocked(() =>
        db.transaction().execute(async (queries) => {
          const done = [];
          for (const job of jobs) done.push(await runAlone(job, queries));
          return done;
        }),
      );
      for (const settle of settlers) settle();
    } catch (error) {
      for (const { reject } of jobs) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.length === 0) setImmediate(() => void commitWaiting());
      waiting.push({
        run: (queries) => work(queries).then((value) => () => resolve(value)),
        reject,
      });
    });
}
