import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { Editor } from "@/src/lib/journal/editor";
import type { Api } from "@/src/services/api/client";
import type { LiveSession } from "@/src/services/breathing/liveSession";
import type { Outbox } from "@/src/services/records/outbox";
import type { Playback } from "@/src/services/sounds/playback";
import type { AccountStorage } from "@/src/services/storage/accountStorage";

import type { createRootReducer } from "./rootReducer";
import type { CloseReason } from "./slices/accountSlice";

export interface StoreAccess {
  dispatch: AppDispatch;
  getState(): RootState;
}

/**
 * All that lives as long as one account is open, beside its part of the state. Each service is bound
 * to that account, so nothing is stored or sent as another. Its way to the store is guarded: see `guardStore`.
 */
export interface OpenAccount extends StoreAccess {
  userId: string;
  token: string;
  api: Api;
  storage: AccountStorage;
  outbox: Outbox;
  breathing: LiveSession | null;
  playback: Playback | null;
  /** The sessions that this run of the app has checkpointed, and so isn't to recover. */
  liveSessionIds: Set<string>;
  /** The editors that a screen or a conversion is using. A reflection never has two. */
  editors: Set<Editor>;
  /** Aborts when the account closes. For effects beyond the store, such as a sound or a share sheet. */
  closed: AbortSignal;
  close(reason: CloseReason): void;
  /** Stops every tab from taking more writing, until it is known whether the account was deleted. */
  doubtDeletion(): void;
}

/** Holds whichever account is open. Only opening and closing one need it, and its `dispatch` is unguarded. */
export interface AccountSlot {
  open: OpenAccount | null;
  /** Settles when the last account has finished closing. */
  closing: Promise<unknown>;
  dispatch: AppDispatch;
}

/** What thunks and listeners get beside the state. */
export interface Context {
  /** For a thunk, the account that was open when its work began. For a listener, the one that is open now. */
  readonly current: OpenAccount | null;
  /** The same, for work that needs one. */
  readonly account: OpenAccount;
  readonly slot: AccountSlot;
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
