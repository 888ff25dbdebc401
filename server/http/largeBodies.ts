import { errorCodes, type FastifyRequest } from "fastify";
import type { FileHandle } from "node:fs/promises";
import type { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";

import { createSerialQueue } from "../../src/lib/serialQueue";
import type { Context } from "../context";
import { openScratchFile } from "../files";
import { type Capacity, createCapacity, createSerialQueues } from "../sharing";
import type { Api } from "./api";
import { voiceRoot } from "../voice/files";

/** More than any batch that the app sends. */
const LARGE_BYTES = 768 * 1024;
const UPLOADS_PER_MEMBER = 4;
const UPLOADS_PER_ROUTE = 12;

declare module "fastify" {
  interface FastifyContextConfig {
    /** How many large bodies, of all members together, may be arriving or waiting at this route. */
    uploadsAtOnce?: number;
  }
}

const chunkQueue = createSerialQueue();

/** However many large bodies are arriving, the event loop takes one chunk between other work. */
const nextChunkTurn = (): Promise<void> => chunkQueue(() => letOthersRun());

async function copyTo(
  file: FileHandle,
  body: Readable,
  limit: number,
): Promise<void> {
  let bytes = 0;
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    bytes += chunk.length;
    if (bytes > limit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    await file.appendFile(chunk);
    await nextChunkTurn();
  }
}

/** Many clients read a refusal only once they have sent everything. Node would take it all at once. */
async function discardSlowly(body: Readable): Promise<void> {
  const chunks = body.iterator();
  while (!(await chunks.next()).done) await nextChunkTurn();
}

/**
 * A large body goes to the disk as it arrives, so that a slow sender holds no memory. Each route
 * then reads back one at a time, and a member has only one in line.
 */
export function spoolLargeBodies(api: Api, { config }: Context): void {
  const takeUpload = createCapacity(UPLOADS_PER_MEMBER);
  const routeCapacities = new Map<string, Capacity>();
  const inTurn = createSerialQueues();
  const takeTurn = (key: string): Promise<() => void> =>
    new Promise(
      (begin) => void inTurn(key, () => new Promise<void>((end) => begin(end))),
    );
  const releasesOf = new WeakMap<FastifyRequest, (() => unknown)[]>();

  api.addHook("preParsing", async (request, _reply, body) => {
    const { headers, member, routeOptions } = request;
    const limit = routeOptions.bodyLimit;
    const atMost = headers["transfer-encoding"]
      ? limit
      : Number(headers["content-length"] ?? 0);
    if (atMost > limit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    if (atMost <= LARGE_BYTES) return body;

    const releases: (() => unknown)[] = [takeUpload(member.id)];
    releasesOf.set(request, releases);
    const { url: route, uploadsAtOnce = UPLOADS_PER_ROUTE } =
      routeOptions.config;
    const takePlace =
      routeCapacities.get(route) ?? createCapacity(uploadsAtOnce);
    routeCapacities.set(route, takePlace);
    releases.push(takePlace());

    const file = await openScratchFile(voiceRoot(config));
    const spooled = file.createReadStream({ start: 0 });
    releases.push(() => spooled.destroy());
    await copyTo(file, body, limit);
    releases.push(await takeTurn(member.id));
    releases.push(await takeTurn(route));
    return spooled;
  });

  // Not when the connection closes: the work goes on, with its memory, after a sender hangs up.
  api.addHook("onSend", async (request) => {
    for (const release of releasesOf.get(request)?.splice(0) ?? []) release();
  });

  api.addHook("onError", async ({ raw }, reply, error) => {
    if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE)
      reply.header("connection", "close");
    else if (!raw.complete) discardSlowly(raw).catch(() => {});
  });
}
