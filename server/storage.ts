import { access, constants, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Config } from "./config";
import type { Database } from "./db/database";
import { openPostgres } from "./db/postgres";
import { openSqlite, SQLITE_FILE } from "./db/sqlite";
import { codeOf, StartupError } from "./errors";
import { makePrivateFolder } from "./files";

async function requireFolder(path: string, setting: string): Promise<void> {
  try {
    await makePrivateFolder(path);
    await access(path, constants.W_OK | constants.X_OK);
  } catch (error) {
    throw new StartupError(
      `The folder ${path} can't be written to (${codeOf(error)}). Set ${setting} to one that can.`,
    );
  }
}

function explain(what: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof StartupError) throw error;
    const reason = (error as Error).message || codeOf(error);
    throw new StartupError(`${what} can't be opened: ${reason}`.split("\n")[0]);
  };
}

async function openFile(path: string): Promise<Database> {
  // The file is made here so that it is private. SQLite gives its log the same permissions.
  await writeFile(path, "", { flag: "a", mode: 0o600 });
  return openSqlite(path);
}

export async function makeFolders(config: Config): Promise<void> {
  const { dataDir, mediaDir, databaseUrl } = config;
  const mediaIsInside = mediaDir === join(dataDir, "media");
  if (mediaIsInside || !databaseUrl) await requireFolder(dataDir, "DATA_DIR");
  await requireFolder(mediaDir, "MEDIA_DIR");
}

/** Makes the folders and opens the database, migrated. */
export async function openStorage(config: Config): Promise<Database> {
  const { dataDir, databaseUrl } = config;
  await makeFolders(config);
  if (databaseUrl) {
    return openPostgres(databaseUrl).catch(
      explain("The database at DATABASE_URL"),
    );
  }
  const path = join(dataDir, SQLITE_FILE);
  return openFile(path).catch(explain(`The database ${path}`));
}
