import type { FastifyReply } from "fastify";
import { Readable } from "node:stream";
import * as z from "zod/mini";

import { isLive } from "../../src/lib/records/content";
import { exportFileName, listVoiceNotes } from "../../src/lib/records/export";
import { entitlementSchema, userSchema } from "../../src/lib/schemas/account";
import { id, timestamp } from "../../src/lib/schemas/fields";
import { badgeSchema, streakSchema } from "../../src/lib/schemas/progress";
import {
  moodSchema,
  type RecordOf,
  type Reflection,
  reflectionSchema,
  sessionSchema,
} from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import type { Context } from "../context";
import type { Member } from "../db/member";
import { ApiError, describeForLog } from "../errors";
import type { Api } from "../http/api";
import { whenCallEnds } from "../http/callEnd";
import { passkeySchema } from "../http/schemas";
import { listPasskeys } from "../passkeys/store";
import { currentProgress } from "../progress/current";
import { pageOfChanges } from "../records/changes";
import { createCapacity } from "../sharing";
import { readEntitlement } from "./entitlements";
import { localDateIn } from "./timezone";
import { readUser } from "./users";

const EXPORTS_PER_MEMBER = 2;
const EXPORTS_IN_ALL = 8;

export const exportSchema = z.object({
  formatVersion: z.literal(1),
  exportedAt: timestamp,
  user: userSchema,
  sessions: z.array(sessionSchema),
  moods: z.array(moodSchema),
  reflections: z.array(reflectionSchema),
  voiceNotes: z.array(
    z.extend(
      z.pick(reflectionSchema, { voicePath: true, voiceDurationS: true }),
      { reflectionId: id },
    ),
  ),
  streak: streakSchema,
  badges: z.array(badgeSchema),
  entitlement: z.nullable(entitlementSchema),
  passkeys: z.array(passkeySchema),
});

/** Each live record once, a page at a time. One that is edited meanwhile would come round again. */
async function* livePages<K extends RecordKind>(
  member: Member,
  kind: K,
): AsyncGenerator<RecordOf[K][]> {
  const given = new Set<string>();
  let cursor: string | undefined;
  for (let more = true; more;) {
    const page = await member.read((scope) =>
      pageOfChanges(scope, kind, cursor),
    );
    ({ cursor, more } = page);
    const records = page.records.filter(
      (record) => isLive(record) && !given.has(record.id),
    );
    for (const record of records) given.add(record.id);
    yield records;
  }
}

/** A further field of an open JSON object, holding the items of all the pages. */
async function* listField(
  name: string,
  pages: AsyncIterable<unknown[]> | Iterable<unknown[]>,
): AsyncGenerator<string> {
  yield `,"${name}":[`;
  let separator = "";
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield separator + JSON.stringify(page).slice(1, -1);
    separator = ",";
  }
  yield "]";
}

async function* exportText(
  member: Member,
  summary: object,
): AsyncGenerator<string> {
  const voiceNotes: unknown[][] = [];
  async function* reflections(): AsyncGenerator<unknown[]> {
    for await (const page of livePages(member, "reflections")) {
      voiceNotes.push(listVoiceNotes(page as Reflection[]));
      yield page;
    }
  }

  yield JSON.stringify(summary).slice(0, -1);
  yield* listField("sessions", livePages(member, "sessions"));
  yield* listField("moods", livePages(member, "moods"));
  yield* listField("reflections", reflections());
  yield* listField("voiceNotes", voiceNotes);
  yield "}";
}

/** All of the export but its lists of records. */
async function summaryOf(member: Member, now: Date) {
  const progress = await currentProgress(member, now);
  return member.read(async (scope) => ({
    formatVersion: 1,
    exportedAt: now.toISOString(),
    user: await readUser(scope),
    ...progress,
    entitlement: await readEntitlement(scope, now),
    passkeys: await listPasskeys(scope),
  }));
}

/** The file is read from the database only as fast as the caller takes it. */
export function exportRoute(api: Api, { now, report }: Context): void {
  const takeOwn = createCapacity(EXPORTS_PER_MEMBER);
  const takeShared = createCapacity(EXPORTS_IN_ALL);

  api.post(
    "/account/export",
    {
      schema: {
        summary: "Everything that the account holds, as one file",
        response: { 200: exportSchema },
      },
    },
    async ({ member }, reply: FastifyReply) => {
      whenCallEnds(reply, takeOwn(member.id));
      whenCallEnds(reply, takeShared());
      const summary = await summaryOf(member, now());
      const name = exportFileName(localDateIn(summary.user.timezone, now()));
      const file = Readable.from(exportText(member, summary), {
        objectMode: false,
      });
      // It is too late for an error reply, so Fastify only cuts the connection.
      file.on("error", (error) => {
        if (!reply.raw.destroyed && !(error instanceof ApiError))
          report(`An export was cut short: ${describeForLog(error)}`);
      });
      return reply
        .type("application/json; charset=utf-8")
        .header("content-disposition", `attachment; filename="${name}"`)
        .send(file);
    },
  );
}
