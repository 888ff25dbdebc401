import { homedir } from "node:os";
import { join, resolve } from "node:path";
import * as z from "zod/mini";

import { mailboxOf } from "./auth/addresses";
import { StartupError } from "./errors";
import { APP_NAME, APP_SLUG } from "../src/lib/product";
import { emailSchema } from "../src/lib/schemas/signIn";
import { plain } from "../src/lib/typed";

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  mediaDir: string;
  databaseUrl?: string;
  /** The same database, with a login that sees every member's rows. Only backups use it. */
  adminUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  publicUrl?: URL;
  /** The mailboxes and `@domains` that may make an account. Unset, anyone may. */
  allowedEmails?: string[];
  /** Addresses of the reverse proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  signInsPerClient: number;
  codesPerAddress: number;
  callsPerMember: number;
  quotaBytes: number;
  /** Unset, it depends on the size of the disk. */
  diskReserveBytes?: number;
  appleAppIds: string[];
  android?: { packageName: string; fingerprints: string[] };
}

const MB = 1e6;

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.pipe(
    z.pipe(z.string().check(z.regex(/^\d+$/, message)), z.transform(Number)),
    z.number(message).check(z.gte(min, message), z.lte(max, message)),
  );
}

function url(protocols: string[], example: string) {
  return z
    .string()
    .check(
      z.refine(
        (value) =>
          URL.canParse(value) &&
          protocols.includes(new URL(value).protocol.slice(0, -1)),
        { message: `must be a URL like ${example}`, abort: true },
      ),
    );
}

function list(item: z.ZodMiniType, example: string) {
  return z._default(
    z
      .pipe(
        z.string(),
        z.transform((value) => value.split(/\s*,\s*/)),
      )
      .check(
        z.refine(
          (items) => items.every((each) => item.safeParse(each).success),
          `must be a comma-separated list like ${example}`,
        ),
      ),
    [],
  );
}

const matching = (pattern: RegExp, message?: string) =>
  z.string().check(z.regex(pattern, message));

const postgresUrl = z.optional(
  matching(
    /^postgres(ql)?:\/\//,
    "must be a URL like postgres://user:password@host/database",
  ),
);

const isInvitation = (entry: string): boolean =>
  emailSchema.safeParse(entry.replace(/^@/, "anyone@")).success;

const invitations = z
  .pipe(
    z.string(),
    z.transform((value) =>
      plain(value)
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    ),
  )
  .check(
    z.refine(
      (entries) => entries.length > 0 && entries.every(isInvitation),
      "must be a comma-separated list of addresses and @domains, like ann@example.com,@example.org",
    ),
  );

const settingsSchema = z.object({
  PORT: z._default(wholeNumber(0, 65_535), 3000),
  HOST: z._default(z.string(), "127.0.0.1"),
  DATA_DIR: z.optional(z.string()),
  MEDIA_DIR: z.optional(z.string()),
  DATABASE_URL: postgresUrl,
  ADMIN_URL: postgresUrl,
  SMTP_URL: z.optional(url(["smtp", "smtps"], "smtps://user:password@host")),
  MAIL_FROM: z.optional(matching(/\S@\S/, "must hold an email address")),
  PUBLIC_URL: z.optional(
    url(["http", "https"], "https://calm.example.com").check(
      z.refine(
        (value) => new URL(value).href === `${new URL(value).origin}/`,
        "must have no path, like https://calm.example.com",
      ),
    ),
  ),
  ALLOWED_EMAILS: z.optional(invitations),
  TRUST_PROXY: list(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
    "127.0.0.1,10.0.0.0/8",
  ),
  SIGN_INS_PER_CLIENT: z._default(wholeNumber(1, 1e6), 600),
  CODES_PER_ADDRESS: z._default(wholeNumber(1, 1e6), 5),
  CALLS_PER_MEMBER: z._default(wholeNumber(1, 1e9), 20_000),
  QUOTA_MB: z._default(wholeNumber(1, 1e9), 20_000),
  DISK_RESERVE_MB: z.optional(wholeNumber(0, 1e9)),
  APPLE_APP_IDS: list(
    matching(/^[A-Z0-9]{10}\.[\w.-]+$/),
    "ABCDE12345.com.example.calm",
  ),
  ANDROID_PACKAGE: z.optional(
    matching(/^\w+(\.\w+)+$/, "must be a name like com.example.calm"),
  ),
  ANDROID_CERT_SHA256: list(
    matching(/^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i),
    "AB:CD:… (32 bytes each)",
  ),
});

function defaultDataDir(env: Record<string, string | undefined>): string {
  const base =
    env.XDG_DATA_HOME || env.LOCALAPPDATA || join(homedir(), ".local", "share");
  return join(base, APP_SLUG);
}

export const isPublic = (address: URL | undefined): boolean =>
  address !== undefined &&
  !/^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/.test(address.hostname);

/** An empty variable counts as unset. A message never repeats a value, which may hold a password. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}.`,
    );
    throw new StartupError(problems.join(" "));
  }

  const settings = parsed.data;
  const publicUrl = settings.PUBLIC_URL
    ? new URL(settings.PUBLIC_URL)
    : undefined;
  if (isPublic(publicUrl) && !settings.SMTP_URL) {
    throw new StartupError(
      "PUBLIC_URL is not a local address, so SMTP_URL must be set: without it, sign-in codes only reach this terminal.",
    );
  }
  const packageName = settings.ANDROID_PACKAGE;
  const fingerprints = settings.ANDROID_CERT_SHA256.map((each) =>
    each.toUpperCase(),
  );
  if (Boolean(packageName) !== fingerprints.length > 0) {
    throw new StartupError(
      "ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together.",
    );
  }

  const dataDir = resolve(settings.DATA_DIR ?? defaultDataDir(env));
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir,
    mediaDir: resolve(settings.MEDIA_DIR ?? join(dataDir, "media")),
    databaseUrl: settings.DATABASE_URL,
    adminUrl: settings.ADMIN_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom:
      settings.MAIL_FROM ??
      `${APP_NAME} <no-reply@${publicUrl?.hostname ?? "localhost"}>`,
    publicUrl,
    allowedEmails: settings.ALLOWED_EMAILS?.map(mailboxOf),
    trustedProxies: settings.TRUST_PROXY,
    signInsPerClient: settings.SIGN_INS_PER_CLIENT,
    codesPerAddress: settings.CODES_PER_ADDRESS,
    callsPerMember: settings.CALLS_PER_MEMBER,
    quotaBytes: settings.QUOTA_MB * MB,
    diskReserveBytes: settings.DISK_RESERVE_MB && settings.DISK_RESERVE_MB * MB,
    appleAppIds: settings.APPLE_APP_IDS,
    android: packageName ? { packageName, fingerprints } : undefined,
  };
}
