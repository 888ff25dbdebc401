import { APP_SLUG } from "../product";
import type {
  MoodEntry,
  RecordOf,
  Reflection,
  Session,
} from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { isLive, type Live } from "./content";
import { MERGE } from "./merge";
import type { Author } from "./versions";

/** The part of the server's export that a device can add to. */
export interface ExportedRecords {
  sessions: Session[];
  moods: MoodEntry[];
  reflections: Reflection[];
  voiceNotes: (Pick<Reflection, "voicePath" | "voiceDurationS"> & {
    reflectionId: string;
  })[];
}

export function exportFileName(localDate: string): string {
  return `${APP_SLUG}-${localDate}.json`;
}

export function listVoiceNotes(
  reflections: Reflection[],
): ExportedRecords["voiceNotes"] {
  return reflections
    .filter(({ voicePath }) => voicePath !== null)
    .map(({ id, voicePath, voiceDurationS }) => ({
      reflectionId: id,
      voicePath,
      voiceDurationS,
    }));
}

/** A record that the server lacks, with the versions that it was edited from. */
interface Unsent<K extends RecordKind> {
  record: RecordOf[K];
  ancestors?: Live<RecordOf[K]>[];
}

function merged<K extends RecordKind>(
  kind: K,
  exported: RecordOf[K][],
  unsent: Unsent<K>[],
  author: Author,
): RecordOf[K][] {
  const records = new Map(exported.map((record) => [record.id, record]));
  for (const { record: local, ancestors } of unsent) {
    const remote = records.get(local.id);
    const merged = remote
      ? MERGE[kind](local, remote, author, { ancestors })
      : [{ record: local }];
    for (const { record } of merged) records.set(record.id, record);
  }
  return [...records.values()];
}

/** The export as it would be once the unsent records had synced. */
export function withUnsent(
  file: ExportedRecords,
  unsent: { [K in RecordKind]: Unsent<K>[] },
  author: Author,
): ExportedRecords {
  const reflections = merged(
    "reflections",
    file.reflections,
    unsent.reflections,
    author,
  ).filter(isLive);
  return {
    ...file,
    sessions: merged("sessions", file.sessions, unsent.sessions, author),
    moods: merged("moods", file.moods, unsent.moods, author).filter(isLive),
    reflections,
    voiceNotes: listVoiceNotes(reflections),
  };
}
