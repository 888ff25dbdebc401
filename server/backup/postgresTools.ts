import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { codeOf, StartupError } from "../errors";

type Tool = "pg_dump" | "pg_restore" | "psql";

/** Any user of the machine can read a command line, so the URL's password goes by the environment. */
function loginOf(url: string): { args: string[]; env: NodeJS.ProcessEnv } {
  const [, start, password, end] =
    /^(\w+:\/\/[^:/]*):([^/]*)(@.*)$/.exec(url) ?? [];
  const PGPASSWORD = password && decodeURIComponent(password);
  return {
    args: ["--no-password", `--dbname=${start ? start + end : url}`],
    env: { ...process.env, ...(PGPASSWORD && { PGPASSWORD }) },
  };
}

function failureOf(tool: Tool, error: unknown): StartupError {
  if (codeOf(error) === "ENOENT")
    return new StartupError(
      `${tool} was not found. Install PostgreSQL's client programs.`,
    );
  const { stderr = "" } = error as { stderr?: string };
  if (stderr.includes("row-level security"))
    return new StartupError(
      "pg_dump can't see members' rows. Set ADMIN_URL to this database with a superuser or a BYPASSRLS login.",
    );
  // The lines after the first error can quote a member's row.
  const reason = /^.*?error: +(.*)/im.exec(stderr)?.[1] ?? "it was stopped";
  return new StartupError(`${tool} failed: ${reason}`);
}

/** Runs one of PostgreSQL's own programs, connected to `url` if given, and returns what it printed. */
export async function runTool(
  tool: Tool,
  args: string[],
  { url, signal }: { url?: string; signal: AbortSignal },
): Promise<string> {
  const login = url ? loginOf(url) : undefined;
  const { stdout } = await promisify(execFile)(
    tool,
    [...(login?.args ?? []), ...args],
    { env: login?.env, signal },
  ).catch((error: unknown) => {
    throw failureOf(tool, error);
  });
  return stdout;
}
