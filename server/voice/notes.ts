import { randomUUID } from "node:crypto";
import { join } from "node:path";

import { removeDiscardedFiles, voiceFileOf } from "./discard";
import {
  removeVoiceFile,
  removeVoiceFolder,
  voiceFileName,
  voiceFolder,
  writeVoiceFile,
} from "./files";
import type { Reflection } from "../../src/lib/schemas/records";
import { countVoice, requireRoomForVoice } from "../account/quota";
import type { Context } from "../context";
import type { Member, Scope } from "../db/member";
import { ApiError, codeOf } from "../errors";
import { sizeOfFile } from "../files";
import { acceptRecording } from "./inspect";
import { editReflection, liveReflection } from "../records/reflections";
import { storeChanges } from "../records/store";

const superseded = (): ApiError =>
  new ApiError(
    409,
    "voice_superseded",
    "This recording isn't the reflection's current voice note. Sync the reflection first.",
  );

/** A reflection, and optionally the `voicePath` that the caller believes it to have. */
interface Note {
  id: string;
  name?: string;
}

async function namedBy(
  member: Member,
  { id, name }: Note,
): Promise<Reflection> {
  const reflection = await member.read((scope) => liveReflection(scope, id));
  if (name !== undefined && name !== reflection.voicePath) throw superseded();
  return reflection;
}

/** A change that devices pull, but no edit: the revision stays. */
async function setStored(
  scope: Scope,
  reflection: Reflection,
  voiceStored: boolean,
): Promise<void> {
  if (reflection.voiceStored !== voiceStored)
    await storeChanges(scope, "reflections", [{ ...reflection, voiceStored }]);
}

/** The file is on the disk before any record says that it is stored. */
export async function storeVoiceNote(
  context: Context,
  member: Member,
  { id, name, bytes }: Note & { bytes: Uint8Array },
): Promise<void> {
  const { config, now } = context;
  const before = await namedBy(member, { id, name });
  await requireRoomForVoice(context, member, bytes.length);
  const { m4a, voiceDurationS } = await acceptRecording(bytes);

  const voicePath = before.voicePath ?? `${randomUUID()}.m4a`;
  const file = voiceFileName(id, voicePath);
  // This name may still be down for removal, if a deletion was cut short and then undone.
  await removeDiscardedFiles(context, member.id);
  try {
    await writeVoiceFile(config, member.id, file, m4a).catch(async (error) => {
      // Deleting the account takes its folder from under the write. If so, this read is refused.
      await member.read((scope) => liveReflection(scope, id));
      throw error;
    });
    await member.write(async (scope) => {
      const current = await liveReflection(scope, id);
      if (current.voicePath !== before.voicePath) throw superseded();
      await countVoice(scope, m4a.length);
      if (current.voicePath !== null) return setStored(scope, current, true);
      await editReflection(scope, current, (revision) => ({
        ...current,
        voicePath,
        voiceDurationS,
        voiceStored: true,
        updatedAt: now().toISOString(),
        revision,
      }));
    });
  } catch (error) {
    const code = codeOf(error);
    // The account, the reflection or the note went during the write, or nothing names the file yet.
    if (code === "account_deleted") await removeVoiceFolder(config, member.id);
    else if (
      code === "not_found" ||
      code === "voice_superseded" ||
      before.voicePath === null
    )
      await removeVoiceFile(config, member.id, file);
    throw error;
  }
}

/** The file's name in the member's folder. A file that has vanished is asked of the devices again. */
export async function findVoiceNote(
  { config }: Context,
  member: Member,
  { id, name }: Note,
): Promise<string> {
  const reflection = await namedBy(member, { id, name });
  const file = voiceFileOf(reflection);
  if (file && (await sizeOfFile(join(voiceFolder(config, member.id), file))))
    return file;

  if (reflection.voiceStored) {
    await member.write(async (scope) => {
      const current = await liveReflection(scope, id);
      if (voiceFileOf(current) === file) await setStored(scope, current, false);
    });
  }
  throw new ApiError(
    404,
    "voice_missing",
    file
      ? "This voice note isn't on the server. Open the app on the device that recorded it."
      : "This reflection has no voice note.",
  );
}

export async function deleteVoiceNote(
  context: Context,
  member: Member,
  id: string,
): Promise<void> {
  await member.write(async (scope) => {
    const current = await liveReflection(scope, id);
    if (current.voicePath === null) return;
    await editReflection(scope, current, (revision) => ({
      ...current,
      voicePath: null,
      voiceDurationS: null,
      voiceStored: false,
      updatedAt: context.now().toISOString(),
      revision,
    }));
  });
  await removeDiscardedFiles(context, member.id);
}
