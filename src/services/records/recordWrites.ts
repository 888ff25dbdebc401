import type * as z from "zod/mini";

import { localDateOf } from "@/src/lib/calendar";
import { hasCome } from "@/src/lib/progress/streak";
import {
  combineMoods,
  combineSessions,
  sameContent,
} from "@/src/lib/records/content";
import { splitOff, withVoiceOf } from "@/src/lib/records/merge";
import { nextRevision } from "@/src/lib/records/revision";
import { sameJson } from "@/src/lib/sameJson";
import {
  moodSchema,
  reflectionSchema,
  sessionSchema,
  type Deletion,
  type MoodEntry,
  type RecordOf,
  type Reflection,
  type Session,
} from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import type { AccountStorage } from "../storage/accountStorage";
import { unsent, type RowOf } from "./row";
import { unreadable } from "../storage/storageError";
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

/** Saves an edit of `base`, or a new check-in. If it changed elsewhere meanwhile, the two edits combine. */
export async function writeMood(
  account: AccountStorage,
  edit: z.input<typeof moodSchema>,
  base?: MoodEntry,
): Promise<void> {
  const checked = moodSchema.parse(edit);
  const { writer } = await account.author();
  await updateOne(account.tables.moods, checked.id, (stored) => {
    const live = stored && !stored.record.deleted ? stored.record : null;
    const unseen = live && !(base && sameContent(live, base));
    const record = unseen ? combineMoods(checked, live) : checked;
    if (live && sameContent(live, record)) return [];
    const parents = [checked.revision, stored?.record.revision ?? {}];
    return [unsent({ ...record, revision: nextRevision(writer, ...parents) })];
  });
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
        ...withVoiceOf(stored?.record, saved),
        revision: nextRevision(
          author.writer,
          saved.revision,
          stored?.record.revision ?? {},
        ),
      };
    }
    return [unsent(saved)];
  });
  if (replacedVoice !== saved.voicePath)
    await account.releaseVoices([replacedVoice]);
  return saved;
}

/** Resolves to false, and deletes nothing, when the record is no longer the version that the member has `seen`. */
async function writeDeletion<K extends "moods" | "reflections">(
  account: AccountStorage,
  kind: K,
  seen: RecordOf[K],
  markerOf: (deletion: Deletion) => RecordOf[K],
): Promise<boolean> {
  let gone = true;
  const { writer } = await account.author();
  await updateOne(account.tables[kind], seen.id, (stored) => {
    if (!stored || stored.record.deleted) return [];
    gone = sameContent(stored.record, seen);
    if (!gone) return [];
    const { id, userId } = stored.record;
    const revision = nextRevision(writer, stored.record.revision);
    return [unsent(markerOf({ id, userId, revision, deleted: true }))];
  });
  return gone;
}

export function writeMoodDeletion(
  account: AccountStorage,
  seen: MoodEntry,
): Promise<boolean> {
  // A day that hasn't come gave no streak, and must give none when it does.
  const counted = hasCome(seen.localDate, localDateOf(new Date()));
  return writeDeletion(account, "moods", seen, (deletion) => ({
    ...deletion,
    localDate: counted ? seen.localDate : null,
  }));
}

export async function writeReflectionDeletion(
  account: AccountStorage,
  seen: Reflection,
): Promise<boolean> {
  const gone = await writeDeletion(
    account,
    "reflections",
    seen,
    (deletion) => deletion,
  );
  await account.releaseVoices([seen.voicePath]);
  return gone;
}
