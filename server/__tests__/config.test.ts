import assert from "node:assert/strict";
import { join } from "node:path";
import { describe, it } from "node:test";

import { readConfig } from "../config";
import { StartupError } from "../errors";

describe("settings", () => {
  it("default to loopback, with no proxy trusted, and take an empty value as unset", () => {
    const { host, port, trustedProxies, dataDir, mediaDir } = readConfig({
      PORT: "",
      HOST: " ",
    });
    assert.deepEqual([host, port, trustedProxies], ["127.0.0.1", 3000, []]);
    assert.ok(
      dataDir.endsWith(join(".local", "share", "stress-relief-mindfulness")),
    );
    assert.equal(mediaDir, join(dataDir, "media"));
  });

  it("need SMTP only for an address that isn't local", () => {
    for (const PUBLIC_URL of [
      "http://localhost:8080",
      "http://127.0.0.1",
      "http://[::1]:3000/",
    ])
      assert.equal(
        readConfig({ PUBLIC_URL }).publicUrl.href,
        new URL(PUBLIC_URL).href,
      );
    for (const PUBLIC_URL of [
      "https://localhost.example.com",
      "http://192.0.2.7:3000",
    ])
      assert.throws(() => readConfig({ PUBLIC_URL }), /SMTP_URL must be set/);
  });

  it("name the one that is wrong, and never repeat its value", () => {
    for (const [name, value] of [
      ["PORT", "eighty"],
      ["PORT", "65536"],
      ["PORT", "80.5"],
      ["DATABASE_URL", "mysql://user:hunter2@host/db"],
      ["SMTP_URL", "user:hunter2@host"],
      ["PUBLIC_URL", "calm.example.org"],
      ["PUBLIC_URL", "http://localhost/calm"],
      ["MAIL_FROM", "nobody"],
      ["ADMIN_URL", "user:hunter2@host"],
      ["ALLOWED_EMAILS", "family.example"],
      ["ALLOWED_EMAILS", "ann@example.com, bob@"],
      ["ALLOWED_EMAILS", ", ,"],
      ["TRUST_PROXY", "true"],
      ["CODES_PER_ADDRESS", "-3"],
      ["CALLS_PER_MEMBER", "many"],
      ["QUOTA_MB", "2 GB"],
      ["DISK_RESERVE_MB", "-1"],
      ["APPLE_APP_IDS", "org.example.calm"],
      ["ANDROID_PACKAGE", "org.example.calm"],
      ["ANDROID_CERT_SHA256", "12:34"],
    ]) {
      assert.throws(
        () => readConfig({ [name]: value }),
        (error) =>
          error instanceof StartupError &&
          error.message.startsWith(name) &&
          !error.message.includes(value),
        `${name}=${value}`,
      );
    }
  });
});
