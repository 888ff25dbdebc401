import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Unfinished } from "@/src/lib/journal/unfinished";

import { accountClosed } from "./accountSlice";

/** A view of the open account's `UnfinishedWork`. It is null until that has been read. */
export const unfinishedSlice = createSlice({
  name: "unfinished",
  initialState: null as Unfinished | null,
  reducers: {
    unfinishedChanged: (_state, { payload }: PayloadAction<Unfinished>) =>
      payload,
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => null),
});

export const { unfinishedChanged } = unfinishedSlice.actions;
