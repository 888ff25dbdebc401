import { resolve } from "node:path";

import type { Config } from "../config";
import { codeOf, StartupError } from "../errors";
import { backUp } from "./backUp";
import { postgresBackups } from "./postgres";
import { restore } from "./restore";
import { sqliteBackups } from "./sqlite";

const COMMANDS = {
  backup: { run: backUp, failure: "No backup was made." },
  restore: { run: restore, failure: "Nothing was restored." },
};

/** Returns what to print. Any failure, Ctrl-C included, is cleaned up after and becomes one line. */
export async function runBackupCommand(
  name: keyof typeof COMMANDS,
  folder: string,
  config: Config,
): Promise<string> {
  // Whatever is written holds members' journals, including the files of PostgreSQL's own programs.
  process.umask(0o077);
  const interruption = new AbortController();
  for (const event of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(event, () => interruption.abort());

  const { signal } = interruption;
  const { databaseUrl, adminUrl } = config;
  const engine = databaseUrl
    ? postgresBackups(databaseUrl, adminUrl ?? databaseUrl, signal)
    : sqliteBackups(config);
  const { run, failure } = COMMANDS[name];
  try {
    return await run({ config, engine, folder: resolve(folder), signal });
  } catch (error) {
    const reason = signal.aborted
      ? "It was interrupted."
      : (error as Error).message || codeOf(error);
    throw new StartupError(`${failure} ${reason}`.split("\n")[0]);
  }
}
