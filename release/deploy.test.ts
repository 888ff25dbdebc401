import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:https";
import { createServer } from "node:net";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";
import { parseEnv } from "node:util";

import {
  quietDataDir,
  startCommand,
} from "../server/__tests__/support/command";
import { stepsIn } from "../server/__tests__/support/docs";
import { aRecording } from "../server/__tests__/support/recordings";
import { aReflection } from "../server/__tests__/support/records";
import { startSmtp } from "../server/__tests__/support/smtp";
import { until } from "../server/__tests__/support/until";
import { readConfig } from "../server/config";
import { run, scratchFolder } from "./support";

const UNIT = "deploy/stress-relief-mindfulness.service";
const read = (...path) => readFileSync(join(...path), "utf8");

/** Keeps Caddy on loopback, with a certificate of its own that nothing else is made to trust. */
const LOCAL_ONLY = `{
  admin off
  default_bind 127.0.0.1
  local_certs
  skip_install_trust
  ocsp_stapling off
  auto_https disable_redirects
}
`;

/** CI installs each of these programs, so there a missing one fails. */
const needs = (program, option) => ({
  skip:
    !process.env.CI &&
    spawnSync(program, [option]).status !== 0 &&
    `needs ${program}`,
});

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** As large as a recording at 128 kbit/s. The silence itself is tiny, so an MP4 `free` box fills it up. */
async function aFiveMinuteNote() {
  const filler = Buffer.alloc(4_800_000);
  filler.writeUInt32BE(filler.length);
  filler.write("free", 4);
  return Buffer.concat([await aRecording(300), filler]);
}

test(
  "systemd finds nothing wrong with the unit",
  needs("systemd-analyze", "--version"),
  () => {
    const { status, stderr } = spawnSync("systemd-analyze", ["verify", UNIT], {
      encoding: "utf8",
    });
    assert.deepEqual([status, stderr], [0, ""]);
  },
);

describe("the recipe, behind Caddy", needs("caddy", "version"), () => {
  const home = scratchFolder();
  const etc = join(home, "etc");
  const track = randomBytes(3e6);
  let origin, smtp, server, caddy, token;

  async function call(method, path, data?, options = {}) {
    const isAudio = Buffer.isBuffer(data);
    const [reply] = await once(
      request(origin + path, {
        method,
        agent: false,
        family: 4,
        ca: read(home, "caddy/pki/authorities/local/root.crt"),
        ...options,
        headers: {
          "content-type": isAudio ? "audio/mp4" : "application/json",
          ...(token && { authorization: `Bearer ${token}` }),
          ...options.headers,
        },
      }).end(isAudio ? data : JSON.stringify(data)),
      "response",
    );
    const { statusCode: status, headers } = reply;
    const bytes = await buffer(reply);
    return { status, headers, bytes, json: () => JSON.parse(String(bytes)) };
  }

  before(async () => {
    const domain = `localhost:${await freePort()}`;
    origin = `https://${domain}`;
    for (const folder of ["caddy", "systemd/system"])
      mkdirSync(join(etc, folder), { recursive: true });
    const steps = stepsIn("deploy.md", "2. Set it up")[0]
      .replace(/^DOMAIN=.*/m, `DOMAIN=${domain}`)
      .replace(/^editor .*/m, "")
      .replaceAll("/etc/", `${etc}/`);
    run(".", "sh", ["-ec", steps]);

    const unit = (key) =>
      read(UNIT)
        .match(new RegExp(`(?<=^${key}=).*`, "gm"))
        .join("\n");
    const settingsFile = join(home, unit("EnvironmentFile"));
    assert.equal(statSync(settingsFile).mode & 0o077, 0);
    const settings = parseEnv(`${unit("Environment")}\n${read(settingsFile)}`);
    const DATA_DIR = quietDataDir();
    writeFileSync(join(DATA_DIR, "media/sounds/gentle-rain.flac"), track);
    smtp = await startSmtp();
    server = await startCommand({ ...settings, DATA_DIR, SMTP_URL: smtp.url });

    // The server is on a free port here, in place of the one that its settings give.
    const { host, port } = readConfig(settings);
    const site = read(etc, "caddy/Caddyfile");
    assert.ok(site.includes(`${host}:${port}`));
    writeFileSync(
      join(home, "Caddyfile"),
      LOCAL_ONLY +
        site.replace(
          `${host}:${port}`,
          `${host}:${new URL(server.origin).port}`,
        ),
    );
    caddy = spawn("caddy", ["run"], {
      cwd: home,
      env: {
        PATH: process.env.PATH,
        HOME: home,
        XDG_DATA_HOME: home,
        XDG_CONFIG_HOME: home,
      },
      stdio: "ignore",
    });
    await until(() =>
      call("GET", "/health").then(
        ({ status }) => status === 200,
        () => false,
      ),
    );
  });

  after(async () => {
    caddy?.kill();
    await server?.stop();
    await smtp?.close();
  });

  test("only an invited address gets a code by mail, and it signs in over HTTPS", async () => {
    const email = "friend@example.com";
    for (const address of ["stranger@example.com", email]) {
      const asked = await call("POST", "/auth/email-code", { email: address });
      assert.equal(asked.status, 204);
    }
    await until(() => smtp.inbox.length > 0);
    assert.deepEqual(
      smtp.inbox.map(({ from, to }) => [from, to]),
      [["you@example.com", [email]]],
    );
    const code = smtp.lastCode();
    const reply = await call("POST", "/auth/verify", { email, code });
    assert.equal(reply.json().user.email, email);
    assert.match(reply.headers["strict-transport-security"], /max-age/);
    assert.ok(reply.headers["stress-relief-api"]);
    assert.equal(server.output.stderr, "");
    ({ token } = reply.json());
  });

  test("each visitor has a sign-in limit of their own", async () => {
    for (const localAddress of ["127.0.0.2", "127.0.0.3"]) {
      const { headers } = await call(
        "POST",
        "/auth/verify",
        {},
        { localAddress },
      );
      assert.equal(headers["x-ratelimit-remaining"], "599");
    }
  });

  test("a five-minute note is uploaded, and is in the export", async () => {
    const reflection = aReflection();
    await call("PUT", "/reflections", { records: [reflection] });
    const path = `/reflections/${reflection.id}/voice`;
    const { status } = await call("PUT", path, await aFiveMinuteNote());
    assert.ok(status < 300, `${status}`);
    assert.equal((await call("GET", path)).status, 200);

    const exported = (await call("POST", "/account/export")).json();
    assert.equal(exported.reflections[0].body, reflection.body);
    assert.equal(exported.voiceNotes[0].voiceDurationS, 300);
  });

  test("a player can seek in a track", async () => {
    const { url } = (await call("GET", "/sounds/gentle-rain/url")).json();
    const { status, bytes } = await call("GET", url, undefined, {
      headers: { range: "bytes=2000000-2499999" },
    });
    assert.equal(status, 206);
    assert.ok(bytes.equals(track.subarray(2e6, 2.5e6)));
  });
});
