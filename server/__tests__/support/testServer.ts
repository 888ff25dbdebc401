import { readdir } from "node:fs/promises";
import { after, before } from "node:test";

import { readConfig } from "../../config";
import { serve } from "../../serve";
import { openStorage } from "../../storage";
import { voiceFolder } from "../../voice/files";
import { clientOf, signInAt } from "./client";
import { createPostgresDatabase } from "./engines";
import { tempFolder } from "./folders";
import { writeTinySounds } from "./tinySounds";

export const MINUTE_MS = 60_000;

/** The real server in this process, on a loopback port, with a clock that tests move. */
export async function startServer(settings = {}, overrides = {}) {
  const config = readConfig({ PORT: "0", DATA_DIR: tempFolder(), ...settings });
  const codes = new Map();
  const reports = [];
  let nowMs = Date.parse("2027-03-01T12:00:00Z");
  const context = {
    config,
    db: await openStorage(config),
    now: () => new Date(nowMs),
    sendCode: async (email, code) => void codes.set(email, code),
    checkMail: async () => {},
    report: (line) => reports.push(line),
    trackSettled: async () => {},
    ...overrides,
  };
  writeTinySounds(config.mediaDir);
  const running = await serve(context);
  const origin = `http://localhost:${running.port}`;

  return {
    ...clientOf(origin),
    context,
    origin,
    codes,
    reports,
    wait: (ms) => void (nowMs += ms),
    signIn: (email?, timezone?) =>
      signInAt(origin, (address) => codes.get(address), email, timezone),
    voiceFiles: ({ user }) =>
      readdir(voiceFolder(config, user.id)).catch(() => []),
    /** Every row that can be reached as this user, or as nobody, by table. */
    dump: (userId?) =>
      context.db.read(async (queries) => {
        const rows = {};
        for (const { name } of await queries.introspection.getTables())
          rows[name] = await queries.selectFrom(name).selectAll().execute();
        return rows;
      }, userId),
    async stop() {
      await running.drain();
      await context.db.close();
    },
  };
}

/** One server for the tests of the enclosing suite. */
export function serverFor(engine, settings = {}, overrides = {}) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  let database;
  before(async () => {
    if (engine === "postgres") database = await createPostgresDatabase();
    Object.assign(
      server,
      await startServer(
        { DATABASE_URL: database?.url, ...settings },
        overrides,
      ),
    );
  });
  after(async () => {
    await server.stop?.();
    await database?.drop();
  });
  return server;
}
