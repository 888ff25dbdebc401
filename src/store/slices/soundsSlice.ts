import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import type { Sound } from "@/src/lib/schemas/catalogue";
import type { SleepTimer } from "@/src/lib/sounds/sleepTimer";
import type { PlayState } from "@/src/services/sounds/playback";

import { accountClosed } from "./accountSlice";
import { connectionChanged } from "./statusSlice";

export const soundSettingsSchema = z.object({
  loop: z.boolean(),
  volume: z.number().check(z.gte(0), z.lte(1)),
});

interface SoundsState extends z.infer<typeof soundSettingsSchema> {
  timer: SleepTimer | null;
  track: Sound | null;
  state: PlayState;
  error: string | null;
  /** The size of each cached file, by sound id. Null until the cache has been read. */
  saved: Record<string, number> | null;
  /** False when the device has a connection and the server doesn't answer. */
  reachable: boolean;
}

const silent = {
  timer: null,
  track: null,
  state: "stopped",
  error: null,
} as const;

const initialState: SoundsState = {
  ...silent,
  loop: true,
  volume: 0.8,
  saved: null,
  reachable: true,
};

export const soundsSlice = createSlice({
  name: "sounds",
  initialState,
  reducers: {
    soundsChanged(state, { payload }: PayloadAction<Partial<SoundsState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountClosed, (state) => ({ ...state, ...silent }))
      .addCase(connectionChanged, (state, { payload: online }) => {
        state.reachable ||= online;
      }),
});

export const { soundsChanged } = soundsSlice.actions;
