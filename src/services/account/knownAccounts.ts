import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import * as z from "zod/mini";

import type { User } from "@/src/lib/schemas/account";

import { removeLock } from "../lock/lockStore";
import { openAccountStorage } from "../storage/accountStorage";
import { deviceStorage } from "../storage/deviceStorage";
import { Documents } from "../storage/documents";

/** An account that has data on this device. The hash can match an address without showing it to the next member. */
const knownAccountSchema = z.object({
  userId: z.string(),
  addressHash: z.string(),
  createdAt: z.string(),
});
export type KnownAccount = z.infer<typeof knownAccountSchema>;

const PREFIX = "knownAccount:";
const documents = new Documents(deviceStorage);

export async function describeAccount(user: User): Promise<KnownAccount> {
  return {
    userId: user.id,
    addressHash: await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      user.email,
    ),
    createdAt: user.createdAt,
  };
}

export async function rememberAccount(user: User): Promise<void> {
  await documents.write(PREFIX + user.id, await describeAccount(user));
}

/** One that can't be read just now is left out. */
export async function listKnownAccounts(): Promise<KnownAccount[]> {
  const accounts = await Promise.all(
    (await deviceStorage.keys(PREFIX)).map((key) =>
      documents.read(key, knownAccountSchema).catch(() => null),
    ),
  );
  return accounts.filter((account) => account !== null);
}

/** Takes all of an account off the device. It stays known until the end, so an erasure cut short is done again. */
export async function eraseAccount(
  userId: string,
  storage = openAccountStorage(userId),
): Promise<void> {
  await storage.erase();
  await removeLock(userId);
  await documents.remove(PREFIX + userId);
}

/** A deletion also takes the address's earlier accounts, which a restored server left stranded here. */
export async function eraseDeletedAccount(
  userId: string,
  storage = openAccountStorage(userId),
): Promise<void> {
  const known = await listKnownAccounts().catch(() => []);
  const deleted = known.find((each) => each.userId === userId);
  for (const other of known) {
    if (
      other.addressHash === deleted?.addressHash &&
      other.createdAt < deleted.createdAt
    )
      await eraseAccount(other.userId);
  }
  await eraseAccount(userId, storage);
}
