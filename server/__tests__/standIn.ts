/**
 * The real server on an in-memory database, with hooks for the app's tests under /__stand-in/.
 * Run it as a child process. It prints its address, and exits when its stdin closes.
 */
import { readdir, rm } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";

import { emailSchema } from "../../src/lib/schemas/signIn";
import { buildApp } from "../app";
import { readConfig } from "../config";
import { openSqlite } from "../db/sqlite";
import { ApiError, notFound, unauthorized } from "../errors";
import { voiceFolder } from "../voice/files";
import { tempFolder } from "./support/folders";
import { takeSnapshot } from "./support/snapshot";
import { writeTinySounds } from "./support/tinySounds";

const CONTROL = "/__stand-in";
const UNAVAILABLE = [503, "unavailable", "The server is unavailable."];

function addFaults(app) {
  let faults = [];
  const losingReply = new WeakSet();

  app.post(`${CONTROL}/fault`, async ({ body }, reply) => {
    const modes = [
      "delay",
      "fail",
      "unauthorized",
      "lose-reply",
      "proxy",
      "none",
    ];
    if (!modes.includes(body?.mode))
      throw new ApiError(400, "invalid", `A mode is one of ${modes}.`);
    if (body.mode === "none") faults = [];
    else faults.unshift({ path: "/", times: Infinity, ms: 1000, ...body });
    return reply.code(204).send();
  });

  app.addHook("onRequest", async (request, reply) => {
    if (request.url.startsWith(CONTROL)) return;
    const fault = faults.find(
      ({ method = request.method, path, times }) =>
        times > 0 &&
        method.toUpperCase() === request.method &&
        request.url.startsWith(path),
    );
    if (!fault) return;
    fault.times -= 1;
    if (fault.mode === "delay") await sleep(fault.ms);
    if (fault.mode === "lose-reply") losingReply.add(request);
    if (fault.mode === "proxy")
      reply
        .hijack()
        .raw.writeHead(fault.status ?? 200, { "content-type": "text/html" })
        .end("<h1>A proxy's own page</h1>");
    if (fault.mode === "unauthorized") throw unauthorized();
    if (fault.mode === "fail")
      throw new ApiError(...(fault.refusal ?? UNAVAILABLE));
  });

  app.addHook("onSend", async (request) => {
    if (losingReply.has(request)) request.raw.socket.destroy();
  });
}

async function main() {
  for (const signal of ["SIGTERM", "SIGINT"])
    process.on(signal, () => process.exit());
  process.stdin.on("end", () => process.exit()).resume();

  const codes = new Map();
  const context = {
    config: readConfig({
      DATA_DIR: tempFolder(),
      SIGN_INS_PER_CLIENT: "1000000",
      CODES_PER_ADDRESS: "1000000",
    }),
    db: await openSqlite(":memory:"),
    now: () => new Date(),
    sendCode: async (email, code) => void codes.set(email, code),
    checkMail: async () => {},
    report: console.error,
    trackSettled: async () => {},
  };
  writeTinySounds(context.config.mediaDir);
  const app = await buildApp(context);
  addFaults(app);

  app.get(`${CONTROL}/code`, async ({ query }) => {
    const code = codes.get(emailSchema.safeParse(query.email).data);
    if (!code) throw notFound("code");
    return { code };
  });

  app.post(`${CONTROL}/invitations`, async ({ body }, reply) => {
    const { allowedEmails } = readConfig({ ALLOWED_EMAILS: body?.emails });
    context.config.allowedEmails = allowedEmails;
    return reply.code(204).send();
  });

  let restore;
  app.post(`${CONTROL}/backup`, async (_request, reply) => {
    restore = await takeSnapshot(context);
    return reply.code(204).send();
  });
  app.post(`${CONTROL}/restore`, async ({ body }, reply) => {
    if (!restore) throw notFound("backup");
    await restore(body ?? undefined);
    return reply.code(204).send();
  });

  app.get(`${CONTROL}/voice-files`, ({ query }) =>
    readdir(voiceFolder(context.config, query.userId)).catch(() => []),
  );
  app.delete(`${CONTROL}/voice-files`, async ({ query }, reply) => {
    await rm(voiceFolder(context.config, query.userId), { recursive: true });
    return reply.code(204).send();
  });

  await app.listen({ host: "127.0.0.1", port: 0 });
  console.log(`Ready at http://localhost:${app.server.address().port}`);
}

main();
