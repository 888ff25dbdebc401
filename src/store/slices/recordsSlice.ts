import { createAction, type UnknownAction } from "@reduxjs/toolkit";

import type { Totals } from "@/src/lib/records/totals";
import type { RecordKind } from "@/src/lib/vocabulary";
import type { RowOf } from "@/src/services/records/row";

import { accountClosed } from "./accountSlice";

type Rows = { [K in RecordKind]: RowOf<K>[] };
export type LoadState = "loading" | "failed" | "ready";

/** What is known while only the recent rows have been read. */
export interface Overview {
  /** The rows hold every check-in and session from this month on. */
  sinceMonth: string;
  totals: Totals;
}

interface RecordsState extends Rows {
  /** Whether every row on the device has been read. */
  loaded: boolean;
  overview: Overview | null;
  /** Whether this device has ever fetched the whole account. */
  firstFetch: LoadState;
}

const initialState: RecordsState = {
  sessions: [],
  moods: [],
  reflections: [],
  loaded: false,
  overview: null,
  firstFetch: "loading",
};

export const rowsChanged = createAction<Partial<Rows>>("records/changed");
export const rowsLoaded = createAction("records/loaded");
export const overviewChanged = createAction<Overview | null>(
  "records/overviewChanged",
);
export const firstFetchChanged = createAction<LoadState>(
  "records/firstFetchChanged",
);

/** A view of the device's rows. It does without Immer, which would walk years of records on each change. */
export function recordsReducer(
  state: RecordsState = initialState,
  action: UnknownAction,
): RecordsState {
  if (rowsChanged.match(action)) return { ...state, ...action.payload };
  if (rowsLoaded.match(action)) return { ...state, loaded: true };
  if (overviewChanged.match(action))
    return { ...state, overview: action.payload };
  if (firstFetchChanged.match(action) && state.firstFetch !== "ready")
    return { ...state, firstFetch: action.payload };
  return accountClosed.match(action) ? initialState : state;
}
