import type { Credentials } from "@/src/lib/schemas/account";
import { forgetPendingSignIn } from "@/src/services/account/pendingSignIn";
import { createApi } from "@/src/services/api/client";

import type { AppThunk } from "../types";
import { enterAccount } from "./lifecycle";

export function sendCode(
  email: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return () =>
    createApi()("POST", "/auth/email-code", { data: { email }, signal });
}

export function isByInvitation(): AppThunk<Promise<boolean>> {
  return async () =>
    (await createApi()<{ byInvitation: boolean }>("GET", "/auth/sign-up"))
      .byInvitation;
}

/** The last step of signing in, by code or by passkey: `proof` is the body that `path` needs. */
export function signIn(path: string, proof: object): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
    await dispatch(
      enterAccount(
        await createApi()<Credentials>("POST", path, {
          data: { ...proof, timezone },
        }),
      ),
    );
    forgetPendingSignIn();
  };
}

/** Resolves if this sign-in still works. If it doesn't, the server's 401 closes the account, and erases a deleted one. */
export function checkSignIn(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { account }) => account.api("GET", "/account");
}
