import type { BadgeCode, RecordKind } from "../../src/lib/vocabulary";

/** SQLite gives 0 or 1 where PostgreSQL gives a boolean. */
type Flag = boolean | 0 | 1;

/** PostgreSQL gives a bigint as a string. */
type BigNumber = number | string;

/** One member's rows. On PostgreSQL, row-level security guards each of these tables. */
export interface MemberTables {
  records: {
    user_id: string;
    kind: RecordKind;
    id: string;
    /** Its place in the order of change of this member's records of this kind. */
    seq: number;
    local_date: string | null;
    /** 1 when it counts towards streaks and badges. */
    counted: 0 | 1;
    /** The record as JSON, whose escapes carry NUL and lone surrogates through either database. */
    data: string;
  };
  /** One row for each write: the last `seq` that it used, and a random stamp. */
  writes: { user_id: string; kind: RecordKind; seq: number; stamp: string };
  /** Triggers on `records` add the row and keep its first two counts. */
  usage: {
    user_id: string;
    records: number;
    record_bytes: BigNumber;
    /** Null until the member's folder has been measured. */
    voice_bytes: BigNumber | null;
  };
  streaks: {
    user_id: string;
    best: number;
    /** JSON: streaks that devices reported, with days that no record shows. */
    runs: string;
  };
  badges: { user_id: string; code: BadgeCode; earned_at: string };
  insights: { user_id: string; month: string; version: string; data: string };
  entitlements: { user_id: string; product_id: string; expires_at: string };
  passkeys: {
    user_id: string;
    id: string;
    public_key: string;
    counter: BigNumber;
    created_at: string;
    /** Its latest sign-in. Null if none has been recorded. */
    last_used_at: string | null;
    /** 1 if it is older than `tokens.made_with`, and so may have made any token that lacks one. */
    untracked: 0 | 1;
  };
}

/** Times are ISO 8601 text in UTC, so they sort and compare alike on both databases. */
export interface Tables extends MemberTables {
  users: {
    id: string;
    email: string;
    created_at: string;
    timezone: string;
    reminder_time: string | null;
    deleted_requested_at: string | null;
  };
  /** A token of a deleted account keeps its hash and loses its `user_id`. */
  tokens: {
    hash: string;
    user_id: string | null;
    /** Null from the migration until the server first starts. */
    expires_at: string | null;
    /** "code", or "passkey:" and its id. Null for a token from before 0.3.0, and for a deleted account's. */
    made_with: string | null;
  };
  deleted_accounts: { id_hash: string };
  sign_in_codes: {
    address_hash: string;
    code_hash: string;
    tries: number;
    expires_at: string;
  };
  passkey_challenges: {
    challenge: string;
    /** Who is adding a passkey. Null for a sign-in. */
    user_id: string | null;
    expires_at: string;
  };
  rate_limits: { key: string; hits: number; expires_at: string };
  secrets: { name: string; value: string };
  /** Voice files that no reflection names any more, until they are off the disk. */
  discarded_files: { user_id: string; name: string };
  rituals: {
    id: string;
    name: string;
    description: string;
    inhale_s: number;
    hold1_s: number;
    exhale_s: number;
    hold2_s: number;
    /** The last part of `inhale_s`, taken as a second sip. */
    top_up_s: number | null;
    premium: Flag;
    sort_order: number;
  };
  sounds: {
    id: string;
    title: string;
    category: string;
    duration_s: number;
    storage_key: string;
    premium: Flag;
    sort_order: number;
  };
}
