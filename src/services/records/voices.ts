import type { AxiosRequestConfig } from "axios";

import { KINDS, type Spoken } from "@/src/lib/records/kinds";

import type { SyncLink } from "./link";
import type { Api } from "../api/client";
import type { AccountStorage } from "../storage/accountStorage";

/** How long a transfer may go without moving a byte. It is generous, since the system reports an upload's last bytes as sent while they are still in its buffers. */
export const STALL_MS = 120_000;

export function spokenReflections({ tables }: AccountStorage): Spoken[] {
  return tables.reflections
    .all()
    .flatMap(({ record }) => KINDS.reflections.spoken(record) ?? []);
}

/** Whether this device has a reflection's voice note and the server doesn't. */
export function awaitsUpload(
  spoken: Spoken | null,
  files: Set<string>,
): boolean {
  return spoken !== null && !spoken.voiceStored && files.has(spoken.voicePath);
}

/** Uploads or fetches a voice note. That takes minutes on a weak connection, so it is given up only when its bytes stop moving. */
export async function transferVoice<T>(
  api: Api,
  method: "GET" | "PUT",
  id: string,
  options: AxiosRequestConfig,
  cancelled?: AbortSignal,
): Promise<T> {
  const call = new AbortController();
  const abort = (): void => call.abort();
  let stall = setTimeout(abort, STALL_MS);
  let ended = false;
  function moved(): void {
    clearTimeout(stall);
    if (!ended) stall = setTimeout(abort, STALL_MS);
  }
  if (cancelled?.aborted) abort();
  cancelled?.addEventListener("abort", abort);
  try {
    return await api<T>(method, `/reflections/${id}/voice`, {
      ...options,
      timeout: 0,
      signal: call.signal,
      [method === "PUT" ? "onUploadProgress" : "onDownloadProgress"]: moved,
    });
  } finally {
    ended = true;
    clearTimeout(stall);
    cancelled?.removeEventListener("abort", abort);
  }
}

/** The bytes of a voice note, from the server. */
export async function fetchVoice(
  api: Api,
  id: string,
  name: string,
  cancelled?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const options = { params: { name }, responseType: "arraybuffer" } as const;
  return new Uint8Array(
    await transferVoice<ArrayBuffer>(api, "GET", id, options, cancelled),
  );
}

/** Fetches one reflection's voice note onto the device. */
export async function downloadVoice(
  { api, storage }: Pick<SyncLink, "api" | "storage">,
  id: string,
  name: string,
  cancelled?: AbortSignal,
): Promise<void> {
  // A copy shares its note with the original, which may be the only one that has it on the server.
  const reflection = spokenReflections(storage).find(
    ({ voicePath, voiceStored }) => voiceStored && voicePath === name,
  );
  const bytes = await fetchVoice(api, reflection?.id ?? id, name, cancelled);
  await storage.voices.write(name, bytes);
  // Removes the file again if its reflection was deleted during the download.
  await storage.releaseVoices([name]);
}
