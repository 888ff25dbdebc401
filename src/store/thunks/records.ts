import { randomUUID } from "expo-crypto";

import { localDateOf } from "@/src/lib/calendar";
import type { MoodEntry, Reflection, Session } from "@/src/lib/schemas/records";
import type { AccountStorage } from "@/src/services/storage/accountStorage";
import {
  writeDeletion,
  writeMood,
  writeReflection,
  writeSession,
} from "@/src/services/storage/recordWrites";

import type { AppThunk } from "../types";

/** Resolves once the device has stored it, and rejects with a message to show. Sending comes afterwards. */
function save<T>(
  write: (storage: AccountStorage) => Promise<T>,
): AppThunk<Promise<T>> {
  return async (_dispatch, _getState, { account }) => {
    const result = await write(account.storage);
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

export function saveMood(
  checkIn: Pick<MoodEntry, "mood" | "tags" | "note">,
): AppThunk<Promise<void>> {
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

/** Go on editing what this resolves to: it is a copy if the reflection changed elsewhere meanwhile. */
export function saveReflection(
  base: Reflection | null,
  edit: Reflection,
): AppThunk<Promise<Reflection>> {
  return save((storage) =>
    writeReflection(storage, base, { ...edit, userId: storage.userId }),
  );
}

export function deleteReflection(id: string): AppThunk<Promise<void>> {
  return save((storage) => writeDeletion(storage, id));
}

export function retryFailedRecords(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { account }) => account.outbox.retryFailed();
}
