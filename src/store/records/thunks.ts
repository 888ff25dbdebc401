import { randomUUID } from "expo-crypto";

import { localDateOf } from "@/src/lib/calendar";
import type { Conflict } from "@/src/lib/records/versions";
import type { MoodEntry, Reflection, Session } from "@/src/lib/schemas/records";
import type { AccountStorage } from "@/src/services/storage/accountStorage";
import { askToPersist } from "@/src/services/storage/database";
import {
  writeMood,
  writeMoodDeletion,
  writeReflection,
  writeReflectionDeletion,
  writeSession,
} from "@/src/services/records/recordWrites";

import { firstFetchChanged } from "../slices/recordsSlice";
import type { AppThunk } from "../types";

/** Resolves once the device has stored it, and rejects with a message to show. Sending comes afterwards. */
function save<T>(
  write: (storage: AccountStorage) => Promise<T>,
): AppThunk<Promise<T>> {
  return async (_dispatch, _getState, { account }) => {
    const result = await write(account.storage);
    askToPersist();
    account.outbox.syncSoon();
    return result;
  };
}

export function saveSession(
  session: Omit<Session, "userId">,
): AppThunk<Promise<void>> {
  return save((storage) =>
    writeSession(storage, { ...session, userId: storage.userId }),
  );
}

type CheckIn = Pick<MoodEntry, "mood" | "tags" | "note">;

export function saveMood(checkIn: CheckIn): AppThunk<Promise<void>> {
  const now = new Date();
  const made = {
    id: randomUUID(),
    createdAt: now.toISOString(),
    localDate: localDateOf(now),
  };
  return save((storage) =>
    writeMood(storage, { ...checkIn, ...made, userId: storage.userId }),
  );
}

/** It keeps its date, and any note written elsewhere since the member has `seen` it. */
export function editMood(
  seen: MoodEntry,
  {
    mood,
    tags,
    note,
    otherNotes = seen.otherNotes,
  }: CheckIn & { otherNotes?: string[] },
): AppThunk<Promise<Conflict | null>> {
  const edit = { ...seen, mood, tags, note, otherNotes };
  return save((storage) => writeMood(storage, edit, seen).then(() => null));
}

/** Resolves to false, and deletes nothing, if it has changed since the member has `seen` it. */
export function deleteMood(seen: MoodEntry): AppThunk<Promise<boolean>> {
  return save((storage) => writeMoodDeletion(storage, seen));
}

/** Go on editing what this resolves to: it is a copy if the reflection changed elsewhere meanwhile. */
export function saveReflection(
  base: Reflection | null,
  edit: Reflection,
): AppThunk<Promise<Reflection>> {
  return save((storage) =>
    writeReflection(storage, base, { ...edit, userId: storage.userId }),
  );
}

/** Resolves to false, and deletes nothing, if it has changed since the member has `seen` it. */
export function deleteReflection(seen: Reflection): AppThunk<Promise<boolean>> {
  return save((storage) => writeReflectionDeletion(storage, seen));
}

/** Sends and fetches the records now, and resolves to whether the server's changes came. */
export function refreshRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { current }) => {
    if (!current) return false;
    dispatch(firstFetchChanged("loading"));
    return current.outbox.refresh();
  };
}

export function retryFailedRecords(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { account }) => account.outbox.retryFailed();
}
