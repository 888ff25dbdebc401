import * as z from "zod/mini";

import type { Credentials } from "@/src/lib/schemas/account";

import { withReadTimeout } from "./readTimeout";
import { secrets } from "./secureStore";
import { failedToWrite } from "./storageError";

const essentials = z.object({
  token: z.string(),
  user: z.object({ id: z.string() }),
});

/** The token and its user are one item, so a token is never paired with another account's records. */
export async function readCredentials(): Promise<Credentials | null> {
  const stored: unknown = JSON.parse(
    (await withReadTimeout(secrets.read("credentials"))) ?? "null",
  );
  return essentials.safeParse(stored).success ? (stored as Credentials) : null;
}

export function writeCredentials(credentials: Credentials): Promise<void> {
  return secrets
    .write("credentials", JSON.stringify(credentials))
    .catch(failedToWrite);
}

export function removeCredentials(): Promise<void> {
  return secrets.remove("credentials");
}

/** Whether the next launch would open this account. */
export async function isSignedInHere(userId: string): Promise<boolean> {
  return (await readCredentials())?.user.id === userId;
}
