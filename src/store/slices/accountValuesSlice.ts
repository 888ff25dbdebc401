import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import {
  entitlementSchema,
  reminderTimeSchema,
} from "@/src/lib/schemas/account";

import { accountClosed } from "./accountSlice";

/** The small values that one account keeps on this device, a document each. */
export const ACCOUNT_VALUES = {
  entitlement: z.nullable(entitlementSchema),
  lastSoundId: z.nullable(z.string()),
  health: z.object({
    on: z.boolean(),
    /** The sessions begun here while it was on, and not yet written. */
    due: z.array(z.string()),
    /** Why it turned itself off, until the member has read that. */
    stopped: z.nullable(z.enum(["revoked", "unsupported"])),
  }),
  reminder: z.nullable(
    z.object({ time: z.nullable(reminderTimeSchema), unsent: z.boolean() }),
  ),
};

export type AccountValues = {
  [K in keyof typeof ACCOUNT_VALUES]: z.infer<(typeof ACCOUNT_VALUES)[K]>;
};

export const HEALTH_OFF: AccountValues["health"] = {
  on: false,
  due: [],
  stopped: null,
};

const initialState: AccountValues & {
  loaded: boolean;
  reminderBlocked: boolean;
} = {
  entitlement: null,
  lastSoundId: null,
  health: HEALTH_OFF,
  reminder: null,
  loaded: false,
  reminderBlocked: false,
};

export const accountValuesSlice = createSlice({
  name: "accountValues",
  initialState,
  reducers: {
    accountValuesLoaded: (
      state,
      { payload }: PayloadAction<Partial<AccountValues>>,
    ) => ({
      ...state,
      ...payload,
      loaded: true,
    }),
    accountValuesChanged: (
      state,
      { payload }: PayloadAction<Partial<AccountValues>>,
    ) => ({
      ...state,
      ...payload,
    }),
    reminderBlocked(state, { payload }: PayloadAction<boolean>) {
      state.reminderBlocked = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, () => initialState),
});

export const { accountValuesLoaded, accountValuesChanged, reminderBlocked } =
  accountValuesSlice.actions;
