import { sql } from "kysely";

import { LIMITS } from "../../src/lib/limits";
import type { Config } from "../config";
import type { Context } from "../context";
import type { Member, Scope } from "../db/member";
import { isDiskLow } from "../disk";
import { ApiError, storageFull } from "../errors";
import { sizeOfVoiceFolder } from "../voice/files";

/** The marker of a record that never synced adds a little, which must not hold up real deletions. */
const ROOM_FOR_MARKERS_BYTES = 10e6;

function quotaExceeded(limit: string, advice = ""): ApiError {
  const message = `This account has reached its limit of ${limit} on the server. ${advice}`;
  return new ApiError(413, "quota_exceeded", message.trim());
}

const outOfRoom = ({ quotaBytes }: Config): ApiError =>
  quotaExceeded(
    quotaBytes < 1e9 ? `${quotaBytes / 1e6} MB` : `${quotaBytes / 1e9} GB`,
    "Delete some voice notes or reflections to make room.",
  );

async function readUsage({ queries, userId }: Scope) {
  const row = await queries
    .selectFrom("usage")
    .selectAll()
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return {
    records: row?.records ?? 0,
    bytes: Number(row?.record_bytes ?? 0) + Number(row?.voice_bytes ?? 0),
    voicesMeasured: row?.voice_bytes != null,
  };
}

/** A write of records. On a full account or a nearly full disk, one that adds to them is undone. */
export async function writeWithinQuota<T>(
  { config }: Context,
  member: Member,
  { onlyDeletes }: { onlyDeletes: boolean },
  work: (scope: Scope) => Promise<T>,
): Promise<T> {
  const diskIsLow = await isDiskLow(config);

  function refusalAt(bytes: number, records: number): ApiError | undefined {
    if (bytes >= config.quotaBytes + (onlyDeletes ? ROOM_FOR_MARKERS_BYTES : 0))
      return outOfRoom(config);
    if (onlyDeletes) return undefined;
    if (records >= LIMITS.accountRecords)
      return quotaExceeded(
        `${LIMITS.accountRecords.toLocaleString("en")} entries`,
      );
    return diskIsLow ? storageFull() : undefined;
  }

  return member.write(async (scope) => {
    const { bytes, records } = await readUsage(scope);
    const refusal = refusalAt(bytes, records);
    const result = await work(scope);
    if (refusal && (await readUsage(scope)).bytes > bytes) throw refusal;
    return result;
  });
}

/** Sets the count from the files themselves. An account without records has no count to set. */
export async function measureVoices(
  { config, db }: Context,
  userId: string,
): Promise<void> {
  const bytes = await sizeOfVoiceFolder(config, userId);
  await db.write(
    (queries) =>
      queries
        .updateTable("usage")
        .set({ voice_bytes: bytes })
        .where("user_id", "=", userId)
        .execute(),
    userId,
  );
}

/** Also counts a file that replaces itself, so the count can be too high until it is next measured. */
export async function countVoice(
  { queries, userId }: Scope,
  bytes: number,
): Promise<void> {
  await queries
    .updateTable("usage")
    .set({ voice_bytes: sql`voice_bytes + ${bytes}` })
    .where("user_id", "=", userId)
    .execute();
}

/** Throws unless a voice note of this size fits. Nobody is refused on the running count alone. */
export async function requireRoomForVoice(
  context: Context,
  member: Member,
  bytes: number,
): Promise<void> {
  const { config } = context;
  async function fits(): Promise<boolean> {
    const usage = await member.read(readUsage);
    return usage.voicesMeasured && usage.bytes + bytes <= config.quotaBytes;
  }

  if (await isDiskLow(config)) throw storageFull();
  if (await fits()) return;
  await measureVoices(context, member.id);
  if (!(await fits())) throw outOfRoom(config);
}
