import { buildSync } from "esbuild";
import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { symlinkSync } from "node:fs";
import { join, resolve } from "node:path";

import { clientOf, signInAt } from "./client";
import { tempFolder } from "./folders";
import { writeTinySounds } from "./tinySounds";

export const ROOT = resolve(__dirname, "../../..");

let bundle: string | undefined;

/** The server bundled as it is for release. It starts much faster than its source. */
function bundled(): string {
  if (bundle) return bundle;
  const folder = tempFolder();
  symlinkSync(
    join(ROOT, "node_modules"),
    join(folder, "node_modules"),
    "junction",
  );
  buildSync({
    absWorkingDir: ROOT,
    entryPoints: ["server/main.ts", "server/*.worker.ts"],
    bundle: true,
    packages: "external",
    format: "esm",
    platform: "node",
    outdir: join(folder, "server"),
    outExtension: { ".js": ".mjs" },
  });
  return (bundle = join(folder, "server", "main.mjs"));
}

const children = new Set<ChildProcess>();
process.on("exit", () => children.forEach((child) => child.kill("SIGKILL")));

export function runNode(args: string[], env: NodeJS.Dict<string> = {}) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...env } as unknown as NodeJS.ProcessEnv,
  });
  children.add(child);
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (text) => (output.stdout += text));
  child.stderr.on("data", (text) => (output.stderr += text));
  const exited = once(child, "close").then(([code]) => code as number | null);

  let seen = 0;
  /** The first group of the next match in what the process prints. */
  async function next(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(output.stdout.slice(seen));
      if (match) {
        seen += match.index + match[0].length;
        return match[1] ?? "";
      }
      const ended = await Promise.race([
        once(child.stdout, "data").then(() => false),
        exited.then(() => true),
      ]);
      if (ended) throw new Error(`The process ended: ${output.stderr}`);
    }
  }

  return {
    child,
    output,
    exited,
    next,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

export const runCommand = (env: NodeJS.Dict<string>, ...args: string[]) =>
  runNode([bundled(), ...args], { PORT: "0", ...env });

/** A data folder that already has its sounds, so that a server started on it makes none. */
export function quietDataDir(): string {
  const folder = tempFolder();
  writeTinySounds(join(folder, "media"));
  return folder;
}

export const READY = /^Ready at (http:\/\/localhost:\d+)\n/m;

/** The command in a process of its own, once it is ready. */
export async function startCommand(env: NodeJS.Dict<string>) {
  const running = runCommand(env);
  const origin = await running.next(READY);
  const codeFor = (email: string) =>
    running.next(new RegExp(`^Sign-in code for ${email}: (\\d{6})\n`, "m"));
  return {
    ...running,
    ...clientOf(origin),
    origin,
    codeFor,
    signIn: (email?: string) => signInAt(origin, codeFor, email),
    as: ({ token }: { token: string }) => clientOf(origin, token),
  };
}
