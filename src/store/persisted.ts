import {
  createAction,
  type Reducer,
  type UnknownAction,
} from "@reduxjs/toolkit";
import {
  createMigrate,
  persistReducer,
  REHYDRATE,
  type MigrationManifest,
  type PersistedState,
} from "redux-persist";
import type * as z from "zod/mini";

import { deviceStorage } from "@/src/services/storage/deviceStorage";
import { READ_TIMEOUT_MS } from "@/src/services/storage/readTimeout";

/** The member chose to go on with new settings, in place of stored ones that can't be read. */
export const unreadableStateReplaced = createAction("persisted/replaced");

/** Settings that are stored some other way can't be read. */
export const settingsUnreadable = createAction("persisted/unreadable");

export const SETTINGS_NOT_SAVED =
  "Your settings couldn't be saved. The device's storage may be full.";

export interface Persistence<S> {
  key: string;
  /** Checks what was stored. Fields that it leaves out aren't stored. */
  schema: z.ZodMiniObject & z.ZodMiniType<Partial<S>>;
  /** Numbered from 2. The highest number is the current version. */
  migrations?: MigrationManifest;
}

/**
 * Keeps a slice on the device. After a slow, failed or corrupt read, redux-persist would write the
 * initial state over what is stored; here the slice runs on its defaults and writes nothing.
 */
export function persisted<S>(
  reducer: Reducer<S>,
  { key, schema, migrations = {} }: Persistence<S>,
  onWriteFailed: () => void,
): Reducer<S> {
  const version = Math.max(1, ...Object.keys(migrations).map(Number));
  let writable = false;

  const inner = persistReducer(
    {
      key,
      version,
      whitelist: Object.keys(schema.shape),
      timeout: READ_TIMEOUT_MS,
      writeFailHandler: onWriteFailed,
      storage: {
        getItem: (name: string) => deviceStorage.getItem(name),
        removeItem: (name: string) => deviceStorage.removeMany([name]),
        setItem: async (name: string, value: string) =>
          writable ? deviceStorage.setItem(name, value) : undefined,
      },
      async migrate(stored) {
        if (stored === undefined) return undefined;
        if (stored._persist.version > version)
          throw new Error("A later version of the app stored this.");
        return schema.parse(
          await createMigrate(migrations)(stored, version),
        ) as unknown as PersistedState;
      },
    },
    reducer,
  ) as unknown as Reducer<S>;

  return (state, action: UnknownAction) => {
    if (action.type === REHYDRATE && action.key === key) writable = !action.err;
    if (unreadableStateReplaced.match(action) && !writable) {
      writable = true;
      // A fresh `_persist` object is a change, so the defaults are written at once.
      return inner({ ...state, _persist: { version, rehydrated: true } } as S, {
        type: REHYDRATE,
        key,
      });
    }
    return inner(state, action);
  };
}
