import { localDateOf } from "@/src/lib/calendar";
import type { Draft } from "@/src/lib/journal/draft";
import { shareFile } from "@/src/services/shareFile";
import { downloadVoice } from "@/src/services/sync/voices";
import { prepareToPlay } from "@/src/services/voice/playback";

import type { AppThunk, OpenAccount } from "../types";

/** Sync fetches every note in time, but the one that is wanted now can't wait its turn. */
async function ensureOnDevice(
  account: OpenAccount,
  id: string,
  name: string,
): Promise<void> {
  if ((await account.storage.voices.names()).includes(name)) return;
  await downloadVoice(account, id, name).catch((cause) => {
    throw new Error(
      "This voice note hasn't reached this device yet. Try again when this device and the one that recorded it are online.",
      { cause },
    );
  });
}

/** Resolves to an address for `playVoice`. */
export function openVoiceNote(
  id: string,
  name: string,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { account }) => {
    await ensureOnDevice(account, id, name);
    await prepareToPlay();
    return account.storage.voices.uriOf(name);
  };
}

export function shareVoiceNote(
  { id, createdAt }: Draft,
  name: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account }) => {
    await ensureOnDevice(account, id, name);
    await shareFile({
      name: `voice-note-${localDateOf(new Date(createdAt))}.m4a`,
      mimeType: "audio/mp4",
      bytes: await account.storage.voices.read(name),
    });
  };
}
