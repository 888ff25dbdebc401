import type { Credentials } from "@/src/lib/schemas/account";

import { secrets } from "./secureStore";

/** The token and its user are one item, so a token is never paired with another account's records. */
export async function readCredentials(): Promise<Credentials | null> {
  return JSON.parse(
    (await secrets.read("credentials")) ?? "null",
  ) as Credentials | null;
}

export function writeCredentials(credentials: Credentials): Promise<void> {
  return secrets.write("credentials", JSON.stringify(credentials));
}

/** Leaves a newer sign-in, made in another tab, alone. */
export async function forgetCredentials(token: string): Promise<void> {
  if ((await readCredentials())?.token === token)
    await secrets.remove("credentials");
}
