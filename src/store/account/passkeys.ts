import {
  createPasskey,
  signWithPasskey,
  type CreationOptions,
  type RequestOptions,
} from "@/src/services/account/passkeys";
import { createApi, hasCode } from "@/src/services/api/client";

import type { AppThunk } from "../types";
import { signIn } from "./signIn";

export interface Passkey {
  id: string;
  createdAt: string;
  lastUsedAt: string | null;
}

export function signInWithPasskey(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const response = await signWithPasskey(
      await createApi()<RequestOptions>("POST", "/auth/passkey/assert/options"),
    );
    await dispatch(signIn("/auth/passkey/assert", { response }));
  };
}

export function listPasskeys(): AppThunk<Promise<Passkey[]>> {
  return async (_dispatch, _getState, { account: { api } }) =>
    (await api<{ records: Passkey[] }>("GET", "/account/passkeys")).records;
}

export function addPasskey(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account: { api } }) => {
    const response = await createPasskey(
      await api<CreationOptions>("POST", "/auth/passkey/register/options"),
    );
    await api("POST", "/auth/passkey/register", { data: { response } });
  };
}

/** One that another device has removed already counts as removed. */
export function removePasskey(id: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { account: { api } }) =>
    api("DELETE", `/account/passkeys/${encodeURIComponent(id)}`).catch(
      (error) =>
        hasCode(error, "not_found") ? undefined : Promise.reject(error),
    );
}
