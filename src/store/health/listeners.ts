import { isAnyOf } from "@reduxjs/toolkit";

import { healthStore } from "@/src/services/health/healthStore";

import { paced, sessionBegun } from "../slices/breathingSlice";
import { accountValuesLoaded } from "../slices/accountValuesSlice";
import { appReturned, notify } from "../slices/statusSlice";
import { sessionOf } from "../breathing/session";
import { queueForHealth, syncHealth, unqueueForHealth } from "./thunks";
import type { Listen } from "../types";

const permissionMayHaveChanged = isAnyOf(accountValuesLoaded, appReturned);

export function listenForHealth(listen: Listen): void {
  if (!healthStore) return;
  const { name } = healthStore;

  listen({
    actionCreator: sessionBegun,
    effect: ({ payload }, { dispatch }) =>
      dispatch(queueForHealth(payload.record.id)),
  });

  listen({
    actionCreator: paced,
    async effect({ payload: pace }, { dispatch, getState }) {
      const { setup } = getState().breathing;
      if (setup && pace.status === "finished" && !sessionOf(setup, pace))
        await dispatch(unqueueForHealth(setup.record.id));
    },
  });

  listen({
    predicate: (action, { accountValues: { health }, records }, before) =>
      health.on &&
      (permissionMayHaveChanged(action) ||
        (health.due.length > 0 &&
          records.sessions !== before.records.sessions)),
    async effect(_action, { extra }) {
      const { dispatch, getState } = extra.account;
      await dispatch(syncHealth()).catch(() => {
        if (getState().accountValues.health.due.length > 0)
          dispatch(
            notify(
              `Your minutes didn't reach ${name}. The app will try again.`,
            ),
          );
      });
    },
  });
}
