import * as z from "zod/mini";

import { createApi, hasCode } from "./api/client";
import { biometrics } from "./lock/biometrics";
import { removeLock } from "./lock/lockStore";
import { removeSharedFiles } from "./shareFile";
import {
  openAccountStorage,
  type AccountStorage,
} from "./storage/accountStorage";
import { readCredentials, removeCredentials } from "./storage/credentials";
import { exclusively } from "./storage/exclusive";
import { secretMap } from "./storage/secretMap";

/** Only "signedOut" and "deleted" remove records from the device. */
export type CloseReason = "signedOut" | "deleted" | "expired" | "forgotPin";

/** Tokens that the member has given up and the server has yet to revoke, with their user ids. */
const retiredTokens = secretMap("retiredTokens", z.string());
type Retired = Record<string, string>;

function changeRetired(change: (retired: Retired) => Retired): Promise<void> {
  return exclusively("retiredTokens", async () =>
    retiredTokens.write(change(await retiredTokens.read().catch(() => ({})))),
  );
}

/** Resolves to whether the server is done with the token. Its account may turn out to be deleted. */
async function revoke(token: string, userId: string): Promise<boolean> {
  try {
    await createApi(token)("POST", "/auth/sign-out");
    return true;
  } catch (error) {
    if (!hasCode(error, "account_deleted"))
      return hasCode(error, "unauthorized");
    await openAccountStorage(userId).erase();
    return true;
  }
}

/** Whatever fails is tried again by the next call. */
export async function revokeRetiredTokens(): Promise<void> {
  try {
    for (const [token, userId] of Object.entries(await retiredTokens.read())) {
      if (await revoke(token, userId))
        await changeRetired(({ [token]: _revoked, ...others }) => others);
    }
  } catch {}
}

/** Takes a closed account off the device, as far as `reason` asks. Resolves to how many unsent records a sign-out kept. */
export async function cleanUpAfterSignOut(
  { token, storage }: { token: string; storage: AccountStorage },
  reason: CloseReason,
  following: boolean,
): Promise<number> {
  const { userId } = storage;
  // The token outlasts the erasing, so a deletion cut short is refused and finished at the next launch.
  if (reason === "deleted") await storage.erase();

  // The member's own act ends every sign-in of the account here. Otherwise a later one is left alone.
  const stored = await readCredentials().catch(() => ({
    token,
    user: { id: userId },
  }));
  const storedToken = stored?.user.id === userId ? stored.token : token;
  const superseded =
    storedToken !== token && (following || reason === "expired");
  if (stored?.user.id === userId && !superseded) await removeCredentials();

  if (reason === "signedOut" || reason === "forgotPin") {
    const tokens = {
      [token]: userId,
      [superseded ? token : storedToken]: userId,
    };
    // With no room to note them, they get the one attempt.
    await changeRetired((retired) => ({ ...retired, ...tokens })).catch(
      () => void revoke(token, userId).catch(() => undefined),
    );
  }
  removeSharedFiles();
  if (reason === "expired" || superseded) return 0;

  // The lock outlasts the sign-in, so that stopping the app here opens nothing.
  await removeLock(userId);
  await biometrics.forget(userId);
  return reason === "signedOut" ? storage.keepOnlyUnsent() : 0;
}
