import { extname } from "node:path";
import * as z from "zod/mini";

import { unlocksPremium } from "../../src/lib/premium/entitlement";
import { soundSchema } from "../../src/lib/schemas/catalogue";
import { catalogueId, timestamp } from "../../src/lib/schemas/fields";
import { readEntitlement } from "../account/entitlements";
import type { Context } from "../context";
import { ApiError, notFound } from "../errors";
import { isLiveLink, signLink } from "./links";
import {
  readSounds,
  sizeOfSound,
  type SoundRow,
  soundsFolder,
} from "./soundStore";
import type { Api } from "../http/api";
import { listOf } from "../http/schemas";

const params = z.object({ id: catalogueId });

/** The registered types, where the file server would give an "x-" one. */
const CONTENT_TYPES: Record<string, string> = {
  ".flac": "audio/flac",
  ".m4a": "audio/mp4",
  ".aac": "audio/aac",
};

async function findSound({ db }: Context, id: string): Promise<SoundRow> {
  const sound = (await readSounds(db)).find((each) => each.id === id);
  if (!sound) throw notFound("sound");
  return sound;
}

/** Devices check downloads against this, so it waits for a track that is still being made. */
async function finalSize(
  { config, trackSettled }: Context,
  sound: SoundRow,
): Promise<number> {
  await trackSettled(sound.storageKey);
  return sizeOfSound(config, sound);
}

async function requireFile(context: Context, sound: SoundRow): Promise<number> {
  const sizeBytes = await finalSize(context, sound);
  if (sizeBytes > 0) return sizeBytes;
  context.report(
    `The sound "${sound.id}" has no file ${sound.storageKey} in ${soundsFolder(context.config)}.`,
  );
  throw new ApiError(
    404,
    "sound_missing",
    `The audio file of "${sound.title}" is missing from the server. Try another sound.`,
  );
}

export function soundRoutes(api: Api, context: Context): void {
  api.get(
    "/sounds",
    {
      schema: { summary: "The sounds", response: { 200: listOf(soundSchema) } },
    },
    async () => {
      const records = (await readSounds(context.db)).map(async (sound) => ({
        ...sound,
        sizeBytes: await finalSize(context, sound),
      }));
      return { records: await Promise.all(records) };
    },
  );

  api.get(
    "/sounds/:id/url",
    {
      schema: {
        summary: "A signed link to a sound's audio",
        params,
        response: {
          200: z.object({
            url: z.string(),
            expiresAt: timestamp,
            sizeBytes: z.int(),
          }),
        },
      },
    },
    async ({ member, params: { id } }) => {
      const sound = await findSound(context, id);
      const now = context.now();
      const entitlement = await member.read((scope) =>
        readEntitlement(scope, now),
      );
      if (sound.premium && !unlocksPremium(entitlement, now))
        throw new ApiError(
          403,
          "premium_required",
          "This sound needs Premium.",
        );
      const sizeBytes = await requireFile(context, sound);
      return { ...(await signLink(context, id)), sizeBytes };
    },
  );
}

/** Players can't send a token, so the link's signature stands for one. */
export function soundFileRoute(api: Api, context: Context): void {
  api.get(
    "/sounds/:id/audio",
    {
      compress: false,
      schema: {
        summary: "A sound's audio, by signed link, with Range",
        params,
        querystring: z.partial(
          z.object({ expires: z.string(), signature: z.string() }),
        ),
      },
    },
    async ({ params: { id }, query }, reply) => {
      if (!(await isLiveLink(context, id, query)))
        throw new ApiError(
          403,
          "link_expired",
          "This link has expired. Ask for a new one.",
        );
      const sound = await findSound(context, id);
      await requireFile(context, sound);

      const type = CONTENT_TYPES[extname(sound.storageKey).toLowerCase()];
      if (type) reply.type(type);
      return reply
        .header("cache-control", "private, no-cache")
        .sendFile(sound.storageKey, soundsFolder(context.config), {
          contentType: !type,
        });
    },
  );
}
