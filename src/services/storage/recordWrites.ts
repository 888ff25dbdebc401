import { combineSessions, sameContent } from "@/src/lib/records/content";
import { splitOff } from "@/src/lib/records/merge";
import { nextRevision } from "@/src/lib/records/revision";
import { sameJson } from "@/src/lib/sameJson";
import {
  moodSchema,
  reflectionSchema,
  sessionSchema,
  type MoodEntry,
  type Reflection,
  type Session,
} from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import type { AccountStorage } from "./accountStorage";
import { unsent, type RowOf } from "./row";
import { unreadable } from "./storageError";
import type { Table } from "./table";

// Each of these checks its record, and resolves only once the device has stored it.

async function updateOne<K extends RecordKind>(
  table: Table<K>,
  id: string,
  change: (stored?: RowOf<K>) => RowOf<K>[],
): Promise<void> {
  if ((await table.update([id], change)).length > 0) throw unreadable();
}

/** Saving the same id again can only add time or flags to the one session. */
export async function writeSession(
  { tables }: AccountStorage,
  session: Session,
): Promise<void> {
  const checked = sessionSchema.parse(session);
  await updateOne(tables.sessions, checked.id, (stored) => {
    const record = stored ? combineSessions(stored.record, checked) : checked;
    return sameJson(record, stored?.record) ? [] : [unsent(record)];
  });
}

export async function writeMood(
  { tables }: AccountStorage,
  mood: MoodEntry,
): Promise<void> {
  const checked = moodSchema.parse(mood);
  await updateOne(tables.moods, checked.id, () => [unsent(checked)]);
}

/**
 * Saves an edit of `base`, which is null for a new reflection. If another device or tab changed
 * the reflection meanwhile, the edit is saved as a copy. Resolves to what was stored.
 */
export async function writeReflection(
  account: AccountStorage,
  base: Reflection | null,
  edit: Reflection,
): Promise<Reflection> {
  let saved = reflectionSchema.parse(edit);
  let replacedVoice: string | null = null;
  const author = await account.author();

  await updateOne(account.tables.reflections, saved.id, (stored) => {
    const live = stored && !stored.record.deleted ? stored.record : null;
    if (live && sameContent(live, saved)) {
      saved = live;
      return [];
    }
    if (live && !(base && sameContent(live, base))) {
      saved = splitOff(saved, author);
    } else {
      replacedVoice = live?.voicePath ?? null;
      saved = {
        ...saved,
        revision: nextRevision(
          author.writer,
          saved.revision,
          stored?.record.revision ?? {},
        ),
        voiceStored:
          live !== null &&
          live.voiceStored &&
          live.voicePath === saved.voicePath,
      };
    }
    return [unsent(saved)];
  });
  if (replacedVoice !== saved.voicePath)
    await account.releaseVoices([replacedVoice]);
  return saved;
}

export async function writeDeletion(
  account: AccountStorage,
  id: string,
): Promise<void> {
  let voice: string | null = null;
  const { writer } = await account.author();
  await updateOne(account.tables.reflections, id, (stored) => {
    if (!stored || stored.record.deleted) return [];
    const { userId, revision, voicePath } = stored.record;
    voice = voicePath;
    return [
      unsent({
        id,
        userId,
        revision: nextRevision(writer, revision),
        deleted: true,
      }),
    ];
  });
  await account.releaseVoices([voice]);
}
