import { voiceOf } from "@/src/lib/records/content";
import type { RecordOf } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import { ApiError } from "../api/client";
import type { SyncLink } from "./link";

type AnyRecord = RecordOf[RecordKind];

/** A five-minute note is a few megabytes, which a weak connection can't move in the usual 15 s. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** Whether this device has the record's voice note and the server doesn't. */
export function awaitsUpload(record: AnyRecord, files: Set<string>): boolean {
  return (
    "voicePath" in record &&
    record.voicePath !== null &&
    !record.voiceStored &&
    files.has(record.voicePath)
  );
}

/** A refusal of one note doesn't hold up the others. */
function unlessRefused(error: unknown): void {
  if (
    !(error instanceof ApiError) ||
    error.status === null ||
    error.status === 401
  )
    throw error;
}

export async function uploadVoices(
  { api, storage, mayContinue }: SyncLink,
  records: AnyRecord[],
): Promise<void> {
  if (!records.some(voiceOf)) return;
  const files = new Set(await storage.voices.names());
  for (const record of records.filter((each) => awaitsUpload(each, files))) {
    await mayContinue();
    const name = voiceOf(record)!;
    await api("PUT", `/reflections/${record.id}/voice`, {
      params: { name },
      data: (await storage.voices.read(name)).buffer,
      headers: { "Content-Type": "audio/mp4" },
      timeout: TRANSFER_TIMEOUT_MS,
    }).catch(unlessRefused);
  }
}

/** Fetches one reflection's voice note onto the device. */
export async function downloadVoice(
  { api, storage }: Pick<SyncLink, "api" | "storage">,
  id: string,
  name: string,
): Promise<void> {
  const bytes = await api<ArrayBuffer>("GET", `/reflections/${id}/voice`, {
    params: { name },
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  await storage.voices.write(name, new Uint8Array(bytes));
  // It may have been deleted while it was on its way.
  await storage.releaseVoices([name]);
}

/** Every device keeps every note, so an edit made offline keeps its note whatever happens to the original. */
export async function downloadVoices(
  link: SyncLink,
  giveWay: () => boolean,
): Promise<void> {
  const files = new Set(await link.storage.voices.names());
  for (const { record } of link.storage.tables.reflections.all()) {
    if (
      record.deleted ||
      !record.voicePath ||
      !record.voiceStored ||
      files.has(record.voicePath)
    )
      continue;
    await link.mayContinue();
    if (giveWay()) return;
    await downloadVoice(link, record.id, record.voicePath).catch(unlessRefused);
    files.add(record.voicePath);
  }
}
