import { removeVoiceFile, voiceFileName } from "./files";
import { KINDS } from "../../src/lib/records/kinds";
import type { RecordOf } from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import { measureVoices } from "../account/quota";
import type { Context } from "../context";
import type { Scope } from "../db/member";

/** The name on disk of the record's voice note, if it names one. */
export function voiceFileIn<K extends RecordKind>(
  kind: K,
  record: RecordOf[K] | undefined,
): string | undefined {
  const spoken = record && KINDS[kind].spoken(record);
  return spoken ? voiceFileName(spoken.id, spoken.voicePath) : undefined;
}

export const voiceFileOf = (
  reflection: RecordOf["reflections"] | undefined,
): string | undefined => voiceFileIn("reflections", reflection);

/** Marks voice files for removal. Call it in the transaction that drops them, so that a crash neither loses a file nor leaves one. */
export async function discardVoiceFiles(
  { queries, userId }: Scope,
  names: string[],
): Promise<void> {
  if (names.length === 0) return;
  await queries
    .insertInto("discarded_files")
    .values(names.map((name) => ({ user_id: userId, name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Takes one member's discarded files off the disk, or everyone's. */
export async function removeDiscardedFiles(
  context: Context,
  userId?: string,
): Promise<void> {
  const { config, db } = context;
  const all = db.queries.selectFrom("discarded_files").selectAll();
  const files = await (
    userId ? all.where("user_id", "=", userId) : all
  ).execute();
  for (const { user_id, name } of files)
    await removeVoiceFile(config, user_id, name);
  if (files.length === 0) return;

  await db.write(async (queries) => {
    for (const { user_id, name } of files) {
      await queries
        .deleteFrom("discarded_files")
        .where("user_id", "=", user_id)
        .where("name", "=", name)
        .execute();
    }
  });
  for (const owner of new Set(files.map(({ user_id }) => user_id)))
    await measureVoices(context, owner);
}
