import * as z from "zod/mini";

import { LIMITS } from "@/src/lib/limits";

import { deviceStorage } from "../storage/deviceStorage";
import { Documents } from "../storage/documents";

// The system may stop the app while the member reads their mail. Signing in never waits on this note, nor fails with it.

const KEY = "pendingSignIn";
const schema = z.object({ email: z.string(), askedAt: z.number() });
const documents = new Documents(deviceStorage);

export function notePendingSignIn(email: string): void {
  documents.write(KEY, { email, askedAt: Date.now() }).catch(() => undefined);
}

export function forgetPendingSignIn(): void {
  documents.remove(KEY).catch(() => undefined);
}

/** The address whose code may still work, or null. */
export async function readPendingSignIn(): Promise<string | null> {
  const pending = await documents.read(KEY, schema).catch(() => null);
  if (!pending) return null;
  if (Date.now() - pending.askedAt < LIMITS.codeMinutes * 60_000)
    return pending.email;
  forgetPendingSignIn();
  return null;
}
