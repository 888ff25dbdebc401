import { rm } from "node:fs/promises";
import { join } from "node:path";

import type { Config } from "../config";
import { namesIn, sizeOfFile, writeDurably } from "../files";

export const voiceRoot = ({ mediaDir }: Config): string =>
  join(mediaDir, "voice");

export const voiceFolder = (config: Config, userId: string): string =>
  join(voiceRoot(config), userId);

/** A copy of a reflection keeps its `voicePath`, so the reflection's id is part of the name. */
export const voiceFileName = (
  reflectionId: string,
  voicePath: string,
): string => `${reflectionId}.${voicePath}`;

export async function listVoiceFiles(
  config: Config,
  userId: string,
): Promise<{ reflectionId: string; voicePath: string }[]> {
  const names = await namesIn(voiceFolder(config, userId));
  return names.flatMap((name) => {
    const [, reflectionId, voicePath] = /^([^.]+)\.(.+\.m4a)$/.exec(name) ?? [];
    return reflectionId && voicePath ? [{ reflectionId, voicePath }] : [];
  });
}

export async function sizeOfVoiceFolder(
  config: Config,
  userId: string,
): Promise<number> {
  const folder = voiceFolder(config, userId);
  let total = 0;
  for (const name of await namesIn(folder))
    total += (await sizeOfFile(join(folder, name))) ?? 0;
  return total;
}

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

export async function removeVoiceFolder(
  config: Config,
  userId: string,
): Promise<void> {
  // A recursive removal queues every file at once, ahead of everyone else's file work.
  for (const name of await namesIn(voiceFolder(config, userId)))
    await removeVoiceFile(config, userId, name);
  await rm(voiceFolder(config, userId), {
    recursive: true,
    force: true,
    maxRetries: 3,
  });
}
