import * as z from "zod/mini";

import { LIMITS } from "../../src/lib/limits";
import { id } from "../../src/lib/schemas/fields";
import { voicePathSchema } from "../../src/lib/schemas/records";
import type { Context } from "../context";
import { listVoiceFiles, voiceFolder } from "./files";
import { deleteVoiceNote, findVoiceNote, storeVoiceNote } from "./notes";
import type { Api } from "../http/api";
import { idParams, listOf, NO_CONTENT } from "../http/schemas";

const PATH = "/reflections/:id/voice";
const querystring = z.object({ name: z.optional(voicePathSchema) });

export function voiceRoutes(api: Api, context: Context): void {
  void api.register(async (uploads: Api) => {
    // Platforms label the same file in many ways, so the bytes are judged and the label is not.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser(
      "*",
      { parseAs: "buffer" },
      (_request, bytes, done) => done(null, bytes),
    );

    uploads.put(
      PATH,
      {
        bodyLimit: LIMITS.voiceBytes,
        // On a weak connection, one takes minutes to arrive.
        config: { uploadsAtOnce: 200 },
        schema: {
          summary: "Store a voice note",
          description:
            "The body is the bytes of an AAC recording (.m4a or .aac).",
          params: idParams,
          querystring,
          response: NO_CONTENT,
        },
      },
      async ({ member, params, query, body }, reply) => {
        const bytes = body instanceof Uint8Array ? body : new Uint8Array();
        await storeVoiceNote(context, member, { ...params, ...query, bytes });
        return reply.code(204).send();
      },
    );
  });

  api.get(
    "/voice-notes",
    {
      schema: {
        summary: "The voice notes whose files the server has",
        response: {
          200: listOf(
            z.object({ reflectionId: id, voicePath: voicePathSchema }),
          ),
        },
      },
    },
    async ({ member }) => ({
      records: await listVoiceFiles(context.config, member.id),
    }),
  );

  api.get(
    PATH,
    {
      compress: false,
      schema: {
        summary: "A voice note, with Range",
        params: idParams,
        querystring,
      },
    },
    async ({ member, params, query }, reply) => {
      const file = await findVoiceNote(context, member, {
        ...params,
        ...query,
      });
      return reply
        .type("audio/mp4")
        .sendFile(file, voiceFolder(context.config, member.id), {
          contentType: false,
        });
    },
  );

  api.delete(
    PATH,
    {
      schema: {
        summary: "Remove a reflection's voice note",
        params: idParams,
        response: NO_CONTENT,
      },
    },
    async ({ member, params }, reply) => {
      await deleteVoiceNote(context, member, params.id);
      return reply.code(204).send();
    },
  );
}
