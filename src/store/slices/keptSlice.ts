import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import {
  entitlementSchema,
  reminderTimeSchema,
} from "@/src/lib/schemas/account";

import { accountClosed } from "./accountSlice";

/** The small values that one account keeps on this device, a document each. */
export const KEPT = {
  entitlement: z.nullable(entitlementSchema),
  lastSoundId: z.nullable(z.string()),
  /** The note of a check-in that was neither saved nor discarded. */
  checkInNote: z.string(),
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

export type Kept = { [K in keyof typeof KEPT]: z.infer<(typeof KEPT)[K]> };

export const HEALTH_OFF: Kept["health"] = { on: false, due: [], stopped: null };

const initialState: Kept & { loaded: boolean; reminderBlocked: boolean } = {
  entitlement: null,
  lastSoundId: null,
  checkInNote: "",
  health: HEALTH_OFF,
  reminder: null,
  loaded: false,
  reminderBlocked: false,
};

export const keptSlice = createSlice({
  name: "kept",
  initialState,
  reducers: {
    keptLoaded: (state, { payload }: PayloadAction<Partial<Kept>>) => ({
      ...state,
      ...payload,
      loaded: true,
    }),
    keptChanged: (state, { payload }: PayloadAction<Partial<Kept>>) => ({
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

export const { keptLoaded, keptChanged, reminderBlocked } = keptSlice.actions;
