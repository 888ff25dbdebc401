import { localDateOf } from "@/src/lib/calendar";
import {
  exportFileName,
  withUnsent,
  type ExportedRecords,
} from "@/src/lib/records/export";
import { ApiError } from "@/src/services/api/client";
import { shareFile, type FileToShare } from "@/src/services/device/shareFile";
import { readExportedDrafts } from "@/src/services/journal/exportedDrafts";
import { fetchVoice } from "@/src/services/records/voices";
import { wait } from "@/src/services/wait";

import { exchangeProgress } from "../progress/thunks";
import type { AppThunk, OpenAccount } from "../types";

interface Export {
  file: FileToShare;
  /** The id of a reflection that has each recording, by the recording's name in the file. */
  recordings: Map<string, string>;
  /** Those of the recordings that aren't voice notes yet. */
  takes: Map<string, Uint8Array>;
}

/** A file that has been handed to the member. */
export interface Exported {
  name: string;
  /** How many voice notes couldn't be found for it. */
  missing: number;
}

export interface ExportProgress {
  done: number;
  total: number;
}

/** Years of entries are megabytes, which a weak connection can't fetch in the usual 15 s. */
const TIMEOUT_MS = 5 * 60_000;

function buildExport(signal: AbortSignal): AppThunk<Promise<Export>> {
  return async (dispatch, getState, { account: { api, storage, outbox } }) => {
    await storage.load();
    // An entry moves from a draft to the outbox to the server. They are read in that order, so that one which moves meanwhile isn't missed.
    const { takes, ...unfinished } = await readExportedDrafts(storage);
    const unsent = {
      sessions: storage.tables.sessions.unsentRows(),
      moods: storage.tables.moods.unsentRows(),
      reflections: storage.tables.reflections.unsentRows(),
    };
    await dispatch(exchangeProgress(outbox.link));
    const records = withUnsent(
      await api<ExportedRecords>("POST", "/account/export", {
        signal,
        timeout: TIMEOUT_MS,
      }),
      unsent,
      await storage.author(),
    );

    const recordings = new Map<string, string>();
    for (const { id, voicePath } of [
      ...unfinished.drafts,
      ...records.reflections,
    ])
      if (voicePath) recordings.set(voicePath, id);
    // A copy shares its note with the original, and the server may hold it for only one of them.
    for (const { id, voicePath, voiceStored } of records.reflections)
      if (voicePath && voiceStored) recordings.set(voicePath, id);
    const { breathingSettings } = getState();
    const text = JSON.stringify(
      { ...records, ...unfinished, breathingSettings },
      null,
      2,
    );
    const file = {
      name: exportFileName(localDateOf(new Date())),
      mimeType: "application/json",
      bytes: new TextEncoder().encode(text),
    };
    return { file, recordings, takes };
  };
}

/** Null when this device lacks it and the server says that it does too. Any other failure fails the export. */
async function readRecording(
  { api, storage }: OpenAccount,
  [name, reflectionId]: [string, string],
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  if ((await storage.voices.sizeOf(name)) !== null)
    return storage.voices.read(name);
  return fetchVoice(api, reflectionId, name, signal).catch((error) =>
    error instanceof ApiError && error.status === 404
      ? null
      : Promise.reject(error),
  );
}

function stopIfCancelled(signal: AbortSignal): AppThunk {
  return (_dispatch, _getState, { account: { closed } }) => {
    if (signal.aborted || closed.aborted)
      throw new Error("The export was cancelled.");
  };
}

const LOOK_AGAIN_MS = 500;

/** A share sheet would open above the lock screen, so a finished export waits for its member. */
function untilMemberIsBack(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (;;) {
      dispatch(stopIfCancelled(signal));
      const { locked, away } = getState().lock;
      if (!locked && !away) return;
      await wait(LOOK_AGAIN_MS);
    }
  };
}

export function exportData(signal: AbortSignal): AppThunk<Promise<Exported>> {
  return async (dispatch) => {
    const { file } = await dispatch(buildExport(signal));
    await dispatch(untilMemberIsBack(signal));
    await shareFile(file);
    return { name: file.name, missing: 0 };
  };
}

/** Shares a ZIP of the export and its recordings, holding one at a time. */
export function exportWithRecordings(
  signal: AbortSignal,
  onProgress: (progress: ExportProgress) => void,
): AppThunk<Promise<Exported>> {
  return async (dispatch, _getState, { account }) => {
    const { file, recordings, takes } = await dispatch(buildExport(signal));
    const { createZip } = await import("@/src/services/account/zip");
    const name = file.name.replace(/json$/, "zip");
    const zip = await createZip(name);
    let done = 0;
    let missing = 0;
    try {
      await zip.add(file.name, file.bytes);
      for (const recording of recordings) {
        dispatch(stopIfCancelled(signal));
        onProgress({ done: done++, total: recordings.size });
        const bytes =
          takes.get(recording[0]) ??
          (await readRecording(account, recording, signal));
        if (bytes) await zip.add(recording[0], bytes);
        else missing += 1;
      }
      await zip.finish();
      await dispatch(untilMemberIsBack(signal));
    } catch (error) {
      await zip.discard();
      throw error;
    }
    await zip.share();
    return { name, missing };
  };
}
