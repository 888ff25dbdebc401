import { messageOf } from "@/src/lib/errors";
import type { Credentials } from "@/src/lib/schemas/account";
import type { RecordKind } from "@/src/lib/vocabulary";
import { hasDeletionMark } from "@/src/services/account/deletionMark";
import { rememberAccount } from "@/src/services/account/knownAccounts";
import {
  cleanUpAfterSignOut,
  type Closing,
} from "@/src/services/account/signOutCleanup";
import { createApi } from "@/src/services/api/client";
import { Outbox } from "@/src/services/records/outbox";
import { openAccountStorage } from "@/src/services/storage/accountStorage";
import {
  readCredentials,
  writeCredentials,
} from "@/src/services/storage/credentials";
import { openTabChannel } from "@/src/services/storage/otherTabs";
import { wait } from "@/src/services/wait";

import { contextFor, guardStore } from "./accountGuard";
import { loadBreathingSettings } from "../breathing/settings";
import { loadLock } from "../lock/loadLock";
import { exchangeProgress, readProgress } from "../progress/thunks";
import {
  accountClosed,
  accountClosing,
  accountOpened,
  deletionDoubted,
  entriesHidden,
  type CloseReason,
} from "../slices/accountSlice";
import { progressLearned } from "../slices/progressSlice";
import { rowsChanged } from "../slices/recordsSlice";
import { notify, unreadableRowsChanged } from "../slices/statusSlice";
import type { AccountSlot, AppThunk, OpenAccount, StoreAccess } from "../types";

type TabMessage =
  | { kind: RecordKind; ids: string[] }
  | { closed: CloseReason; token: string }
  | { deletionUnconfirmed: true };

/** Ties one account's storage, API and outbox to the store, until it closes. */
function connect(
  { token, user }: Credentials,
  store: StoreAccess,
  slot: AccountSlot,
): OpenAccount {
  const open = new AbortController();
  const context = contextFor(slot, () => account);
  const { dispatch, getState } = guardStore(store, context, open.signal);

  const tabs = openTabChannel<TabMessage>(`account-${user.id}`, (message) => {
    if ("kind" in message)
      void storage.tables[message.kind].refresh(message.ids);
    else if ("deletionUnconfirmed" in message) dispatch(deletionDoubted(true));
    // Another tab's token may expire while this tab has a later one, which still works.
    else if (message.closed !== "expired" || message.token === token)
      void dispatch(closeAccount(message.closed, { following: true }));
  });
  const storage = openAccountStorage(user.id, {
    changed(kind, ids) {
      dispatch(rowsChanged({ [kind]: storage.tables[kind].all() }));
      if (ids) tabs.tell({ kind, ids });
    },
    unreadable: () => dispatch(unreadableRowsChanged(true)),
  });
  const api = createApi(token, ({ code }) =>
    dispatch(closeAccount(code === "account_deleted" ? "deleted" : "expired")),
  );
  const outbox = new Outbox(api, storage, (link) =>
    dispatch(exchangeProgress(link)),
  );

  function close(closed: CloseReason): void {
    outbox.stop();
    open.abort();
    tabs.tell({ closed, token });
    tabs.close();
  }
  const account: OpenAccount = {
    dispatch,
    getState,
    userId: user.id,
    token,
    api,
    storage,
    outbox,
    breathing: null,
    playback: null,
    liveSessionIds: new Set(),
    editors: new Set(),
    closed: open.signal,
    close,
    doubtDeletion() {
      dispatch(deletionDoubted(true));
      tabs.tell({ deletionUnconfirmed: true });
    },
  };
  return account;
}

/** Home waits this long for the account's storage, and no longer. */
const STORAGE_WAIT_MS = 500;

function openAccount(
  credentials: Credentials,
  justSignedIn: boolean,
  ready: Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { slot }) => {
    const account = connect(credentials, { dispatch, getState }, slot);
    account.storage.open();
    const progressShown = readProgress(account.storage.documents).then(
      (progress) => progress && account.dispatch(progressLearned(progress)),
      () => account.dispatch(unreadableRowsChanged(true)),
    );
    const markRead = hasDeletionMark(account.storage.documents).then(
      (marked) => marked && account.dispatch(deletionDoubted(true)),
    );
    // If storage is too full to note the account, a later launch tries again.
    rememberAccount(credentials.user).catch(() => undefined);
    await Promise.all([
      ready,
      account.dispatch(loadBreathingSettings(ready)),
      dispatch(loadLock(account, justSignedIn)),
      Promise.race([
        Promise.all([progressShown, markRead]),
        wait(STORAGE_WAIT_MS),
      ]),
    ]);
    slot.open = account;
    dispatch(accountOpened(credentials.user));
  };
}

export function openStoredAccount(
  settingsRead: Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // If the sign-in can't be read, signing in again finds the records where they were.
    const credentials = await readCredentials().catch(() => null);
    if (credentials)
      return dispatch(openAccount(credentials, false, settingsRead));
    await settingsRead;
    dispatch(accountClosed(null));
  };
}

export function enterAccount(
  credentials: Credentials,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { slot: { closing } }) => {
    await closing;
    await writeCredentials(credentials);
    await dispatch(openAccount(credentials, true, closing));
  };
}

/**
 * Hides the account's records and returns to Welcome. What is removed from the device depends on
 * `reason` and `closing`.
 */
export function closeAccount(
  reason: CloseReason,
  closing: Closing = {},
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { current: account, slot }) => {
    if (!account || account !== slot.open) return;
    const { dispatch } = slot;
    dispatch(accountClosing({ userId: account.userId, reason }));
    slot.open = null;
    account.close(reason);

    slot.closing = cleanUpAfterSignOut(account, reason, closing).then(
      (hidden) => dispatch(entriesHidden(hidden)),
      (error) => dispatch(notify(messageOf(error))),
    );
    dispatch(accountClosed(reason));
    await slot.closing;
  };
}
