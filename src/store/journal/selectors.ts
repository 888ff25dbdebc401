import { createSelector } from "@reduxjs/toolkit";

import type { CheckInDraft } from "@/src/lib/journal/checkIn";
import type { Draft, Writing } from "@/src/lib/journal/draft";
import { entryIdsOf } from "@/src/lib/journal/unfinished";
import { sameReflection } from "@/src/lib/records/content";
import { ownDate } from "@/src/lib/records/localTime";
import type { MoodEntry, Reflection, Session } from "@/src/lib/schemas/records";
import { RECORD_KINDS } from "@/src/lib/vocabulary";
import type { Row, SyncState } from "@/src/services/records/row";

import {
  selectLoadState,
  selectMoods,
  selectReflectionRows,
  selectSessions,
} from "../records/selectors";
import type { LoadState } from "../slices/recordsSlice";
import type { RootState } from "../types";

/** A line of the Reflect list. */
export interface Entry extends Writing {
  id: string;
  createdMs: number;
  /** The day on which it was begun, where it was begun. */
  localDate: string;
  hasVoice: boolean;
  /** The reflection that it was split from when two edits met. */
  copyOf: string | null;
  status: SyncState | "draft";
}

/** An unchanged row or draft keeps its entry, so it is neither drawn nor folded for search again. */
const entries = new WeakMap<Row<Reflection> | Draft, Entry>();

function entryOf(
  source: Row<Reflection> | Draft,
  content: Reflection | Draft,
  marks: Pick<Entry, "hasVoice" | "copyOf" | "status">,
): Entry {
  let entry = entries.get(source);
  if (!entry) {
    const { id, title, body, mood, createdAt, utcOffsetMin } = content;
    const createdMs = Date.parse(createdAt);
    const localDate = ownDate(createdAt, utcOffsetMin);
    entry = { id, title, body, mood, createdMs, localDate, ...marks };
    entries.set(source, entry);
  }
  return entry;
}

const entryOfRow = (row: Row<Reflection>): Entry =>
  entryOf(row, row.record, {
    hasVoice: row.record.voicePath !== null,
    copyOf: row.record.copyOf,
    status: row.syncState,
  });

const entryOfDraft = (draft: Draft): Entry =>
  entryOf(draft, draft, {
    hasVoice: draft.voicePath !== null || draft.take !== null,
    copyOf: draft.base?.copyOf ?? null,
    status: "draft",
  });

const NO_DRAFTS: Draft[] = [];
const selectDrafts = (state: RootState): Draft[] =>
  state.unfinished?.reflections ?? NO_DRAFTS;

/** Newest first. A draft takes the place of its reflection. */
export const selectEntries = createSelector(
  [selectReflectionRows, selectDrafts],
  (rows, drafts) => {
    const drafted = new Set(drafts.map(({ id }) => id));
    return [
      ...rows.filter(({ record }) => !drafted.has(record.id)).map(entryOfRow),
      ...drafts.map(entryOfDraft),
    ].sort((a, b) => b.createdMs - a.createdMs);
  },
);

/** Until this is "ready" there may be more entries than `selectEntries` gives. */
export function selectEntriesLoadState(state: RootState): LoadState {
  return state.unfinished ? selectLoadState(state) : "loading";
}

/** Whether there is any voice note or recording. Until every entry is here, there may be. */
export function selectMayHaveRecordings(state: RootState): boolean {
  return (
    selectEntriesLoadState(state) !== "ready" ||
    Boolean(state.unfinished?.recordings.length) ||
    selectEntries(state).some(({ hasVoice }) => hasVoice)
  );
}

/** How many entries the server lacks, unfinished ones included, or null while some are still to be read. */
export const selectUnsentCount = createSelector(
  [(state: RootState) => state.records, (state: RootState) => state.unfinished],
  (records, unfinished) => {
    if (!records.loaded || !unfinished) return null;
    const ids = new Set(entryIdsOf(unfinished));
    for (const kind of RECORD_KINDS)
      for (const { record, syncState } of records[kind])
        if (syncState !== "synced") ids.add(record.id);
    return ids.size;
  },
);

export function selectReflectionRow(
  state: RootState,
  id: string | null | undefined,
): Row<Reflection> | undefined {
  if (!id) return undefined;
  return selectReflectionRows(state).find(({ record }) => record.id === id);
}

/** A copy is marked for as long as its original is there too. */
export function selectIsConflictCopy(
  state: RootState,
  entry: Pick<Entry, "copyOf"> | null,
): boolean {
  return selectReflectionRow(state, entry?.copyOf) !== undefined;
}

/** Whether the list shows a draft in place of a reflection that has changed since the draft was begun. */
export function selectDraftHidesNewerVersion(state: RootState): boolean {
  return selectDrafts(state).some(({ base }) => {
    const row = selectReflectionRow(state, base?.id);
    return base && row && !sameReflection(row.record, base);
  });
}

/** Undefined once it is deleted. */
export function selectCheckIn(
  state: RootState,
  id: string | undefined,
): MoodEntry | undefined {
  if (!id) return undefined;
  return selectMoods(state).find((each) => each.id === id);
}

/** The drafts of one check-in, or with null of new ones. Those of a check-in that was deleted elsewhere count as new. */
export function selectCheckInDrafts(
  state: RootState,
  editOf: string | null,
): CheckInDraft[] {
  return (state.unfinished?.checkIns ?? []).filter(
    (draft) =>
      draft.editOf === editOf ||
      (editOf === null &&
        selectLoadState(state) === "ready" &&
        !selectCheckIn(state, draft.editOf ?? undefined)),
  );
}

const selectMonth = (_state: RootState, month: string): string => month;

const inMonth = <T extends { localDate: string }>(
  records: T[],
  month: string,
): T[] => records.filter(({ localDate }) => localDate.startsWith(month));

export const selectMonthMoods = createSelector(
  [selectMoods, selectMonth],
  inMonth<MoodEntry>,
);

export const selectMonthSessions = createSelector(
  [selectSessions, selectMonth],
  inMonth<Session>,
);
