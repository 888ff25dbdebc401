import { messageOf } from "@/src/lib/errors";
import type { Credentials } from "@/src/lib/schemas/account";
import type { RecordKind } from "@/src/lib/vocabulary";
import { createApi } from "@/src/services/api/client";
import { leaveDevice } from "@/src/services/leaving";
import { openAccountStorage } from "@/src/services/storage/accountStorage";
import {
  readCredentials,
  writeCredentials,
} from "@/src/services/storage/credentials";
import { openTabChannel } from "@/src/services/storage/otherTabs";
import { Outbox } from "@/src/services/sync/outbox";
import { wait } from "@/src/services/wait";

import {
  accountClosed,
  accountClosing,
  accountOpened,
  unsentKept,
  type CloseReason,
} from "../slices/accountSlice";
import { progressLearned } from "../slices/progressSlice";
import { rowsChanged } from "../slices/recordsSlice";
import { notify, unreadableRowsChanged } from "../slices/statusSlice";
import type { AppDispatch, AppThunk, OpenAccount } from "../types";
import { loadLock } from "./loadLock";
import { exchangeProgress, readProgress } from "./progress";

type TabMessage =
  { kind: RecordKind; ids: string[] } | { closed: CloseReason; token: string };

/** Ties one account's storage, API and outbox to the store, until it closes. */
function connect(
  { token, user }: Credentials,
  dispatch: AppDispatch,
): OpenAccount {
  const open = new AbortController();
  const whileOpen = (
    action: Parameters<AppDispatch>[0] | AppThunk<unknown>,
  ): void => {
    if (!open.signal.aborted) dispatch(action);
  };

  const tabs = openTabChannel<TabMessage>(`account-${user.id}`, (message) => {
    if ("kind" in message)
      void storage.tables[message.kind].refresh(message.ids);
    // One token's end says nothing of a later sign-in.
    else if (message.closed !== "expired" || message.token === token)
      whileOpen(closeAccount(message.closed, { following: true }));
  });
  const storage = openAccountStorage(user.id, {
    changed(kind, ids) {
      whileOpen(rowsChanged({ [kind]: storage.tables[kind].all() }));
      if (ids) tabs.tell({ kind, ids });
    },
    unreadable: () => whileOpen(unreadableRowsChanged(true)),
  });
  const api = createApi(token, ({ code }) =>
    whileOpen(closeAccount(code === "account_deleted" ? "deleted" : "expired")),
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
  return {
    userId: user.id,
    token,
    api,
    storage,
    outbox,
    closed: open.signal,
    close,
  };
}

/** Home waits this long for the stored streak, and no longer. */
const PROGRESS_WAIT_MS = 500;

function openAccount(
  credentials: Credentials,
  justSignedIn: boolean,
  ready: Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const account = connect(credentials, dispatch);
    const progressShown = readProgress(account.storage.documents).then(
      (progress) =>
        progress &&
        !account.closed.aborted &&
        dispatch(progressLearned(progress)),
      () => dispatch(unreadableRowsChanged(true)),
    );
    await Promise.all([
      ready,
      dispatch(loadLock(account, justSignedIn)),
      Promise.race([progressShown, wait(PROGRESS_WAIT_MS)]),
    ]);
    context.current = account;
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
  return async (dispatch, _getState, { closing }) => {
    await closing;
    await writeCredentials(credentials);
    await dispatch(openAccount(credentials, true, closing));
  };
}

/**
 * Hides the account's records and returns to Welcome. What is removed from the device depends on
 * `reason`. A tab is `following` when it closes because another one did.
 */
export function closeAccount(
  reason: CloseReason,
  { following = false } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const account = context.current;
    if (!account) return;
    dispatch(accountClosing({ userId: account.userId, reason }));
    context.current = null;
    account.close(reason);

    context.closing = leaveDevice(account, reason, following).then(
      (kept) => dispatch(unsentKept(kept)),
      (error) => dispatch(notify(messageOf(error))),
    );
    dispatch(accountClosed(reason));
    await context.closing;
  };
}
