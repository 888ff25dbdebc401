import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import type { Sound } from "@/src/lib/schemas/catalogue";
import type { CachedSound } from "@/src/lib/sounds/eviction";
import type { SleepTimer } from "@/src/lib/sounds/sleepTimer";
import type { PlayState } from "@/src/services/sounds/playback";

import { accountClosed } from "./accountSlice";

export const soundSettingsSchema = z.object({
  loop: z.boolean(),
  volume: z.number().check(z.gte(0), z.lte(1)),
});

interface SoundsState extends z.infer<typeof soundSettingsSchema> {
  /** For the screens to show. `SleepCountdown` owns it. */
  timer: SleepTimer | null;
  track: Sound | null;
  /** The sound that was tapped, until it has been found. */
  requestedId: string | null;
  state: PlayState;
  /** Why `track` stopped. */
  error: string | null;
  /** The size of each cached file, by sound id. Null until the cache has been read. */
  saved: Record<string, number> | null;
  /** Whether the app itself opens with no connection. In a browser it has to be cached first. */
  opensOffline: boolean;
  /** False when the device has a connection and the server doesn't answer for its sounds. */
  reachable: boolean;
}

const silent = {
  timer: null,
  track: null,
  requestedId: null,
  state: "stopped",
  error: null,
  reachable: true,
} as const;

const initialState: SoundsState = {
  ...silent,
  loop: true,
  volume: 0.8,
  saved: null,
  opensOffline: false,
};

export const soundsSlice = createSlice({
  name: "sounds",
  initialState,
  reducers: {
    loopChosen(state, { payload }: PayloadAction<boolean>) {
      state.loop = payload;
    },
    volumeChosen(state, { payload }: PayloadAction<number>) {
      state.volume = payload;
    },
    sleepTimerChanged(state, { payload }: PayloadAction<SleepTimer | null>) {
      state.timer = payload;
    },
    trackRequested(state, { payload }: PayloadAction<string | null>) {
      state.requestedId = payload;
    },
    trackOpened(state, { payload }: PayloadAction<Sound>) {
      state.track = payload;
    },
    playStateChanged(state, { payload }: PayloadAction<PlayState>) {
      state.state = payload;
      state.error = null;
    },
    playbackFailed(state, { payload }: PayloadAction<string>) {
      state.error = payload;
    },
    cacheRead(state, { payload }: PayloadAction<CachedSound[]>) {
      const sizes = payload.map(({ soundId, sizeBytes }) => [
        soundId,
        sizeBytes,
      ]);
      state.saved = Object.fromEntries(sizes);
    },
    appCached(state) {
      state.opensOffline = true;
    },
    serverReached(state) {
      state.reachable = true;
    },
    serverMissed(state) {
      state.reachable = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, (state) => ({ ...state, ...silent })),
});

export const {
  loopChosen,
  volumeChosen,
  sleepTimerChanged,
  trackRequested,
  trackOpened,
  playStateChanged,
  playbackFailed,
  cacheRead,
  appCached,
  serverReached,
  serverMissed,
} = soundsSlice.actions;
