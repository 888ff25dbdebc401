import { isLive, voiceOf } from "./content";
import type { RecordOf, Reflection } from "../schemas/records";

// What becomes of a voice note when two versions of its reflection meet.

/** `next`, saying whether the server has its voice note. It does only if it had that same file for `stored`. */
export function withVoiceOf(
  stored: RecordOf["reflections"] | undefined,
  next: Reflection,
): Reflection {
  const voiceStored =
    stored !== undefined &&
    !stored.deleted &&
    stored.voiceStored &&
    stored.voicePath === next.voicePath;
  return { ...next, voiceStored };
}

/**
 * `edit`, without its voice note if that can't be had any more. The server removes a file that
 * `other`, the version which the edit met, no longer names, and then only a device can have it.
 */
export function withoutLostVoice(
  edit: Reflection,
  other: RecordOf["reflections"],
  voiceFiles: ReadonlySet<string>,
): Reflection {
  const name = edit.voicePath;
  return name === null || name === voiceOf(other) || voiceFiles.has(name)
    ? edit
    : { ...edit, voicePath: null, voiceDurationS: null };
}

/** `version`, with the voice note that it was brought without, if `other` has that note. */
export function withFoundVoice(
  version: RecordOf["reflections"],
  other: RecordOf["reflections"] | undefined,
): RecordOf["reflections"] {
  if (!isLive(version) || !other || !isLive(other)) return version;
  const { missingVoicePath, ...rest } = version;
  const { voicePath, voiceDurationS } = other;
  return version.voicePath === null && missingVoicePath === voicePath
    ? { ...rest, voicePath, voiceDurationS }
    : version;
}
