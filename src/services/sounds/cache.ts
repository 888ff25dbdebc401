import { randomUUID } from "expo-crypto";
import * as z from "zod/mini";

import { sameJson } from "@/src/lib/sameJson";
import type { Sound } from "@/src/lib/schemas/catalogue";
import {
  CACHE_BYTES,
  cachedSoundSchema,
  withinLimit,
  type CachedSound,
} from "@/src/lib/sounds/eviction";

import { deviceStorage } from "../storage/deviceStorage";
import { Documents } from "../storage/documents";
import { exclusively } from "../storage/exclusive";
import { openFolder } from "../storage/folder";
import { StorageStalled } from "../storage/storageError";

// A download gets a new name, and enters the index only once it is whole. Any other file is swept away.

export interface SoundLink {
  url: string;
  sizeBytes: number;
}

const INDEX = "cachedSounds";
const documents = new Documents(deviceStorage);
const soundFiles = openFolder("cache", "sounds");
const downloading = new Set<string>();

/** All of it can be fetched again, so a damaged index counts as empty. One that is only slow rejects, or its files would be swept away. */
async function readIndex(): Promise<CachedSound[]> {
  const schema = z.array(cachedSoundSchema);
  const sounds = await documents
    .read(INDEX, schema)
    .catch((error) =>
      error instanceof StorageStalled ? Promise.reject(error) : null,
    );
  return sounds ?? [];
}

async function isWhole({ filePath, sizeBytes }: CachedSound): Promise<boolean> {
  return (await soundFiles.sizeOf(filePath)) === sizeBytes;
}

/** Changes the index, and makes it and the files agree. */
function revise(
  change: (sounds: CachedSound[]) => CachedSound[],
): Promise<CachedSound[]> {
  return exclusively(INDEX, async () => {
    const stored = await readIndex();
    const whole = await Promise.all(stored.map(isWhole));
    const present = stored.filter((_sound, index) => whole[index]);
    const sounds = change(present);
    // Files go first, so that clearing works on a full disk.
    const wanted = new Set(sounds.map(({ filePath }) => filePath));
    for (const name of await soundFiles.names())
      if (!wanted.has(name) && !downloading.has(name))
        await soundFiles.remove(name);
    // An entry whose file has gone does no harm, so listing writes nothing, and works on a full disk.
    if (!sameJson(sounds, present)) await documents.write(INDEX, sounds);
    return sounds;
  });
}

const without = (sounds: CachedSound[], id: string): CachedSound[] =>
  sounds.filter(({ soundId }) => soundId !== id);

export const soundCache = {
  list: (): Promise<CachedSound[]> => revise((sounds) => sounds),

  /** The sound's file, if it is there and whole. */
  async find(id: string): Promise<SoundLink | null> {
    const sound = (await readIndex()).find(({ soundId }) => soundId === id);
    if (!sound || !(await isWhole(sound))) return null;
    const url = await soundFiles.uriOf(sound.filePath);
    return { url, sizeBytes: sound.sizeBytes };
  },

  markPlayed: (id: string): Promise<unknown> =>
    revise((sounds) =>
      sounds.map((sound) =>
        sound.soundId === id
          ? { ...sound, lastPlayedAt: new Date().toISOString() }
          : sound,
      ),
    ),

  /** Saves the playing track, and evicts others to make room. */
  async download(
    { id, storageKey }: Sound,
    { url, sizeBytes }: SoundLink,
    signal: AbortSignal,
  ): Promise<void> {
    if (sizeBytes > CACHE_BYTES) throw new Error("It is too large to save.");
    // iOS tells a local file's format by its extension.
    const filePath = randomUUID() + (/\.\w+$/.exec(storageKey)?.[0] ?? "");
    const lastPlayedAt = new Date().toISOString();
    const sound = { soundId: id, filePath, sizeBytes, lastPlayedAt };
    downloading.add(filePath);
    try {
      await soundFiles.download(url, filePath, signal);
      if (!(await isWhole(sound))) throw new Error("It was cut short.");
      await revise((sounds) => {
        if (signal.aborted) throw new Error("It is no longer wanted.");
        return withinLimit([...without(sounds, id), sound], id, CACHE_BYTES);
      });
    } catch (error) {
      await soundFiles.remove(filePath);
      throw error;
    } finally {
      downloading.delete(filePath);
    }
  },

  remove: (id: string): Promise<unknown> =>
    revise((sounds) => without(sounds, id)),

  clear: (playingId: string | null): Promise<CachedSound[]> =>
    revise((sounds) => withinLimit(sounds, playingId, 0)),
};
