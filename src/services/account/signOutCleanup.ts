import { eraseDeletedAccount } from "./knownAccounts";
import { retireTokens } from "./retiredTokens";
import { removeSharedFiles } from "../device/shareFile";
import { resetLock } from "../lock/lockStore";
import { offerSetupAgain } from "../lock/setupOffer";
import type { AccountStorage } from "../storage/accountStorage";
import { readCredentials, removeCredentials } from "../storage/credentials";

export type CloseReason = "signedOut" | "deleted" | "expired" | "forgotPin";

export interface Closing {
  /** This tab closes because another one did. */
  following?: boolean;
  /** A sync round has just shown that the server holds every synced row. */
  confirmed?: boolean;
}

/** What a sign-out leaves hidden on the device. */
export interface HiddenEntries {
  unsent: number;
  /** Synced ones too, since the server didn't confirm them. */
  all: boolean;
}

/** Takes a closed account off the device, as far as `reason` asks. */
export async function cleanUpAfterSignOut(
  { token, storage }: { token: string; storage: AccountStorage },
  reason: CloseReason,
  { following = false, confirmed = false }: Closing,
): Promise<HiddenEntries | null> {
  const { userId } = storage;
  // The token outlasts the erasing, so a deletion cut short is refused and finished at the next launch.
  if (reason === "deleted") await eraseDeletedAccount(userId, storage);

  // The member's own act ends every sign-in of the account here. Otherwise a later one is left alone.
  const stored = await readCredentials().catch(() => ({
    token,
    user: { id: userId },
  }));
  const storedToken = stored?.user.id === userId ? stored.token : token;
  const superseded =
    storedToken !== token && (following || reason === "expired");
  if (stored?.user.id === userId && !superseded) await removeCredentials();

  if (reason === "signedOut" || reason === "forgotPin")
    await retireTokens(superseded ? [token] : [token, storedToken], userId);
  removeSharedFiles();
  if (superseded) return null;

  if (reason === "forgotPin") {
    // The lock outlasts the sign-in, so that stopping the app here opens nothing.
    await resetLock(userId);
    await offerSetupAgain(storage.documents);
  }
  if (reason !== "signedOut") return null;
  if (confirmed) return { unsent: await storage.removeSynced(), all: false };
  await storage.load();
  return { unsent: await storage.countUnsent(), all: !following };
}
