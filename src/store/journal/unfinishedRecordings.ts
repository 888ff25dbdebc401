import { randomUUID } from "expo-crypto";
import * as z from "zod/mini";

import { draftOf, newDraft, type Draft } from "@/src/lib/journal/draft";
import { isTooShort, wholeSeconds } from "@/src/lib/journal/take";
import { exclusively } from "@/src/services/storage/exclusive";
import { openSpool } from "@/src/services/journal/spool";

import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { readDraft, readReflection, writeDraft } from "./drafts";

/** The document that says which reflection a recording in the spool is for. */
const labelKey = (name: string): string => `recording:${name}`;
const labelSchema = z.object({ id: z.string(), createdAt: z.string() });

export function labelRecording(
  name: string,
  { id, createdAt }: Draft,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { account }) =>
    account.storage.documents.write(labelKey(name), { id, createdAt });
}

/** The label goes first, so that a stop halfway can't bring part of a recording back. */
export function unspoolRecording(name: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account }) => {
    await account.storage.documents.remove(labelKey(name));
    await openSpool(account.storage.voices).remove(name);
  };
}

/** One with no label here was saved already, or is another account's. */
function recover(name: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    const { documents, voices } = account.storage;
    const label = await documents.read(labelKey(name), labelSchema);
    if (!label) return;
    const take = await openSpool(voices).read(name);
    if (isTooShort(take)) return;

    const record = await dispatch(readReflection(label.id));
    let draft =
      (await dispatch(readDraft(label.id))) ??
      (record
        ? draftOf(record)
        : newDraft(label.id, new Date(label.createdAt)));
    if (draft.take?.name === name) return;
    if (draft.take || draft.voicePath)
      draft = newDraft(randomUUID(), new Date());

    await voices.write(name, take.bytes);
    const seconds = wholeSeconds(take);
    await dispatch(writeDraft({ ...draft, take: { name, seconds } }));
    dispatch(
      notify("A recording was cut short. It is saved in its reflection."),
    );
  };
}

/** Puts what a killed app had recorded into its reflection. Whatever fails is left for the next launch. */
export function recoverRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    const names = await openSpool(account.storage.voices).names();
    await Promise.allSettled(
      names.map((name) =>
        // A tab that is still recording holds this lock.
        exclusively(name, async () => {
          await dispatch(recover(name));
          await dispatch(unspoolRecording(name));
        }),
      ),
    );
  };
}
