import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { keychain } from "@/test/__mocks__/expo-secure-store";

import { readLock } from "../../lock/lockStore";
import { pinMatches } from "../../lock/pinHash";
import { openAccountStorage } from "../../storage/accountStorage";
import { hasDeletionMark } from "../deletionMark";
import { describeAccount, listKnownAccounts } from "../knownAccounts";
import { readPendingSignIn } from "../pendingSignIn";
import sample from "./samples/accounts-1.json";

test("the sample of a known account, its lock, its deletion mark and a pending sign-in still opens", async () => {
  for (const [name, rows] of Object.entries(sample.databases))
    disk.databases.set(name, new Map(Object.entries(rows)));
  disk.rows("device").set("installed", "true");
  keychain.set("lock", sample.keychain.lock);

  const [known] = await listKnownAccounts();
  const { userId, createdAt } = known;
  const user: any = { id: userId, email: "member@example.com", createdAt };
  expect(known).toEqual(await describeAccount(user));
  expect(await hasDeletionMark(openAccountStorage(userId).documents)).toBe(
    true,
  );

  const lock = (await readLock(userId))!;
  expect([lock.pinLength, await pinMatches("4781", lock)]).toEqual([4, true]);

  jest.spyOn(Date, "now").mockReturnValue(Date.parse(createdAt) + 60_000);
  expect(await readPendingSignIn()).toBe(user.email);
});
