import { utcOffsetAt } from "@/src/lib/records/localTime";
import { sessionSchema, type Session } from "@/src/lib/schemas/records";
import { clockTime } from "@/src/lib/words";

import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { saveSession } from "./thunks";

const PREFIX = "checkpoint:";

/** Notes how far a running session has come, in case the app is killed. A miss is made up by the next one. */
export function checkpointSession(session: Omit<Session, "userId">): AppThunk {
  return (_dispatch, _getState, { account }) => {
    account.liveSessionIds.add(session.id);
    const utcOffsetMin = utcOffsetAt(new Date(session.startedAt));
    account.storage.documents
      .write(PREFIX + session.id, {
        utcOffsetMin,
        ...session,
        userId: account.userId,
      })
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
      if (account.liveSessionIds.has(key.slice(PREFIX.length))) continue;
      const session = await account.storage.readOrReport(key, sessionSchema);
      if (!session) continue;
      await dispatch(finishSession(session));
      if (session.kind === "breathe")
        dispatch(
          notify(
            `Your interrupted session was saved: ${clockTime(session.durationS)} of breathing.`,
          ),
        );
    }
  };
}
