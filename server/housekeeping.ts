import { setTimeout as sleep } from "node:timers/promises";

import { continueDeletions } from "./account/deletion";
import { expireTokens } from "./auth/tokens";
import { soundsFolder } from "./catalogue/soundStore";
import type { Context } from "./context";
import { describeForLog } from "./errors";
import { removeAbandonedWrites } from "./files";
import { removeDiscardedFiles } from "./voice/discard";
import { voiceRoot } from "./voice/files";

/** The pause between rounds, short enough that what a member deletes is gone within a minute. */
const PAUSE_MS = 2000;
/** The same after a failure, which is likely to come again and to be reported again. */
const PAUSE_AFTER_FAILURE_MS = 30_000;
const EXPIRY_PAUSE_MS = 15 * 60_000;

type Chore = (context: Context) => Promise<void>;

const EXPIRING = [
  "sign_in_codes",
  "passkey_challenges",
  "rate_limits",
] as const;

async function removeExpiredRows({ db, now }: Context): Promise<void> {
  for (const table of EXPIRING) {
    await db.write((queries) =>
      queries
        .deleteFrom(table)
        .where("expires_at", "<=", now().toISOString())
        .execute(),
    );
  }
}

async function removePartialFiles({ config }: Context): Promise<void> {
  for (const root of [voiceRoot(config), soundsFolder(config)])
    await removeAbandonedWrites(root);
}

const ERASING: Chore[] = [
  continueDeletions,
  removeDiscardedFiles,
  removePartialFiles,
  ({ db }) => db.forgetDeleted(),
];
const EXPIRY: Chore[] = [removeExpiredRows, expireTokens];

/** A chore that fails waits for next time. Resolves to whether none did. */
async function doChores(context: Context, chores: Chore[]): Promise<boolean> {
  let allDone = true;
  for (const chore of chores) {
    await chore(context).catch((error: unknown) => {
      allDone = false;
      context.report(`Housekeeping failed: ${describeForLog(error)}`);
    });
  }
  return allDone;
}

/** One round: finishes what a crash cut short, erases what was deleted and drops what has expired. */
export async function keepHouse(context: Context): Promise<void> {
  await doChores(context, [...ERASING, ...EXPIRY]);
}

/** Repeats the chores, and resolves once `signal` has aborted and the last round has ended. */
export async function repeatHousekeeping(
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  async function repeat(chores: Chore[], pauseMs: number): Promise<void> {
    let wait = pauseMs;
    while (await sleep(wait, true, { signal }).catch(() => false))
      wait = (await doChores(context, chores))
        ? pauseMs
        : PAUSE_AFTER_FAILURE_MS;
  }
  await Promise.all([
    repeat(ERASING, PAUSE_MS),
    repeat(EXPIRY, EXPIRY_PAUSE_MS),
  ]);
}
