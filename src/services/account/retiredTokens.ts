import * as z from "zod/mini";

import { eraseDeletedAccount } from "./knownAccounts";
import { createApi, hasCode } from "../api/client";
import { exclusively } from "../storage/exclusive";
import { secretMap } from "../storage/secretMap";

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
    await eraseDeletedAccount(userId);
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

/** Notes tokens to revoke. With no room to note them, they get the one attempt. */
export async function retireTokens(
  tokens: string[],
  userId: string,
): Promise<void> {
  for (const token of new Set(tokens)) {
    await changeRetired((retired) => ({ ...retired, [token]: userId })).catch(
      () => void revoke(token, userId).catch(() => undefined),
    );
  }
}
