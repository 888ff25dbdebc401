import { rm } from "node:fs/promises";
import { join } from "node:path";

import type { Config } from "../config";
import { writeDurably } from "../files";

export const voiceRoot = ({ mediaDir }: Config): string =>
  join(mediaDir, "voice");

export const voiceFolder = (config: Config, userId: string): string =>
  join(voiceRoot(config), userId);

/** A copy of a reflection keeps its `voicePath`, so the reflection's id is part of the name. */
export const voiceFileName = (
  reflectionId: string,
  voicePath: string,
): string => `${reflectionId}.${voicePath}`;

export function writeVoiceFile(
  config: Config,
  userId: string,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  return writeDurably(voiceRoot(config), join(userId, name), bytes);
}

export function removeVoiceFile(
  config: Config,
  userId: string,
  name: string,
): Promise<void> {
  return rm(join(voiceFolder(config, userId), name), { force: true });
}

export function removeVoiceFolder(
  config: Config,
  userId: string,
): Promise<void> {
  return rm(voiceFolder(config, userId), {
    recursive: true,
    force: true,
    maxRetries: 3,
  });
}
