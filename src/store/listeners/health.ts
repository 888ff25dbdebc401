import { isAnyOf } from "@reduxjs/toolkit";

import { healthStore } from "@/src/services/health/healthStore";

import { sessionBegun } from "../slices/breathingSlice";
import { keptLoaded } from "../slices/keptSlice";
import { appReturned, notify } from "../slices/statusSlice";
import { queueForHealth, syncHealth } from "../thunks/health";
import type { Listen } from "../types";

const permissionMayHaveChanged = isAnyOf(keptLoaded, appReturned);

export function listenForHealth(listen: Listen): void {
  if (!healthStore) return;
  const { name } = healthStore;

  listen({
    actionCreator: sessionBegun,
    effect: ({ payload }, { dispatch }) =>
      dispatch(queueForHealth(payload.record.id)),
  });

  listen({
    predicate: (action, { kept: { health }, records }, before) =>
      health.on &&
      (permissionMayHaveChanged(action) ||
        (health.due.length > 0 &&
          records.sessions !== before.records.sessions)),
    async effect(_action, { dispatch, getState }) {
      await dispatch(syncHealth()).catch(() => {
        if (getState().kept.health.due.length > 0)
          dispatch(
            notify(
              `Your minutes didn't reach ${name}. The app will try again.`,
            ),
          );
      });
    },
  });
}
