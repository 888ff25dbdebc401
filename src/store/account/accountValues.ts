import type * as z from "zod/mini";

import { sameJson } from "@/src/lib/sameJson";
import { exclusively } from "@/src/services/storage/exclusive";

import {
  ACCOUNT_VALUES,
  accountValuesChanged,
  accountValuesLoaded,
  type AccountValues,
} from "../slices/accountValuesSlice";
import type { AppThunk } from "../types";

const QUEUE = "accountValues";

export function loadAccountValues(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { account }) =>
    exclusively(QUEUE, async () => {
      const entries = await Promise.all(
        Object.entries<z.ZodMiniType>(ACCOUNT_VALUES).map(
          async ([key, schema]) => {
            const value = await account.storage.readOrReport(key, schema);
            return value ? [[key, value]] : [];
          },
        ),
      );
      dispatch(accountValuesLoaded(Object.fromEntries(entries.flat())));
    });
}

/** Changes one value, from what it is when its turn comes. It shows once stored, and rejects if it can't be. */
export function changeAccountValue<K extends keyof AccountValues>(
  key: K,
  change: (value: AccountValues[K]) => AccountValues[K],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { account }) =>
    exclusively(QUEUE, async () => {
      const accountValues: AccountValues = getState().accountValues;
      const value = change(accountValues[key]);
      if (sameJson(value, accountValues[key])) return;
      await account.storage.documents.write(key, value);
      dispatch(accountValuesChanged({ [key]: value }));
    });
}
