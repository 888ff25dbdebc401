import { isAnyOf } from "@reduxjs/toolkit";

import { healthStore } from "@/src/services/health/healthStore";

import { queueForHealth, syncHealth, unqueueForHealth } from "./thunks";
import { sessionOf } from "../breathing/session";
import { pacingChanged, sessionBegun } from "../slices/breathingSlice";
import { healthSlice } from "../slices/healthSlice";
import { appReturned, notify } from "../slices/statusSlice";
import type { Listen } from "../types";

const permissionMayHaveChanged = isAnyOf(healthSlice.loaded, appReturned);

export function listenForHealth(listen: Listen): void {
  if (!healthStore) return;
  const { name } = healthStore;

  listen({
    actionCreator: sessionBegun,
    effect: ({ payload }, { dispatch }) =>
      dispatch(queueForHealth(payload.record.id)),
  });

  listen({
    actionCreator: pacingChanged,
    async effect({ payload: pacing }, { dispatch, getState }) {
      const { setup } = getState().breathing;
      if (setup && pacing.status === "finished" && !sessionOf(setup, pacing))
        await dispatch(unqueueForHealth(setup.record.id));
    },
  });

  listen({
    predicate: (action, { health: { value: health }, records }, before) =>
      health.on &&
      (permissionMayHaveChanged(action) ||
        (health.due.length > 0 &&
          records.sessions !== before.records.sessions)),
    async effect(_action, { extra }) {
      const { dispatch, getState } = extra.account;
      await dispatch(syncHealth()).catch(() => {
        if (getState().health.value.due.length > 0)
          dispatch(
            notify(
              `Your minutes didn't reach ${name}. The app will try again.`,
            ),
          );
      });
    },
  });
}
