import { addListener, type UnknownAction } from "@reduxjs/toolkit";

import { accountClosing } from "./slices/accountSlice";
import type { AppThunk } from "./types";

/** Calls back during each dispatch of an action. Returns the way to stop. */
export function onAction<A extends UnknownAction>(
  creator: { match(action: unknown): action is A },
  callback: (action: A) => void,
): AppThunk<() => void> {
  const listener = addListener({
    predicate: (action) => creator.match(action),
    effect: (action) => callback(action as A),
  });
  // The listener middleware answers with the way to unsubscribe, which `AppDispatch` doesn't know.
  return (dispatch) => dispatch(listener) as unknown as () => void;
}

/** Calls back at the last moment for writing, with whether the account is being erased. */
export function whenAccountCloses(
  callback: (erased: boolean) => void,
): AppThunk<() => void> {
  return onAction(accountClosing, ({ payload }) =>
    callback(payload.reason === "deleted"),
  );
}
