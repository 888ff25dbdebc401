import { createSelector } from "@reduxjs/toolkit";

import type { Draft, Writing } from "@/src/lib/journal/draft";
import { sameContent } from "@/src/lib/records/content";
import type { MoodEntry, Reflection, Session } from "@/src/lib/schemas/records";
import type { Row, SyncState } from "@/src/services/records/row";

import type { RootState } from "../types";
import {
  selectMoods,
  selectReflectionRows,
  selectSessions,
} from "../records/selectors";

/** A line of the Reflect list. */
export interface Entry extends Writing {
  id: string;
  createdMs: number;
  hasVoice: boolean;
  /** The reflection that it was split from when two edits met. */
  copyOf: string | null;
  status: SyncState | "draft";
}

type Source = Row<Reflection> | Draft;

/** An unchanged row keeps its entry, so it is neither drawn nor folded for search again. */
const entries = new WeakMap<Source, Entry>();

function entryOf(source: Source): Entry {
  let entry = entries.get(source);
  if (!entry) {
    const isRow = "record" in source;
    const { id, title, body, mood, createdAt, voicePath } = isRow
      ? source.record
      : source;
    entry = {
      id,
      title,
      body,
      mood,
      createdMs: Date.parse(createdAt),
      hasVoice: voicePath !== null || (!isRow && source.take !== null),
      copyOf: (isRow ? source.record : source.base)?.copyOf ?? null,
      status: isRow ? source.syncState : "draft",
    };
    entries.set(source, entry);
  }
  return entry;
}

/** Newest first. A draft takes the place of its reflection. */
export const selectEntries = createSelector(
  [selectReflectionRows, (_state: RootState, drafts: Draft[]) => drafts],
  (rows, drafts) => {
    const drafted = new Set(drafts.map(({ id }) => id));
    return [...rows.filter(({ record }) => !drafted.has(record.id)), ...drafts]
      .map(entryOf)
      .sort((a, b) => b.createdMs - a.createdMs);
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

export function selectHidesNewerVersion(
  state: RootState,
  { base }: Draft,
): boolean {
  const row = selectReflectionRow(state, base?.id);
  return Boolean(base && row && !sameContent(row.record, base));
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
