import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { runCommand } from "./command";
import { createPostgresDatabase, isSuperuser } from "./engines";
import { tempFolder } from "./folders";
import { startServer } from "./testServer";

export const has = (program) => spawnSync(program, ["--version"]).status === 0;

/** The shell steps by which 0.1.0 and 0.2.0 were backed up. */
const OLD_STEPS = {
  sqlite: `sqlite3 "$DATA_DIR/database.sqlite" ".timeout 5000" "vacuum into '$BACKUP/database.sqlite'"`,
  postgres: `pg_dump --format=custom --file="$BACKUP/database.dump" "$ADMIN_URL"`,
};

/** Each file under a folder, with its bytes. */
export const filesIn = (folder) =>
  new Map(
    (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
      .filter((name) => statSync(join(folder, name)).isFile())
      .map((name) => [name, readFileSync(join(folder, name), "base64")]),
  );

/** An empty installation and its operator's commands, or nothing when this machine can't run them. */
export async function anInstallation(t, engine, settings = {}) {
  const onPostgres = engine === "postgres";
  if (onPostgres && !(has("pg_dump") && (await isSuperuser())))
    return t.skip("needs pg_dump and a superuser");
  const database = onPostgres
    ? await createPostgresDatabase("login")
    : undefined;
  const env = {
    DATA_DIR: join(tempFolder(), "data"),
    DATABASE_URL: database?.url,
    ADMIN_URL: database?.adminUrl,
    ...settings,
  };
  let server;
  async function stop() {
    await server?.stop();
    server = undefined;
  }
  t.after(() => stop().then(database?.drop));

  async function succeeds(...args) {
    const { exited, output } = runCommand(env, ...args);
    assert.deepEqual([await exited, output.stderr], [0, ""]);
    return output.stdout;
  }

  return {
    env,
    stop,
    start: async () => (server = await startServer(env)),
    async backUp() {
      const folder = join(tempFolder(), "a member's backup");
      await succeeds("backup", folder);
      return folder;
    },
    backUpByOldSteps() {
      const BACKUP = join(tempFolder(), "backup");
      const steps = `mkdir -m 700 "$BACKUP"; ${OLD_STEPS[engine]}; cp -Rp "$DATA_DIR/media" "$BACKUP/media"`;
      execFileSync("sh", ["-ec", steps], {
        env: { ...process.env, ...env, BACKUP },
      });
      return BACKUP;
    },
    /** Stops the server first, and returns what the command printed. */
    async restore(folder) {
      await stop();
      return succeeds("restore", folder);
    },
    async refuses(args, message, changes = {}) {
      const { exited, output } = runCommand({ ...env, ...changes }, ...args);
      assert.deepEqual([await exited, output.stdout], [1, ""], output.stderr);
      assert.match(output.stderr, /^.+\n$/);
      assert.match(output.stderr, message);
    },
  };
}
