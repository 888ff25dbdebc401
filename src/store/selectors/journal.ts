import { createSelector } from "@reduxjs/toolkit";

import type { Draft, Writing } from "@/src/lib/journal/draft";
import type { Reflection } from "@/src/lib/schemas/records";
import type { Row, SyncState } from "@/src/services/storage/row";

import type { RootState } from "../types";
import { selectReflectionRows } from "./records";

/** A line of the Reflect list. */
export interface Entry extends Writing {
  id: string;
  createdMs: number;
  hasVoice: boolean;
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

export function selectSyncState(
  state: RootState,
  id: string,
): SyncState | undefined {
  return selectReflectionRows(state).find(({ record }) => record.id === id)
    ?.syncState;
}
