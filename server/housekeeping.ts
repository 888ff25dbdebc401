import { finishPendingDeletions } from "./account/deletion";
import { soundsFolder } from "./catalogue/soundStore";
import type { Context } from "./context";
import { describeForLog } from "./errors";
import { removeAbandonedWrites } from "./files";
import { removeDiscardedFiles } from "./voice/discard";
import { voiceRoot } from "./voice/files";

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

async function removePartialFiles({ config, now }: Context): Promise<void> {
  for (const root of [voiceRoot(config), soundsFolder(config)])
    await removeAbandonedWrites(root, now());
}

const CHORES = [
  finishPendingDeletions,
  removeDiscardedFiles,
  removeExpiredRows,
  removePartialFiles,
];

/** Finishes what a crash cut short, and drops what has expired. A chore that fails waits for next time. */
export async function keepHouse(context: Context): Promise<void> {
  for (const chore of CHORES) {
    await chore(context).catch((error: unknown) =>
      context.report(`Housekeeping failed: ${describeForLog(error)}`),
    );
  }
}
