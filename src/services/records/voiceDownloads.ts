import type { SyncLink } from "./link";
import { downloadVoice, fetchVoice, spokenReflections } from "./voices";
import { ApiError } from "../api/client";

/** How many of the newest voice notes a device fetches unasked. The others are fetched when they are played. */
const LATEST_NOTES = 20;

/** A note that has gone or been replaced doesn't hold up the others. */
function unlessGone(error: unknown): void {
  if (!(error instanceof ApiError) || ![404, 409].includes(error.status ?? 0))
    throw error;
}

/** Fetches the latest notes, and those of copies that the server has only under their originals. Resolves to whether one of those came. */
export async function downloadLatestVoices(link: SyncLink): Promise<boolean> {
  const spoken = spokenReflections(link.storage).sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  if (spoken.length === 0) return false;
  const namesOf = (stored: boolean): Set<string> =>
    new Set(
      spoken
        .filter(({ voiceStored }) => voiceStored === stored)
        .map(({ voicePath }) => voicePath),
    );
  const available = namesOf(true);
  const lacking = namesOf(false);
  for (const name of await link.storage.voices.names()) available.delete(name);

  let toUpload = false;
  for (const [index, { id, voicePath }] of spoken.entries()) {
    const wanted = index < LATEST_NOTES || lacking.has(voicePath);
    if (!wanted || !available.delete(voicePath)) continue;
    await link.mayContinue();
    await downloadVoice(link, id, voicePath, link.stopped).then(
      () => (toUpload ||= lacking.has(voicePath)),
      unlessGone,
    );
  }
  return toUpload;
}

/**
 * Finds the notes on this device that the server has lost, and resolves to whether there are any.
 * Asking for one makes the server mark it as missing, and the next pull puts it back in the outbox.
 */
export async function findLostVoices(link: SyncLink): Promise<boolean> {
  const stored = spokenReflections(link.storage).filter(
    ({ voiceStored }) => voiceStored,
  );
  if (stored.length === 0) return false;
  const files = new Set(await link.storage.voices.names());
  const { records } = await link.api<{
    records: { reflectionId: string; voicePath: string }[];
  }>("GET", "/voice-notes");
  const onServer = new Set(
    records.map(({ reflectionId, voicePath }) => reflectionId + voicePath),
  );

  const lost = stored.filter(
    ({ id, voicePath }) =>
      files.has(voicePath) && !onServer.has(id + voicePath),
  );
  for (const { id, voicePath } of lost) {
    await link.mayContinue();
    await fetchVoice(link.api, id, voicePath, link.stopped).catch(unlessGone);
  }
  return lost.length > 0;
}
