import type { Middleware, UnknownAction } from "@reduxjs/toolkit";

import type {
  AccountSlot,
  AppDispatch,
  AppThunk,
  Context,
  OpenAccount,
  RootState,
  StoreAccess,
} from "../types";

export function contextFor(
  slot: AccountSlot,
  whose: () => OpenAccount | null,
): Context {
  return {
    slot,
    get current() {
      return whose();
    },
    get account() {
      const account = whose();
      if (!account) throw new Error("Sign in first.");
      return account;
    },
  };
}

/**
 * One account's way to the store. Its thunks stay with it however long they take. Once it has closed,
 * its actions are dropped and it sees the state as it left it, so late work can't touch or read the next account.
 */
export function guardStore(
  { dispatch, getState }: StoreAccess,
  context: Context,
  closed: AbortSignal,
): StoreAccess {
  let lastState: RootState | undefined;
  closed.addEventListener("abort", () => (lastState = getState()));
  const guarded: StoreAccess = {
    getState: () => lastState ?? getState(),
    dispatch: ((action: UnknownAction | AppThunk<unknown>) => {
      if (typeof action === "function")
        return action(guarded.dispatch, guarded.getState, context);
      return closed.aborted ? action : dispatch(action);
    }) as AppDispatch,
  };
  return guarded;
}

/** Hands each thunk to the account that is open when it is dispatched. */
export function bindThunksToAccount(slot: AccountSlot): Middleware {
  return () => (next) => (action) =>
    typeof action === "function" && slot.open
      ? slot.open.dispatch(action as AppThunk<unknown>)
      : next(action);
}
