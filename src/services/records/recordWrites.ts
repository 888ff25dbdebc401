import type * as z from "zod/mini";

import { localDateOf } from "@/src/lib/calendar";
import { hasCome } from "@/src/lib/progress/streak";
import { mergeCheckInEdits } from "@/src/lib/records/checkInEdits";
import {
  combineSessions,
  isLive,
  sameCheckIn,
  sameReflection,
} from "@/src/lib/records/content";
import { splitOff } from "@/src/lib/records/merge";
import { revisionOfEdit, type Conflict } from "@/src/lib/records/versions";
import { withoutLostVoice, withVoiceOf } from "@/src/lib/records/voice";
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

import { unsent, type RowOf } from "./row";
import type { Table } from "./table";
import type { AccountStorage } from "../storage/accountStorage";
import { StorageStalled, unreadable } from "../storage/storageError";

// Each of these checks its record, and resolves only once the device has stored it.

async function updateOne<K extends RecordKind>(
  table: Table<K>,
  id: string,
  change: (stored?: RowOf<K>) => RowOf<K>[],
): Promise<void> {
  let stalled = false;
  const left = await table.update([id], change, async ({ missed }) => {
    stalled = missed;
    return {};
  });
  if (left.length > 0) throw stalled ? new StorageStalled() : unreadable();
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

/**
 * Saves a new check-in, or an edit of the version that was `opened`. Only the fields that differ
 * from that version are changed, so whatever came from elsewhere meanwhile stays.
 */
export async function writeMood(
  account: AccountStorage,
  edit: z.input<typeof moodSchema>,
  opened?: MoodEntry,
): Promise<Conflict | null> {
  const mine = moodSchema.parse(edit);
  const author = await account.author();
  let conflict: Conflict | null = null;

  await updateOne(account.tables.moods, mine.id, (stored) => {
    const revision = revisionOfEdit(author, stored?.record, mine.revision);
    if (!stored || !isLive(stored.record)) {
      if (stored) conflict = "restored";
      return [unsent({ ...mine, revision }, opened && [opened])];
    }
    const { checkIn, clashed } = mergeCheckInEdits(
      mine,
      stored.record,
      opened ?? stored.record,
    );
    if (clashed) conflict = "combined";
    if (sameCheckIn(checkIn, stored.record)) return [];
    const ancestors = [...(stored.ancestors ?? []), stored.record];
    return [unsent({ ...checkIn, revision }, ancestors)];
  });
  return conflict;
}

/**
 * Saves an edit of `base`, which is null for a new reflection. Resolves to what was stored. That is
 * a copy if another device or tab changed the reflection meanwhile, and has no voice note if that
 * change took the note away.
 */
export async function writeReflection(
  account: AccountStorage,
  base: Reflection | null,
  edit: Reflection,
): Promise<Reflection> {
  let saved = reflectionSchema.parse(edit);
  let replacedVoice: string | null = null;
  const author = await account.author();
  const voiceFiles = new Set(
    saved.voicePath ? await account.voices.names() : [],
  );

  await updateOne(account.tables.reflections, saved.id, (stored) => {
    const live = stored && isLive(stored.record) ? stored.record : null;
    if (stored) saved = withoutLostVoice(saved, stored.record, voiceFiles);
    if (live && sameReflection(live, saved)) {
      saved = live;
      return [];
    }
    if (live && !(base && sameReflection(live, base))) {
      saved = splitOff(saved, author);
    } else {
      replacedVoice = live?.voicePath ?? null;
      saved = {
        ...withVoiceOf(stored?.record, saved),
        revision: revisionOfEdit(author, stored?.record, saved.revision),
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
  same: (a: RecordOf[K], b: RecordOf[K]) => boolean,
  markerOf: (deletion: Deletion) => RecordOf[K],
): Promise<boolean> {
  let gone = true;
  const author = await account.author();
  await updateOne(account.tables[kind], seen.id, (stored) => {
    if (!stored || stored.record.deleted) return [];
    gone = same(stored.record, seen);
    if (!gone) return [];
    const { id, userId } = stored.record;
    const revision = revisionOfEdit(author, stored.record);
    return [unsent(markerOf({ id, userId, revision, deleted: true }))];
  });
  return gone;
}

export function writeMoodDeletion(
  account: AccountStorage,
  seen: MoodEntry,
): Promise<boolean> {
  // The marker keeps the date for the streak, unless that day hasn't come and so never counted.
  const counted = hasCome(seen.localDate, localDateOf(new Date()));
  return writeDeletion(account, "moods", seen, sameCheckIn, (deletion) => ({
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
    sameReflection,
    (deletion) => deletion,
  );
  await account.releaseVoices([seen.voicePath]);
  return gone;
}
