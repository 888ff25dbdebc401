import * as z from "zod/mini";

import { LIMITS } from "../../src/lib/limits";
import { RECORD_SCHEMAS } from "../../src/lib/schemas/records";
import { RECORD_KINDS, type RecordKind } from "../../src/lib/vocabulary";
import type { Context } from "../context";
import { saveBatch } from "./batches";
import { pageOfChanges } from "./changes";
import { deleteReflection } from "./reflections";
import type { Api } from "../http/api";
import { idParams, NO_CONTENT } from "../http/schemas";
import { removeDiscardedFiles } from "../voice/discard";

const MIB = 1024 * 1024;

/** Room for a full batch at every limit, with each character sent as a 12-byte escaped pair. */
const BODY_LIMITS: Record<RecordKind, number> = {
  sessions: MIB,
  moods: MIB,
  reflections: 26 * MIB,
};

/** Anything passes here, so that a bad record is answered alone and the others are saved. */
function batchSchema(kind: RecordKind) {
  const { $schema, ...documented } = z.toJSONSchema(RECORD_SCHEMAS[kind], {
    io: "input",
  });
  const record = z.unknown().register(z.globalRegistry, documented);
  return z.object({
    records: z
      .array(record, "Send a list of records.")
      .check(
        z.maxLength(
          LIMITS.batchRecords,
          `Send at most ${LIMITS.batchRecords} records at a time.`,
        ),
      ),
  });
}

const resultsSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(["saved", "conflict", "invalid"]),
      reason: z.optional(z.string()),
    }),
  ),
});

export function recordRoutes(api: Api, context: Context): void {
  for (const kind of RECORD_KINDS) {
    api.get(
      `/${kind}`,
      {
        schema: {
          summary: `The ${kind} that changed after a cursor`,
          querystring: z.object({ cursor: z.optional(z.string()) }),
          response: {
            200: z.object({
              records: z.array(RECORD_SCHEMAS[kind]),
              cursor: z.string(),
              more: z.boolean(),
            }),
          },
        },
      },
      ({ member, query }) =>
        member.read((scope) => pageOfChanges(scope, kind, query.cursor)),
    );

    api.put(
      `/${kind}`,
      {
        bodyLimit: BODY_LIMITS[kind],
        schema: {
          summary: `Save ${kind}`,
          body: batchSchema(kind),
          response: { 200: resultsSchema },
        },
      },
      async ({ member, body }) => ({
        results: await saveBatch(context, member, kind, body.records),
      }),
    );
  }

  api.delete(
    "/reflections/:id",
    {
      schema: {
        summary: "Replace a reflection with a deletion marker",
        params: idParams,
        response: NO_CONTENT,
      },
    },
    async ({ member, params }, reply) => {
      await member.write((scope) => deleteReflection(scope, params.id));
      await removeDiscardedFiles(context, member.id);
      return reply.code(204).send();
    },
  );
}
