import { existsSync } from "node:fs";
import { extname } from "node:path";
import { fileURLToPath } from "node:url";

import { version } from "../package.json";
import { createMailer, describeMailFailure } from "./auth/mail";
import { runBackupCommand } from "./backup/command";
import { isPublic, readConfig } from "./config";
import { orLate } from "./deadline";
import { StartupError } from "./errors";
import { serve } from "./serve";
import { openStorage } from "./storage";
import { createTrackMaker } from "./synthesis/maker";
import { APP_SLUG } from "../src/lib/product";

const HELP = `Usage: ${APP_SLUG} [backup FOLDER | restore FOLDER | --help | --version]

With no arguments, serves the app and its API on one port.

  backup FOLDER   copies the data to a new folder, while the server runs or not
  restore FOLDER  puts a backup in the data's place, once the server is stopped

Settings come from the environment:

  PORT            3000 by default; 0 takes any free port
  HOST            127.0.0.1 by default; 0.0.0.0 lets other devices in
  DATA_DIR        where the database and the media folder live
  DATABASE_URL    PostgreSQL, in place of SQLite
  SMTP_URL        sends sign-in codes; without it they are printed here
  PUBLIC_URL      the address at which members reach the server
  ALLOWED_EMAILS  the addresses and @domains that may join; without it, anyone

docs/server.md has the rest.`;

const print = (line: string): void => void process.stdout.write(`${line}\n`);
const report = (line: string): void => void process.stderr.write(`${line}\n`);

/** Beside this file, both in the source and in the bundle. */
const TRACKS_WORKER = new URL(
  `tracks.worker${extname(import.meta.url)}`,
  import.meta.url,
);

/** How long "Ready" waits for the check of the mail server. A later failure is still reported. */
const MAIL_CHECK_MS = 3000;

async function start(): Promise<void> {
  const config = readConfig(process.env);
  const db = await openStorage(config);
  const tracks = await createTrackMaker({ config, db, report }, TRACKS_WORKER);
  const webDir = fileURLToPath(new URL("../web", import.meta.url));
  const mailer = await createMailer(config, print);
  const server = await serve({
    config,
    db,
    now: () => new Date(),
    ...mailer,
    report,
    trackSettled: tracks.settled,
    webDir: existsSync(webDir) ? webDir : undefined,
  });

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    await server.drain();
    tracks.stop();
    await db.close();
  }
  // A terminal and npm both pass on the same Ctrl-C, so a second signal changes nothing.
  for (const signal of ["SIGTERM", "SIGINT"])
    process.on(signal, () => void (stopping ??= stop()));

  if (isPublic(config.publicUrl) && !config.allowedEmails)
    report(
      "Anyone who finds this server may join. Set ALLOWED_EMAILS to make it by invitation.",
    );
  const mailCheck = mailer
    .checkMail()
    .catch((error: unknown) =>
      report(`Sign-in codes can't be sent. ${describeMailFailure(error)}`),
    );
  await orLate(mailCheck, MAIL_CHECK_MS);

  print(`Ready at http://localhost:${server.port}`);
  tracks.start();
}

async function main([option, ...rest]: string[]): Promise<void> {
  if (option === undefined) return start();
  if ([option, ...rest].some((word) => word === "--help" || word === "-h"))
    return print(HELP);
  if (option === "--version" || option === "-v") return print(version);
  if (option === "backup" || option === "restore") {
    const [folder] = rest;
    if (rest.length !== 1 || !folder || folder.startsWith("-"))
      throw new StartupError(`Name one folder: ${APP_SLUG} ${option} FOLDER`);
    return print(
      await runBackupCommand(option, folder, readConfig(process.env)),
    );
  }
  throw new StartupError(`Unknown option ${option}. Try ${APP_SLUG} --help.`);
}

// A failed write to a closed terminal or pipe would otherwise end the server.
for (const stream of [process.stdout, process.stderr])
  stream.on("error", () => {});

main(process.argv.slice(2)).catch((error: unknown) => {
  if (!(error instanceof StartupError)) throw error;
  report(error.message);
  process.exit(1);
});
