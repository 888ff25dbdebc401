import { createAction, type UnknownAction } from "@reduxjs/toolkit";

import type { RecordKind } from "@/src/lib/vocabulary";
import type { RowOf } from "@/src/services/storage/row";

import { accountClosed } from "./accountSlice";

type Rows = { [K in RecordKind]: RowOf<K>[] };
type RecordsState = Rows & { loaded: boolean };

const initialState: RecordsState = {
  sessions: [],
  moods: [],
  reflections: [],
  loaded: false,
};

export const rowsChanged = createAction<Partial<Rows>>("records/changed");
export const rowsLoaded = createAction("records/loaded");

/** A view of the device's rows. It does without Immer, which would walk years of records on each change. */
export function recordsReducer(
  state: RecordsState = initialState,
  action: UnknownAction,
): RecordsState {
  if (rowsChanged.match(action)) return { ...state, ...action.payload };
  if (rowsLoaded.match(action)) return { ...state, loaded: true };
  return accountClosed.match(action) ? initialState : state;
}
