import type { Draft } from "@/src/lib/journal/draft";
import type { Editor } from "@/src/lib/journal/editor";
import { isTooShort, type Take } from "@/src/lib/journal/take";
import { ownDate } from "@/src/lib/records/localTime";
import { keepScreenAwake } from "@/src/services/device/screenAwake";
import { shareFile } from "@/src/services/device/shareFile";
import { startRecording } from "@/src/services/journal/microphone";
import type { Recording } from "@/src/services/journal/recording";
import { downloadVoice } from "@/src/services/records/voices";
import { exclusively } from "@/src/services/storage/exclusive";

import type { AppThunk, OpenAccount } from "../types";

/** Sync fetches only the latest notes. Any other is fetched when it is wanted. */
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
    return account.storage.voices.uriOf(name);
  };
}

export function shareVoiceNote(
  { id, createdAt, utcOffsetMin }: Draft,
  name: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account }) => {
    await ensureOnDevice(account, id, name);
    await shareFile({
      name: `voice-note-${ownDate(createdAt, utcOffsetMin)}.m4a`,
      mimeType: "audio/mp4",
      bytes: await account.storage.voices.read(name),
    });
  };
}

/** Starts a recording for an editor. It has ended once the editor has it. */
export function recordVoiceNote(editor: Editor): AppThunk<Promise<Recording>> {
  return async (_dispatch, _getState, { account }) => {
    const { voices, unfinished } = account.storage;
    const recording = await startRecording(voices);
    const { name } = recording;
    const recorded = recording.ended.finally(keepScreenAwake());
    // Should the app be killed, the next launch finds the text, and what the recording was for.
    const prepared = Promise.allSettled([
      editor.save().then(() => {
        const { id: reflectionId, createdAt } = editor.state.draft;
        return unfinished.label({ name, reflectionId, createdAt });
      }),
      recorded,
    ]);

    async function handOver(): Promise<Take> {
      await prepared;
      const take = await recorded;
      if (isTooShort(take)) {
        await unfinished.unspool(name);
        throw new Error("That was too short to keep. Tap Record, then speak.");
      }
      await editor.addVoice(take);
      return take;
    }
    return { ...recording, ended: exclusively(name, handOver) };
  };
}
