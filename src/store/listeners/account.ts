import { watchConnection } from "@/src/services/connection";
import { revokeRetiredTokens } from "@/src/services/signOutCleanup";
import { removeSharedFiles } from "@/src/services/shareFile";

import { accountClosed, accountOpened } from "../slices/accountSlice";
import { rowsLoaded } from "../slices/recordsSlice";
import { connectionChanged } from "../slices/statusSlice";
import { recoverRecordings } from "../thunks/unfinishedRecordings";
import type { Listen } from "../types";

/** Finishes what a sign-out without a connection, or an app stopped while sharing or recording, left undone. */
export function listenForAccount(listen: Listen): void {
  listen({
    actionCreator: accountClosed,
    async effect(_action, { extra, take }) {
      const stopWatching = watchConnection((online) => {
        if (online) void extra.slot.closing.then(revokeRetiredTokens);
      });
      await take(accountOpened.match);
      stopWatching();
    },
  });

  listen({
    actionCreator: connectionChanged,
    effect: ({ payload: online }) =>
      online ? revokeRetiredTokens() : undefined,
  });

  listen({ actionCreator: rowsLoaded, effect: removeSharedFiles });
  listen({
    actionCreator: accountOpened,
    effect: (_action, { extra }) => extra.account.dispatch(recoverRecordings()),
  });
}
