import { existsSync } from "node:fs";
import { rename, stat } from "node:fs/promises";
import { dirname, join, sep } from "node:path";

import { countOf } from "../../src/lib/words";
import type { Config } from "../config";
import type { Queries } from "../db/database";
import { SQLITE_FILE } from "../db/sqlite";
import { StartupError } from "../errors";
import { makePrivateFolder, namesIn } from "../files";
import { makeFolders } from "../storage";
import { copyFolder, handOver, MEDIA_PARTS, remove } from "./copy";
import { carryDeletions } from "./deletions";
import type { Job, Replacement } from "./engine";
import { POSTGRES_FILE } from "./postgres";
import { copyVoiceNotes } from "./voiceNotes";

function checkFolder({ config, engine, folder }: Job): void {
  const holds = (name: string): boolean => existsSync(join(folder, name));
  const refuse = (reason: string): never => {
    throw new StartupError(`${folder} ${reason}`);
  };
  if (!holds(".")) refuse("doesn't exist, or isn't a folder that can be read.");
  if (!holds(engine.fileName)) {
    if (holds(POSTGRES_FILE))
      refuse("is a backup of PostgreSQL, and DATABASE_URL isn't set.");
    if (holds(SQLITE_FILE))
      refuse("is a backup of SQLite, and DATABASE_URL is set.");
  }
  for (const name of [engine.fileName, "media"])
    if (!holds(name)) refuse(`isn't a whole backup: it has no ${name}.`);
  const moved = MEDIA_PARTS.map((part) => join(config.mediaDir, part) + sep);
  if (
    folder === config.dataDir ||
    moved.some((part) => folder.startsWith(part))
  )
    refuse("is part of what it would replace.");
}

/** A backup holds tokens and codes that may have been revoked or used since. */
async function signEveryoneOut(queries: Queries): Promise<void> {
  await queries.deleteFrom("tokens").where("user_id", "is not", null).execute();
  await queries.deleteFrom("sign_in_codes").execute();
  await queries.deleteFrom("passkey_challenges").execute();
}

/** Where the restore makes its folders. Media is moved by renaming, so this is on the media's disk. */
async function workplaceOf({ dataDir, mediaDir }: Config): Promise<string> {
  const isBeside =
    dirname(mediaDir) === dataDir &&
    (await stat(dataDir)).dev === (await stat(mediaDir)).dev;
  return isBeside ? dataDir : mediaDir;
}

type Move = [from: string, to: string];

/** Renames each path that exists, then commits. If any of that fails, the renames are undone. */
async function moveThenCommit(
  moves: Move[],
  commit: () => Promise<void>,
): Promise<void> {
  const done: Move[] = [];
  try {
    for (const [from, to] of moves) {
      if (!existsSync(from)) continue;
      await rename(from, to);
      done.unshift([from, to]);
    }
    await commit();
  } catch (error) {
    for (const [from, to] of done) await rename(to, from);
    throw error;
  }
}

const mediaIn = (folder: string, part = ""): string =>
  join(folder, "media", part);

/**
 * Stages the database, and fills `scratch` with the media that goes with it and `keeping` with a
 * copy of the current database. Returns what the operator should be warned of.
 */
async function prepare(
  { config, engine, folder, signal }: Job,
  database: Replacement,
  scratch: string,
  keeping: string,
): Promise<string[]> {
  await makePrivateFolder(mediaIn(keeping));
  const staged = await database.stage(join(folder, engine.fileName), scratch);
  const unknown = await carryDeletions(database.current, staged);
  await staged(signEveryoneOut);
  await database.keep(join(keeping, engine.fileName));

  const at = (root: string): Config => ({ ...config, mediaDir: mediaIn(root) });
  const missing = await copyVoiceNotes(
    staged,
    [at(folder), config],
    at(scratch),
    signal,
  );
  await copyFolder(
    mediaIn(folder, "sounds"),
    mediaIn(scratch, "sounds"),
    signal,
  );
  await handOver(scratch, dirname(scratch));
  signal.throwIfAborted();

  const warnings = [];
  if (unknown > 0)
    warnings.push(
      `What was deleted after the backup may be back for ${countOf(unknown, "account")}: the replaced database can't be read, or doesn't know ${unknown === 1 ? "it" : "them"}.`,
    );
  if (missing > 0)
    warnings.push(
      `The backup lacks the audio of ${countOf(missing, "voice note")}. Members' devices will upload what they have.`,
    );
  return warnings;
}

/**
 * Replaces the database and the media with a backup, and returns the lines to print. Everything is
 * made ready beside what it replaces, and only then swapped in, so a failure changes nothing.
 */
export async function restore(job: Job): Promise<string> {
  const { config, engine, folder } = job;
  const { mediaDir } = config;
  checkFolder(job);
  const hadMedia = existsSync(mediaDir);
  await makeFolders(config);
  const workplace = await workplaceOf(config);
  if (!hadMedia) await handOver(mediaDir, workplace);

  const scratch = join(workplace, "restoring");
  const keeping = join(scratch, "replaced");
  const time = new Date().toISOString().replace(/[-:]/g, "");
  const kept = join(workplace, `replaced-${time}`);
  const moves: Move[] = MEDIA_PARTS.flatMap((part) => [
    [join(mediaDir, part), mediaIn(kept, part)],
    [mediaIn(scratch, part), join(mediaDir, part)],
  ]);

  const warnings = await engine.replace(async (database) => {
    await remove(scratch);
    try {
      const found = await prepare(job, database, scratch, keeping);
      await moveThenCommit([[keeping, kept], ...moves], database.commit);
      return found;
    } finally {
      await remove(scratch).catch(() => {});
    }
  });

  const isEmpty =
    !existsSync(join(kept, engine.fileName)) &&
    (await namesIn(mediaIn(kept))).length === 0;
  if (isEmpty) await remove(kept);
  return [
    `Restored ${folder}. Everyone is signed out.`,
    ...(isEmpty ? [] : [`What it replaced is kept in ${kept}`]),
    ...warnings,
  ].join("\n");
}
