import { sql } from "kysely";

import type { Queries, Work } from "./database";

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

/**
 * Writes that arrive together share one transaction, and so one flush to disk. Each has a savepoint
 * of its own, so a failure undoes only that one, and none is acknowledged before the commit.
 */
export function groupCommits(db: Queries): <T>(work: Work<T>) => Promise<T> {
  const waiting: Job[] = [];

  async function commitWaiting(): Promise<void> {
    const jobs = waiting.splice(0);
    try {
      const settlers = await db.transaction().execute(async (queries) => {
        const done = [];
        for (const job of jobs) done.push(await runAlone(job, queries));
        return done;
      });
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
