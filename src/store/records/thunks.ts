import { randomUUID } from "expo-crypto";

import { localDateOf } from "@/src/lib/calendar";
import { utcOffsetAt } from "@/src/lib/records/localTime";
import type { Conflict } from "@/src/lib/records/versions";
import type { MoodEntry, Reflection, Session } from "@/src/lib/schemas/records";
import {
  writeMood,
  writeMoodDeletion,
  writeReflection,
  writeReflectionDeletion,
  writeSession,
} from "@/src/services/records/recordWrites";
import type { AccountStorage } from "@/src/services/storage/accountStorage";
import { askToPersist } from "@/src/services/storage/database";

import { firstFetchChanged } from "../slices/recordsSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { CONFLICT_NOTICES } from "./notices";

/** Makes a write. Resolves once the device has stored it, and rejects with a message to show. Sending comes afterwards. */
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
  const utcOffsetMin = utcOffsetAt(new Date(session.startedAt));
  return save((storage) =>
    writeSession(storage, { utcOffsetMin, ...session, userId: storage.userId }),
  );
}

type CheckIn = Pick<MoodEntry, "mood" | "tags" | "note">;

/** Saves a new check-in. A second try with the same `id` replaces the first, should that have been stored after all. */
export function saveMood(
  checkIn: CheckIn,
  id: string = randomUUID(),
): AppThunk<Promise<Conflict | null>> {
  const now = new Date();
  const made = {
    id,
    createdAt: now.toISOString(),
    localDate: localDateOf(now),
    utcOffsetMin: utcOffsetAt(now),
  };
  return save((storage) =>
    writeMood(storage, { ...checkIn, ...made, userId: storage.userId }),
  );
}

/** Changes the fields that differ from the version that was `opened`. Resolves to the conflict that this settled, if the member should know of one. */
export function editMood(
  opened: MoodEntry,
  {
    mood,
    tags,
    note,
    otherNotes = opened.otherNotes,
  }: CheckIn & { otherNotes?: string[] },
): AppThunk<Promise<Conflict | null>> {
  const edit = { ...opened, mood, tags, note, otherNotes };
  return save((storage) =>
    writeMood(storage, { ...edit, userId: storage.userId }, opened),
  );
}

/** Resolves to false, and deletes nothing, if it has changed since the member has `seen` it. */
export function deleteMood(seen: MoodEntry): AppThunk<Promise<boolean>> {
  return save((storage) => writeMoodDeletion(storage, seen));
}

/** Saves an edit of `base`, or a new reflection. Go on editing what this resolves to, which may be a copy, or lack its voice note. */
export function saveReflection(
  base: Reflection | null,
  edit: Reflection,
): AppThunk<Promise<Reflection>> {
  const utcOffsetMin =
    edit.utcOffsetMin ??
    (base ? base.utcOffsetMin : utcOffsetAt(new Date(edit.createdAt)));
  return async (dispatch) => {
    const saved = await dispatch(
      save((storage) =>
        writeReflection(storage, base, {
          ...edit,
          utcOffsetMin,
          userId: storage.userId,
        }),
      ),
    );
    if (saved.voicePath !== edit.voicePath)
      dispatch(notify(CONFLICT_NOTICES.voiceGone));
    return saved;
  };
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
