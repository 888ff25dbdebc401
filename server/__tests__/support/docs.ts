import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";

import { ROOT } from "./command";

export const readDoc = (page: string) =>
  readFileSync(join(ROOT, "docs", page), "utf8");

/** The code blocks under one heading of a page, so that tests run the very steps that it gives. */
export function stepsIn(page: string, heading: string) {
  const section = readDoc(page)
    .split(/^#{2,} /m)
    .find((text) => text.startsWith(`${heading}\n`));
  return [...section!.matchAll(/^```\w+\n(.*?)^```/gms)].map(
    ([, code]) => code!,
  );
}

/** The manual's shell steps for a backup and for a restore. */
export function backupSteps(engine: string) {
  const heading = engine === "postgres" ? "On PostgreSQL" : "On SQLite";
  const run = (index: number) => (env: NodeJS.Dict<string>) =>
    promisify(execFile)("sh", ["-ec", stepsIn("server.md", heading)[index]!], {
      env: { ...process.env, ...env },
    });
  return { backUp: run(0), restore: run(1) };
}
