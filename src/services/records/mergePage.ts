import { KINDS } from "@/src/lib/records/kinds";
import { MERGE } from "@/src/lib/records/merge";
import type { Conflict, Merged } from "@/src/lib/records/versions";
import { sameJson } from "@/src/lib/sameJson";
import type { RecordOf } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import type { SyncLink } from "./link";
import { unsent, type RowOf } from "./row";
import type { Alongside, Table } from "./table";
import { awaitsUpload } from "./voices";

/** Merges the server's versions into the table in one write, and resolves to the conflicts that this settled or brought. */
export async function mergePage<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  records: RecordOf[K][],
  alongside: Alongside,
): Promise<Set<Conflict>> {
  const { storage } = link;
  const { kind } = table;
  const { spoken, isCopy } = KINDS[kind];
  const author = await storage.author();
  let voiceFiles = new Set<string>();
  const remotes = new Map(records.map((record) => [record.id, record]));
  const earlierVoices: (string | null)[] = [];
  const conflicts = new Set<Conflict>();

  function merge(stored: RowOf<K> | undefined, id: string): RowOf<K>[] {
    const remote = remotes.get(id)!;
    if (stored) earlierVoices.push(spoken(stored.record)?.voicePath ?? null);
    else if (isCopy(remote)) conflicts.add("copied");
    const wasSynced = stored?.syncState === "synced";
    const merged: Merged<RecordOf[K]>[] = stored
      ? MERGE[kind](stored.record, remote, author, {
          ancestors: stored.ancestors,
          voiceFiles,
        })
      : [{ record: remote, onServer: true }];

    return merged.flatMap(
      ({ record, onServer, ancestors, conflict }): RowOf<K>[] => {
        // An entry that comes back after its deletion had synced is an ordinary change.
        if (conflict && !(wasSynced && conflict === "notDeleted"))
          conflicts.add(conflict);
        const isSynced = onServer && !awaitsUpload(spoken(record), voiceFiles);
        if (isSynced === wasSynced && sameJson(record, stored?.record))
          return [];
        return [
          isSynced
            ? { record, syncState: "synced", tries: 0 }
            : unsent(record, ancestors),
        ];
      },
    );
  }

  await link.mayContinue();
  await table.update([...remotes.keys()], merge, async (read) => {
    // Listed under the table's lock, so that a note which was recorded just now isn't taken for lost.
    if (kind === "reflections")
      voiceFiles = new Set(await storage.voices.names());
    return alongside(read);
  });
  await storage.releaseVoices(earlierVoices);
  return conflicts;
}
