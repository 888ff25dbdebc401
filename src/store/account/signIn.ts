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

/** Ends a sign-in of any kind: `proof` is the body that `path` needs. */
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
