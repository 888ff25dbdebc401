import { isLive, sameContent, voiceOf } from "@/src/lib/records/content";
import { MERGE } from "@/src/lib/records/merge";
import type { AnyRecord, RecordOf } from "@/src/lib/schemas/records";
import { sameJson } from "@/src/lib/sameJson";
import type { RecordKind } from "@/src/lib/vocabulary";
import type { Conflict, Merged } from "@/src/lib/records/versions";

import { unsent, type RowOf } from "./row";
import type { Alongside, Table } from "./table";
import type { SyncLink } from "./link";
import { awaitsUpload } from "./voices";

function conflictIn(
  stored: RowOf<RecordKind> | undefined,
  merged: Merged<AnyRecord>[],
): Conflict | null {
  const { record, onServer } = merged.at(-1)!;
  if ("copyOf" in record && record.copyOf && record.id !== stored?.record.id)
    return "copied";
  if (!stored || stored.syncState === "synced") return null;
  if (!isLive(stored.record)) return isLive(record) ? "notDeleted" : null;
  const combined =
    !onServer &&
    "note" in record &&
    "note" in stored.record &&
    !sameContent(record, stored.record);
  return combined ? "combined" : null;
}

/** Merges the server's versions into the table in one write, and resolves to the conflicts that this settled or brought. */
export async function mergePage<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  records: RecordOf[K][],
  alongside: Alongside,
): Promise<Set<Conflict>> {
  const { storage } = link;
  const author = await storage.author();
  const files = new Set(
    records.some(voiceOf) ? await storage.voices.names() : [],
  );
  const remotes = new Map(records.map((record) => [record.id, record]));
  const earlierVoices: (string | null)[] = [];
  const conflicts = new Set<Conflict>();

  const merge = (stored: RowOf<K> | undefined, id: string): RowOf<K>[] => {
    const remote = remotes.get(id)!;
    earlierVoices.push(stored ? voiceOf(stored.record) : null);
    const merged = stored
      ? MERGE[table.kind](stored.record, remote, author)
      : [{ record: remote, onServer: true }];
    const conflict = conflictIn(stored, merged);
    if (conflict) conflicts.add(conflict);
    return merged.flatMap(({ record, onServer }): RowOf<K>[] => {
      if (onServer && !awaitsUpload(record, files))
        return [{ record, syncState: "synced", tries: 0 }];
      const stillWaiting =
        stored?.syncState !== "synced" && sameJson(record, stored?.record);
      return stillWaiting ? [] : [unsent(record)];
    });
  };

  await link.mayContinue();
  await table.update([...remotes.keys()], merge, alongside);
  await storage.releaseVoices(earlierVoices);
  return conflicts;
}
