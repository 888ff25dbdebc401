import { localDateOf } from "@/src/lib/calendar";
import {
  exportFileName,
  withUnsent,
  type ExportedRecords,
} from "@/src/lib/records/export";
import { hasCode } from "@/src/services/api/client";
import { shareFile } from "@/src/services/shareFile";
import { wait } from "@/src/services/wait";

import type { AppThunk } from "../types";
import { closeAccount } from "./account";
import { readDrafts } from "./drafts";
import { exchangeProgress } from "./progress";

export function exportData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    const { api, storage, outbox, closed } = account;
    await storage.load();
    // Taken before the server's, so that a record which syncs meanwhile is in one or the other.
    const unsent = {
      sessions: storage.tables.sessions.unsent(),
      moods: storage.tables.moods.unsent(),
      reflections: storage.tables.reflections.unsent(),
    };
    const drafts = (await dispatch(readDrafts())).map(
      ({ id, createdAt, title, body, mood }) => ({
        id,
        createdAt,
        title,
        body,
        mood,
      }),
    );
    await dispatch(exchangeProgress(outbox.link));
    const file = withUnsent(
      await api<ExportedRecords>("POST", "/account/export"),
      unsent,
      await storage.author(),
    );
    // The share sheet would open above the lock screen, or for whoever is here next.
    if (closed.aborted || getState().lock.locked)
      throw new Error("The app locked before the export was ready. Try again.");
    await shareFile({
      name: exportFileName(localDateOf(new Date())),
      mimeType: "application/json",
      bytes: new TextEncoder().encode(
        JSON.stringify({ ...file, drafts }, null, 2),
      ),
    });
  };
}

const LAST_SYNC_MS = 3000;

/**
 * Resolves to how many entries are unsent, and signs out only if none is. The last sync also notices
 * a server restored from a backup, before this device gives up what may be the only copies.
 */
export function signOutIfSynced(): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { account: { outbox, storage } }) => {
    await Promise.race([outbox.syncNow(), wait(LAST_SYNC_MS)]);
    await storage.load();
    const unsent = await storage.countUnsent();
    if (unsent === 0) await dispatch(closeAccount("signedOut"));
    return unsent;
  };
}

/** The server goes first. Nothing leaves the device until it has agreed. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account: { api, outbox } }) => {
    try {
      await api("DELETE", "/account");
    } catch (cause) {
      if (!hasCode(cause, "unreachable")) throw cause;
      // If it was only the reply that got lost, the next call finds out.
      void outbox.syncNow();
      throw new Error(
        "The server can't be reached, so nothing was deleted. Check your connection and try again.",
        { cause },
      );
    }
    await dispatch(closeAccount("deleted"));
  };
}
