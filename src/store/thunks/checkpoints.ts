import { sessionSchema, type Session } from "@/src/lib/schemas/records";

import type { AppThunk, OpenAccount } from "../types";
import { saveSession } from "./records";

const PREFIX = "checkpoint:";

/** Checkpoints that this run of the app wrote, and so isn't to recover. */
const running = new WeakMap<OpenAccount, Set<string>>();

/** Notes how far a running session has come, in case the app is killed. A miss is made up by the next one. */
export function checkpointSession(session: Omit<Session, "userId">): AppThunk {
  return (_dispatch, _getState, { account }) => {
    running.set(
      account,
      (running.get(account) ?? new Set<string>()).add(PREFIX + session.id),
    );
    account.storage.documents
      .write(PREFIX + session.id, { ...session, userId: account.userId })
      .catch(() => undefined);
  };
}

export function finishSession(
  session: Omit<Session, "userId">,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await dispatch(saveSession(session));
    await account.storage.documents.remove(PREFIX + session.id);
  };
}

/** Saves the sessions that a killed app left. One still running in another tab later adds to the same record. */
export function recoverSessions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    for (const key of await account.storage.documents.keys(PREFIX)) {
      if (running.get(account)?.has(key)) continue;
      const session = await account.storage.readOrReport(key, sessionSchema);
      if (session && !account.closed.aborted)
        await dispatch(finishSession(session));
    }
  };
}
