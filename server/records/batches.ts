import { saveRecords } from "./save";
import type { PutResult } from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import { writeWithinQuota } from "../account/quota";
import type { Context } from "../context";
import type { Member } from "../db/member";
import { busy } from "../errors";
import { isObject } from "../http/schemas";
import { removeDiscardedFiles } from "../voice/discard";

/** Text that takes a few milliseconds to store. */
const SLICE_CHARACTERS = 128_000;

/** More text than a member writes at a sitting. */
const BULK_CHARACTERS = 50_000;

function charactersIn(records: unknown[]): number {
  return records
    .flatMap((record) => (isObject(record) ? Object.values(record) : []))
    .reduce<number>(
      (sum, value) => sum + (typeof value === "string" ? value.length : 0),
      0,
    );
}

function* slicesOf(records: unknown[]): Generator<unknown[]> {
  let slice: unknown[] = [];
  let characters = 0;
  for (const record of records) {
    slice.push(record);
    characters += charactersIn([record]);
    if (characters < SLICE_CHARACTERS) continue;
    yield slice;
    slice = [];
    characters = 0;
  }
  if (slice.length > 0) yield slice;
}

/** Saves a long batch in several transactions, so that other members are served in between. */
export async function saveBatch(
  context: Context,
  member: Member,
  kind: RecordKind,
  records: unknown[],
): Promise<PutResult[]> {
  const results: PutResult[] = [];
  for (const slice of slicesOf(records)) {
    if (
      charactersIn(slice) > BULK_CHARACTERS &&
      (await context.db.isBacklogged())
    )
      throw busy();
    const onlyDeletes =
      kind !== "sessions" &&
      slice.every((each) => isObject(each) && each.deleted === true);
    const saved = await writeWithinQuota(
      context,
      member,
      { onlyDeletes },
      (scope) => saveRecords(scope, kind, slice),
    );
    if (saved.discarded) await removeDiscardedFiles(context, member.id);
    results.push(...saved.results);
  }
  return results;
}
