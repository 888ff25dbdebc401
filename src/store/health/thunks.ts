import { isCounted } from "@/src/lib/progress/activity";
import { whenNotPacing } from "@/src/services/backgroundWork";
import { duringOwnPrompt } from "@/src/services/device/ownPrompt";
import { healthStore } from "@/src/services/health/healthStore";
import type { HealthStore } from "@/src/services/health/types";
import { exclusively } from "@/src/services/storage/exclusive";

import { changeDocument } from "../documents";
import { saveSession } from "../records/thunks";
import {
  HEALTH_OFF,
  healthSlice,
  type HealthSync,
} from "../slices/healthSlice";
import type { AppThunk } from "../types";

export function turnHealthOn(store: HealthStore): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await duringOwnPrompt(store.askPermission);
    if (!(await store.isAllowed()))
      throw new Error(
        `${store.name} didn't give permission. ${store.howToAllow}`,
      );
    await dispatch(
      changeDocument(healthSlice, ({ due }) => ({
        on: true,
        due,
        stopped: null,
      })),
    );
  };
}

export function turnHealthOff(
  stopped: HealthSync["stopped"] = null,
): AppThunk<Promise<void>> {
  return changeDocument(healthSlice, () => ({ ...HEALTH_OFF, stopped }));
}

/** Only the device on which a session begins writes it, so a second device never does. */
export function queueForHealth(id: string): AppThunk<Promise<void>> {
  return changeDocument(healthSlice, (health) =>
    health.on ? { ...health, due: [...health.due, id] } : health,
  );
}

export function unqueueForHealth(id: string): AppThunk<Promise<void>> {
  return changeDocument(healthSlice, (health) => ({
    ...health,
    due: health.due.filter((other) => other !== id),
  }));
}

/** Checks the permission, and writes the sessions that are due and have ended. A failure leaves them due. */
export function syncHealth(): AppThunk<Promise<void>> {
  return (dispatch, getState, { account }) =>
    exclusively("health", async () => {
      await whenNotPacing();
      const isOn = (): boolean => getState().health.value.on;
      const stop = async (why: HealthSync["stopped"]): Promise<void> => {
        if (isOn()) await dispatch(turnHealthOff(why));
      };
      if (!healthStore || !isOn()) return;
      if (!(await healthStore.isAvailable())) return stop("unsupported");
      if (!(await healthStore.isAllowed())) return stop("revoked");

      for (const id of getState().health.value.due) {
        const session = account.storage.tables.sessions.get(id)?.record;
        if (!session || !isOn()) continue;
        if (isCounted(session) && !session.healthSynced) {
          const start = new Date(session.startedAt);
          const end = new Date(start.getTime() + session.durationS * 1000);
          if ((await healthStore.write(id, start, end)) === "unsupported")
            return stop("unsupported");
          await dispatch(saveSession({ ...session, healthSynced: true }));
        }
        if (!isOn()) return;
        await dispatch(unqueueForHealth(id));
      }
    });
}
