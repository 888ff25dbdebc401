import type * as z from "zod/mini";

import { findRecords, storeChanges } from "./store";
import { isLive } from "../../src/lib/records/content";
import { KINDS } from "../../src/lib/records/kinds";
import { ownDate } from "../../src/lib/records/localTime";
import { RECONCILE } from "../../src/lib/records/merge";
import { sameJson } from "../../src/lib/sameJson";
import { id, timestamp, utcOffset } from "../../src/lib/schemas/fields";
import {
  type PutResult,
  RECORD_SCHEMAS,
  type RecordOf,
} from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import { utcOffsetIn } from "../account/timezone";
import { readUser } from "../account/users";
import type { Scope } from "../db/member";
import { describeIssues, isObject } from "../http/schemas";
import { discardVoiceFiles, voiceFileIn } from "../voice/discard";

const SCHEMAS: { [K in RecordKind]: z.ZodMiniType<RecordOf[K]> } =
  RECORD_SCHEMAS;

/** The field that says when a record was made. */
const TIMED_BY: Record<RecordKind, string> = {
  sessions: "startedAt",
  moods: "createdAt",
  reflections: "createdAt",
};

/**
 * Fills in what a client may leave out. A missing date or UTC offset is the stored record's, and is
 * derived from the user's time zone only for a new one.
 */
function withDefaults<K extends RecordKind>(
  { id: userId, timezone }: { id: string; timezone: string },
  kind: K,
  sent: Record<string, unknown>,
  stored: RecordOf[K] | undefined,
): Record<string, unknown> {
  const givesUpDate = sent.deleted === true && sent.localDate === null;
  let localDate = givesUpDate
    ? null
    : (sent.localDate ?? (stored && KINDS[kind].dateOf(stored)));
  let utcOffsetMin =
    sent.utcOffsetMin ??
    (stored && isLive(stored) ? stored.utcOffsetMin : undefined);

  const time = timestamp.safeParse(sent[TIMED_BY[kind]]).data;
  if (time && !givesUpDate) {
    const offset =
      utcOffset.safeParse(utcOffsetMin).data ??
      utcOffsetIn(timezone, new Date(time));
    localDate ??= ownDate(time, offset);
    // A date that the zone contradicts shows that the member was somewhere else.
    if (!stored && localDate === ownDate(time, offset)) utcOffsetMin ??= offset;
  }
  return { ...sent, userId, localDate, utcOffsetMin, voiceStored: undefined };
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
  const user = await readUser(scope);
  const before = new Map(found.map((record) => [record.id, record]));

  const changed = new Map<string, RecordOf[K]>();
  const results: PutResult[] = [];
  for (const { sent, key } of entries) {
    const sentId = typeof sent.id === "string" ? sent.id : "";
    const stored = changed.get(key) ?? before.get(key);
    const parsed = SCHEMAS[kind].safeParse(
      withDefaults(user, kind, sent, stored),
    );
    if (!parsed.success) {
      const reason = describeIssues(parsed.error.issues);
      results.push({ id: sentId, status: "invalid", reason });
      continue;
    }

    const next = RECONCILE[kind](stored, parsed.data);
    if (next !== "conflict" && !sameJson(next, stored)) changed.set(key, next);
    results.push({ id: sentId, status: next === "conflict" ? next : "saved" });
  }

  await storeChanges(scope, kind, [...changed.values()]);
  const replaced = [...changed].flatMap(([key, next]) => {
    const file = voiceFileIn(kind, before.get(key));
    return file && file !== voiceFileIn(kind, next) ? [file] : [];
  });
  await discardVoiceFiles(scope, replaced);
  return { results, discarded: replaced.length > 0 };
}
