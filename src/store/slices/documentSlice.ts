import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
} from "@reduxjs/toolkit";
import type * as z from "zod/mini";

import { accountClosed } from "./accountSlice";

export interface DocumentSlice<Key extends string, T> {
  /** Names both the stored document and the part of the state that shows it. */
  key: Key;
  schema: z.ZodMiniType<T>;
  reducer: Reducer<{ value: T; loaded: boolean }>;
  /** With null when nothing is stored. */
  loaded: ActionCreatorWithPayload<T | null>;
  changed: ActionCreatorWithPayload<T>;
}

/** A slice that mirrors one small document of the open account. `store/documents.ts` loads and changes it. */
export function documentSlice<Key extends string, T>(
  key: Key,
  schema: z.ZodMiniType<T>,
  initial: T,
): DocumentSlice<Key, T> {
  const loaded = createAction(`${key}/loaded`, (payload: T | null) => ({
    payload,
  }));
  const changed = createAction(`${key}/changed`, (payload: T) => ({ payload }));
  const empty = { value: initial, loaded: false };
  const reducer: DocumentSlice<Key, T>["reducer"] = (state = empty, action) => {
    if (loaded.match(action))
      return { value: action.payload ?? state.value, loaded: true };
    if (changed.match(action)) return { ...state, value: action.payload };
    return accountClosed.match(action) ? empty : state;
  };
  return { key, schema, reducer, loaded, changed };
}
