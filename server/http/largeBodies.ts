import type { FileHandle } from "node:fs/promises";
import type { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { errorCodes, type FastifyRequest } from "fastify";

import type { Context } from "../context";
import { openScratchFile } from "../files";
import { createCapacity, createSerialQueues } from "../sharing";
import { voiceRoot } from "../voice/files";
import type { Api } from "./api";

const LARGE_BYTES = 512 * 1024;
const UPLOADS_PER_MEMBER = 4;

/** Of all members together: room for the largest batch beside the largest voice note. */
const BYTES_IN_MEMORY = 38 * 1024 * 1024;

async function copyTo(
  file: FileHandle,
  body: Readable,
  limit: number,
): Promise<number> {
  let bytes = 0;
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    bytes += chunk.length;
    if (bytes > limit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    await file.appendFile(chunk);
  }
  return bytes;
}

/** Many clients read a refusal only once they have sent everything. Node would take it all at once. */
async function discardSlowly(body: Readable): Promise<void> {
  const chunks = body.iterator();
  while (!(await chunks.next()).done) await letOthersRun();
}

/**
 * A large body goes to the disk as it arrives, so that a slow sender holds no memory. It is read
 * back when its member's last one is done, if the server has room for it then.
 */
export function spoolLargeBodies(api: Api, { config }: Context): void {
  const takeUpload = createCapacity(UPLOADS_PER_MEMBER);
  const takeMemory = createCapacity(BYTES_IN_MEMORY);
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

    const releases: (() => unknown)[] = [takeUpload({ key: member.id })];
    releasesOf.set(request, releases);
    const file = await openScratchFile(voiceRoot(config));
    const spooled = file.createReadStream({ start: 0 });
    releases.push(() => spooled.destroy());
    const amount = await copyTo(file, body, limit);
    releases.push(await takeTurn(member.id));
    releases.push(takeMemory({ amount }));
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
