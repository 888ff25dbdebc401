import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

export interface Member {
  token: string;
  user: { id: string; email: string };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export const newEmail = (): string => `${randomUUID()}@example.com`;

/** Starts the built server as a user would, on a free port and an empty data folder. */
export async function startServer(
  command = [process.execPath, "dist/server/main.mjs"],
) {
  const dataDir = mkdtempSync(join(tmpdir(), "mindfulness-"));
  const child = spawn(command[0]!, command.slice(1), {
    env: {
      PATH: process.env.PATH,
      NODE_ENV: process.env.NODE_ENV,
      PORT: "0",
      DATA_DIR: dataDir,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const lines: string[] = [];
  const output = createInterface(child.stdout).on("line", (line) =>
    lines.push(line),
  );

  /** Waits for a terminal line that starts with `prefix`, and takes the rest of it. */
  async function takeLine(prefix: string): Promise<string> {
    for (;;) {
      const index = lines.findLastIndex((line) => line.startsWith(prefix));
      if (index >= 0) return lines.splice(index, 1)[0]!.slice(prefix.length);
      await Promise.race([
        once(output, "line"),
        exited.then(() => Promise.reject(new Error("The server stopped."))),
      ]);
    }
  }

  const url = await takeLine("Ready at ");
  const codeFor = (email: string): Promise<string> =>
    takeLine(`Sign-in code for ${email}: `);

  async function call(
    method: string,
    path: string,
    { token, data }: { token?: string; data?: unknown } = {},
  ) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(data !== undefined && { "Content-Type": "application/json" }),
      },
      body: JSON.stringify(data),
    });
    if (!response.ok)
      throw new Error(
        `${method} ${path}: ${response.status} ${await response.text()}`,
      );
    return response.status === 204 ? undefined : response.json();
  }

  return {
    url,
    dataDir,
    codeFor,
    call,
    async signIn(email = newEmail()): Promise<Member> {
      await call("POST", "/auth/email-code", { data: { email } });
      return call("POST", "/auth/verify", {
        data: { email, code: await codeFor(email) },
      });
    },
    async stop(): Promise<void> {
      child.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
