import { isDeepStrictEqual } from "node:util";
import type * as z from "zod/mini";

import { RECONCILE } from "../../src/lib/records/merge";
import { id, timestamp } from "../../src/lib/schemas/fields";
import {
  type PutResult,
  RECORD_SCHEMAS,
  type RecordOf,
} from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import { localDateIn } from "../account/timezone";
import { readUser } from "../account/users";
import type { Scope } from "../db/member";
import { describeIssues, isObject } from "../http/schemas";
import { discardVoiceFiles, voiceFileOf } from "../voice/discard";
import { findRecords, storeChanges } from "./store";

const SCHEMAS: { [K in RecordKind]: z.ZodMiniType<RecordOf[K]> } =
  RECORD_SCHEMAS;

/** The field from which a missing `localDate` is derived. */
const DATED_BY: Partial<Record<RecordKind, string>> = {
  sessions: "startedAt",
  moods: "createdAt",
};

/** Fills in what a client may leave out. A date that is already stored is never derived anew. */
async function withDefaults(
  scope: Scope,
  kind: RecordKind,
  sent: Record<string, unknown>,
  stored: RecordOf[RecordKind] | undefined,
): Promise<Record<string, unknown>> {
  const record: Record<string, unknown> = {
    ...sent,
    userId: scope.userId,
    voiceStored: undefined,
  };
  // A mood with no revision is an edit of whatever is stored.
  if (kind === "moods" && stored && "revision" in stored)
    record.revision ??= stored.revision;

  const field = DATED_BY[kind];
  const givesUpDate = sent.deleted === true && sent.localDate === null;
  if (!field || sent.localDate != null || givesUpDate) return record;
  if (stored && "localDate" in stored && stored.localDate)
    return { ...record, localDate: stored.localDate };

  const time = timestamp.safeParse(sent[field]).data;
  if (!time) return record;
  const { timezone } = await readUser(scope);
  return { ...record, localDate: localDateIn(timezone, new Date(time)) };
}

export interface Saved {
  results: PutResult[];
  /** Whether voice files now wait for `removeDiscardedFiles`. */
  discarded: boolean;
}

/** Judges each record by itself, in the order sent. One that changes nothing is not stored again. */
export async function saveRecords<K extends RecordKind>(
  scope: Scope,
  kind: K,
  batch: unknown[],
): Promise<Saved> {
  const entries = batch.map((entry) => {
    const sent = isObject(entry) ? entry : {};
    return { sent, key: id.safeParse(sent.id).data ?? "" };
  });
  const keys = entries.map(({ key }) => key);
  const found = await findRecords(scope, kind, keys);
  const before = new Map(found.map((record) => [record.id, record]));

  const changed = new Map<string, RecordOf[K]>();
  const results: PutResult[] = [];
  for (const { sent, key } of entries) {
    const sentId = typeof sent.id === "string" ? sent.id : "";
    const stored = changed.get(key) ?? before.get(key);
    const parsed = SCHEMAS[kind].safeParse(
      await withDefaults(scope, kind, sent, stored),
    );
    if (!parsed.success) {
      const reason = describeIssues(parsed.error.issues);
      results.push({ id: sentId, status: "invalid", reason });
      continue;
    }

    const next = RECONCILE[kind](stored, parsed.data);
    if (next !== "conflict" && !isDeepStrictEqual(next, stored))
      changed.set(key, next);
    results.push({ id: sentId, status: next === "conflict" ? next : "saved" });
  }

  await storeChanges(scope, kind, [...changed.values()]);
  const replaced = [...changed].flatMap(([key, next]) => {
    const file = voiceFileOf(before.get(key));
    return file && file !== voiceFileOf(next) ? [file] : [];
  });
  await discardVoiceFiles(scope, replaced);
  return { results, discarded: replaced.length > 0 };
}
