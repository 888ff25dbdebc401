import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { Pacer } from "@/src/lib/breathing/pacer";
import type { Api } from "@/src/services/api/client";
import type { Playback } from "@/src/services/sounds/playback";
import type { AccountStorage } from "@/src/services/storage/accountStorage";
import type { Outbox } from "@/src/services/sync/outbox";

import type { createRootReducer } from "./rootReducer";
import type { CloseReason } from "./slices/accountSlice";

/** The signed-in account's services. Each is bound to that account, so nothing is stored or sent as another. */
export interface OpenAccount {
  userId: string;
  token: string;
  api: Api;
  storage: AccountStorage;
  outbox: Outbox;
  /** Aborts when the account closes. */
  closed: AbortSignal;
  close(reason: CloseReason): void;
}

/** What thunks and listeners share beside the state. */
export class Context {
  current: OpenAccount | null = null;
  pacer: Pacer | null = null;
  playback: Playback | null = null;
  /** Settles when the last account has finished closing. */
  closing: Promise<unknown> = Promise.resolve();

  get account(): OpenAccount {
    if (!this.current) throw new Error("Sign in first.");
    return this.current;
  }
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;
export type AppThunk<T = void> = ThunkAction<
  T,
  RootState,
  Context,
  UnknownAction
>;
export type Listen = TypedStartListening<RootState, AppDispatch, Context>;
