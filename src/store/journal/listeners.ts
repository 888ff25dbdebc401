import { accountOpened } from "../slices/accountSlice";
import type { Listen } from "../types";
import { recoverRecordings } from "./unfinishedRecordings";

export function listenForJournal(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    effect: (_action, { extra }) => extra.account.dispatch(recoverRecordings()),
  });
}
