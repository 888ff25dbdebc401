import { Keyboard } from "react-native";

import { locksAfter, type Departure } from "@/src/lib/lock/absence";
import type { Moment } from "@/src/lib/moment";
import { thisMoment } from "@/src/services/device/clock";
import { isOwnPromptOpen } from "@/src/services/device/ownPrompt";
import { isAway, watchPresence } from "@/src/services/device/presence";

import { reloadLock } from "./loadLock";
import { accountOpened } from "../slices/accountSlice";
import { awayChanged, lockEngaged } from "../slices/lockSlice";
import type { Listen } from "../types";

/** Locks the app when it has been out of sight too long. This lives in the store, which outlasts Android's Back. */
export function listenForLock(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    effect(_action, { dispatch, getState, extra }) {
      const { closed } = extra.account;
      let departure: Departure | null = null;

      function lockIfDue(left: Departure, now: Moment): void {
        const { settings, locked } = getState().lock;
        if (locked || !settings || !locksAfter(left, now, settings.timeoutMin))
          return;
        Keyboard.dismiss();
        dispatch(lockEngaged());
      }

      function leave(): void {
        departure ??= { ...thisMoment(), forOwnPrompt: isOwnPromptOpen() };
        lockIfDue(departure, thisMoment());
        if (getState().lock.settings) dispatch(awayChanged(true));
      }

      async function comeBack(left: Departure): Promise<void> {
        const now = thisMoment();
        const known = getState().lock.settings;
        departure = null;
        lockIfDue(left, now);
        dispatch(awayChanged(false));
        await dispatch(reloadLock());
        if (getState().lock.settings?.timeoutMin !== known?.timeoutMin)
          lockIfDue(left, now);
      }

      const unwatchPresence = watchPresence((presence) => {
        if (presence === "away") leave();
        else if (presence === "inView" && departure) void comeBack(departure);
      });
      if (isAway()) leave();
      closed.addEventListener("abort", unwatchPresence);
    },
  });
}
