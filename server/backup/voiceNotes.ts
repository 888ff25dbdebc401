import { existsSync } from "node:fs";
import { join } from "node:path";

import type { Config } from "../config";
import { copyDurably } from "./copy";
import type { Scope } from "../db/member";
import { flush, makePrivateFolder } from "../files";
import type { Transact } from "./engine";
import { findRecords, rowsOf } from "../records/store";
import { voiceFileOf } from "../voice/discard";
import { voiceFolder, voiceRoot } from "../voice/files";

export interface NamedNote {
  /** Its reflection's. */
  id: string;
  name: string;
  wasUploaded: boolean;
}

/** The files that a member's reflections name. Their text can be gigabytes, so one is read at a time. */
export async function notesOf(scope: Scope): Promise<NamedNote[]> {
  const spoken = await rowsOf(scope, "reflections")
    .select("id")
    .where("data", "like", '%"voicePath":"%')
    .execute();
  const notes = [];
  for (const { id } of spoken) {
    const [reflection] = await findRecords(scope, "reflections", [id]);
    const name = voiceFileOf(reflection);
    if (name && reflection && !reflection.deleted)
      notes.push({ id, name, wasUploaded: reflection.voiceStored });
  }
  return notes;
}

/**
 * Copies the voice files that the staged database names, and no others, each from the first media
 * folder of `sources` that has it. Returns how many should have been there and were not.
 */
export async function copyVoiceNotes(
  staged: Transact,
  sources: Config[],
  target: Config,
  signal: AbortSignal,
): Promise<number> {
  await makePrivateFolder(voiceRoot(target));
  const users = await staged((queries) =>
    queries.selectFrom("users").select("id").execute(),
  );
  let missing = 0;
  for (const { id: userId } of users) {
    const notes = await staged(
      (queries) => notesOf({ queries, userId }),
      userId,
    );
    if (notes.length === 0) continue;
    const folder = voiceFolder(target, userId);
    await makePrivateFolder(folder);
    for (const { name, wasUploaded } of notes) {
      signal.throwIfAborted();
      const file = sources
        .map((source) => join(voiceFolder(source, userId), name))
        .find(existsSync);
      if (file) await copyDurably(file, join(folder, name));
      else if (wasUploaded) missing += 1;
    }
    await flush(folder);
  }
  await flush(voiceRoot(target));
  return missing;
}
