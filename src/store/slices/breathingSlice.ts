import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { isUnderWay, type Pacing } from "@/src/lib/breathing/pacing";
import type { Plan } from "@/src/lib/breathing/plan";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import type { Session } from "@/src/lib/schemas/records";

/** What is played. Only Easier, Deeper and Add a minute change it: no setting or edit to the catalogue can. */
export interface Programme {
  ritual: Ritual;
  plan: Plan;
  /** The duration as chosen, before any minute was added. */
  minutes: number;
  forSleep: boolean;
}

export interface SessionSetup extends Programme {
  /** "Unwind · 4-7-8", with the pattern now in force. */
  title: string;
  record: Pick<Session, "id" | "startedAt" | "localDate">;
  /** Whether its first breaths are captioned. */
  teaches: boolean;
}

interface BreathingState {
  setup: SessionSetup | null;
  pacing: Pacing | null;
  /** Black until the member lifts it, through a pause and the end too. */
  dimmed: boolean;
  /** False while the app isn't the active one. */
  inView: boolean;
  tonesFailed: boolean;
  saving:
    { status: "pending" | "saved" } | { status: "failed"; message: string };
}

const initialState: BreathingState = {
  setup: null,
  pacing: null,
  dimmed: false,
  inView: true,
  tonesFailed: false,
  saving: { status: "pending" },
};

export const breathingSlice = createSlice({
  name: "breathing",
  initialState,
  reducers: {
    sessionBegun: (_state, { payload }: PayloadAction<SessionSetup>) => ({
      ...initialState,
      // Immer would otherwise walk every phase to freeze it.
      setup: Object.freeze(payload),
      dimmed: payload.forSleep,
    }),
    planChanged(
      state,
      { payload }: PayloadAction<Pick<SessionSetup, "plan" | "title">>,
    ) {
      const { setup } = original(state)!;
      if (setup) state.setup = Object.freeze({ ...setup, ...payload });
    },
    pacingChanged(state, { payload }: PayloadAction<Pacing>) {
      state.pacing = payload;
    },
    dimChanged(state, { payload }: PayloadAction<boolean>) {
      state.dimmed = payload && isUnderWay(state.pacing);
    },
    viewChanged(state, { payload }: PayloadAction<boolean>) {
      state.inView = payload;
    },
    tonesFailedChanged(state, { payload }: PayloadAction<boolean>) {
      state.tonesFailed = payload;
    },
    savingChanged(
      state,
      { payload }: PayloadAction<BreathingState["saving"] & { id: string }>,
    ) {
      if (state.setup?.record.id === payload.id) state.saving = payload;
    },
    sessionLeft: () => initialState,
  },
});

export const {
  sessionBegun,
  planChanged,
  pacingChanged,
  dimChanged,
  viewChanged,
  tonesFailedChanged,
  savingChanged,
  sessionLeft,
} = breathingSlice.actions;
