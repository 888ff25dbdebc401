import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { describe, it } from "node:test";
import { brotliCompressSync, gzipSync } from "node:zlib";

import { LIMITS } from "../../src/lib/limits";
import { API_HEADER } from "../../src/lib/product";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { tempFolder } from "./support/folders";
import { aMood, several } from "./support/records";
import { serverFor } from "./support/testServer";

describe("the web app's files", () => {
  const webDir = join(tempFolder(), "web");
  mkdirSync(join(webDir, "_expo"), { recursive: true });
  writeFileSync(join(webDir, "..", "outside.txt"), "outside");
  for (const name of ["index.html", "sw.js", "_expo/app-1a2b.js"]) {
    writeFileSync(join(webDir, name), "identity");
    writeFileSync(join(webDir, `${name}.br`), brotliCompressSync("br"));
    writeFileSync(join(webDir, `${name}.gz`), gzipSync("gzip"));
  }
  const server = serverFor("sqlite", {}, { webDir });

  it("are sent precompressed, and cached for good only when their name holds a hash", async () => {
    for (const [path, type, caching] of [
      ["/", /html/, "no-cache"],
      ["/?from=link", /html/, "no-cache"],
      ["/sw.js", /javascript/, "no-cache"],
      [
        "/_expo/app-1a2b.js",
        /javascript/,
        "public, max-age=31536000, immutable",
      ],
    ]) {
      for (const encoding of ["br", "gzip", "identity"]) {
        const { bytes, headers } = await server.get(path, {
          "accept-encoding": encoding,
        });
        assert.deepEqual(
          [String(bytes), headers.get("cache-control"), headers.get("vary")],
          [encoding, caching, "accept-encoding"],
        );
        assert.match(headers.get("content-type"), type);
      }
    }
  });

  it("leave the API's header off the page, to which a proxy may redirect any call", async () => {
    const marks = ["/", "/health", "/account", "/nowhere"].map(async (path) =>
      (await server.get(path)).headers.get(API_HEADER),
    );
    assert.deepEqual(await Promise.all(marks), [null, "1", "1", "1"]);
  });

  it("give a JSON 404 for any other path", async () => {
    for (const path of [
      "/settings",
      "/_expo/gone.js",
      "/_expo/",
      "/..%2foutside.txt",
    ]) {
      const reply = await server.get(path);
      assert.deepEqual(
        [...refusal(reply), reply.headers.get("cache-control")],
        [404, "not_found", "no-store"],
        path,
      );
    }
    for (const path of ["/%zz", "/%00"])
      assert.deepEqual(refusal(await server.get(path)), [400, "bad_request"]);
  });

  it("come with a policy that allows the app and nothing else", async () => {
    const { headers } = await server.get("/");
    const policy = headers.get("content-security-policy").split(";");
    for (const rule of [
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "worker-src 'self' blob:",
      "frame-ancestors 'none'",
    ])
      assert.ok(policy.includes(rule), rule);
    assert.equal(headers.get("x-content-type-options"), "nosniff");
    assert.ok(!policy.includes("upgrade-insecure-requests"));
    assert.equal(headers.get("strict-transport-security"), null);
  });

  it("cut off a page that opened them, and ask for no process of their own", async () => {
    const { headers } = await server.get("/");
    assert.equal(headers.get("cross-origin-opener-policy"), "same-origin");
    assert.equal(headers.get("origin-agent-cluster"), null);
  });
});

describe("behind HTTPS", () => {
  const server = serverFor("sqlite", { PUBLIC_URL: "https://localhost" });
  it("tells browsers to stay on it", async () => {
    assert.match(
      (await server.get("/health")).headers.get("strict-transport-security"),
      /max-age=\d+/,
    );
  });
});

onEachEngine("requests and faults", (engine) => {
  const server = serverFor(engine);

  it("refuses a body over its limit before any of it is sent", async () => {
    const { token } = await server.signIn();
    for (const [method, path, limit] of [
      ["POST", "/auth/verify", 2 ** 16],
      ["PUT", "/moods", 2 ** 20],
      ["PUT", "/reflections", 26 * 2 ** 20],
      ["PUT", `/reflections/${randomUUID()}/voice`, LIMITS.voiceBytes],
    ]) {
      const call = request(server.origin + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          "content-type": "application/json",
          "content-length": limit + 1,
        },
      });
      call.flushHeaders();
      const [response] = await once(call, "response");
      assert.deepEqual(
        [response.statusCode, await json(response)],
        [
          413,
          {
            code: "too_large",
            message: `This is too large. Send at most ${limit} bytes.`,
          },
        ],
      );
      call.destroy();
    }
  });

  it("explains a body that it can't read, and ignores the type of an empty one", async () => {
    const member = await server.signIn();
    const form = { "content-type": "application/x-www-form-urlencoded" };
    assert.deepEqual(refusal(await member.put("/moods", '{"records": [')), [
      400,
      "bad_request",
    ]);
    assert.deepEqual(refusal(await member.put("/moods")), [400, "invalid"]);
    assert.deepEqual(refusal(await member.send("PUT", "/moods", "a=1", form)), [
      415,
      "unsupported_type",
    ]);
    assert.equal(
      (await member.send("POST", "/auth/sign-out", undefined, form)).status,
      204,
    );
  });

  it("compresses records, and lets nothing cache them", async () => {
    const member = await server.signIn();
    await member.save("moods", ...several(20, () => aMood()));
    const { headers } = await member.get("/moods", {
      "accept-encoding": "gzip",
    });
    assert.deepEqual(
      [headers.get("content-encoding"), headers.get("cache-control")],
      ["gzip", "no-store"],
    );
  });

  it("describes its records in the OpenAPI document", async () => {
    const { put, get } = (await server.get("/openapi.json")).body.paths[
      "/moods"
    ];
    const recordOf = ({ content }) =>
      content["application/json"].schema.properties.records.items.oneOf[0];
    for (const part of [put.requestBody, get.responses[200]])
      assert.equal(recordOf(part).properties.mood.maximum, 5);
    assert.deepEqual(put.security, [{ token: [] }]);
  });

  it("reports a fault without the member's text or token, and saves none of the batch", async (t) => {
    const member = await server.signIn();
    const { db } = server.context;
    const { write } = db;
    const note = "Private.\n    at home, tired";
    const failing = t.mock.method(db, "write", (work, userId) =>
      write(async (queries) => {
        await work(queries);
        throw new Error(`Failing row contains ${note}`);
      }, userId),
    );
    const reply = await member.put("/moods", { records: [aMood({ note })] });
    failing.mock.restore();

    assert.deepEqual(refusal(reply), [500, "server_error"]);
    assert.match(server.reports.join(), /^PUT \/moods failed: Error\n +at /);
    for (const secret of ["Private", "tired", member.token])
      assert.ok(!`${server.reports}${reply.bytes}`.includes(secret));
    assert.deepEqual((await member.pull("moods")).records, []);
  });
});
