import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";

import axios from "axios";

/** The real server on an in-memory database, with hooks for faults. */
export const standIn = {
  url: "",
  /** A call from outside the app, which airplane mode doesn't stop. */
  async call(
    method,
    path,
    { token, data }: { token?: string; data?: unknown } = {},
  ) {
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(data === undefined && { "Content-Type": false }),
    };
    return (
      await axios
        .create()
        .request({ method, baseURL: standIn.url, url: path, data, headers })
    ).data;
  },
  codeFor: async (email) =>
    (
      await standIn.call(
        "GET",
        `/__stand-in/code?email=${encodeURIComponent(email)}`,
      )
    ).code,
  fault: (data) => standIn.call("POST", "/__stand-in/fault", { data }),
  /** Resolves to `{token, user}`. */
  async signIn(email = `${randomUUID()}@example.com`) {
    await standIn.call("POST", "/auth/email-code", { data: { email } });
    return standIn.call("POST", "/auth/verify", {
      data: { email, code: await standIn.codeFor(email) },
    });
  },
  async records(kind, token) {
    const all = [];
    for (
      let page = { records: [], cursor: "", more: true };
      page.more;
      all.push(...page.records)
    ) {
      page = await standIn.call(
        "GET",
        `/${kind}${page.cursor && `?cursor=${encodeURIComponent(page.cursor)}`}`,
        { token },
      );
    }
    return all;
  },
};

/** Runs the stand-in for this test file, and points the app at it. */
export function withStandIn() {
  let child;
  beforeAll(async () => {
    child = spawn(
      process.execPath,
      ["--import", "tsx", "server/__tests__/standIn.ts"],
      { stdio: ["pipe", "pipe", "inherit"] },
    );
    for await (const line of createInterface(child.stdout)) {
      standIn.url = /^Ready at (\S+)/.exec(line)?.[1] ?? "";
      if (standIn.url) break;
    }
    if (!standIn.url) throw new Error("The stand-in didn't start.");
    child.stdout.resume();
    process.env.EXPO_PUBLIC_API_URL = standIn.url;
  });
  afterEach(() => standIn.fault({ mode: "none" }));
  afterAll(async () => {
    child.stdin.end();
    await once(child, "exit");
  });
}
