import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Pace } from "@/src/lib/breathing/pacer";
import type { Plan } from "@/src/lib/breathing/plan";
import type { Session } from "@/src/lib/schemas/records";

/** What a session is, fixed at its start: nothing that changes later can touch it. */
export interface SessionSetup {
  title: string;
  plan: Plan;
  record: Pick<Session, "id" | "ritualId" | "startedAt" | "localDate">;
}

interface BreathingState {
  setup: SessionSetup | null;
  pace: Pace | null;
  dimmed: boolean;
  saving:
    { status: "pending" | "saved" } | { status: "failed"; message: string };
}

const initialState: BreathingState = {
  setup: null,
  pace: null,
  dimmed: false,
  saving: { status: "pending" },
};

export function isUnderWay(pace: Pace | null): boolean {
  return pace?.status === "running" || pace?.status === "countIn";
}

export const breathingSlice = createSlice({
  name: "breathing",
  initialState,
  reducers: {
    sessionBegun: (_state, { payload }: PayloadAction<SessionSetup>) => ({
      ...initialState,
      setup: payload,
    }),
    paced(state, { payload }: PayloadAction<Pace>) {
      state.pace = payload;
      state.dimmed &&= isUnderWay(payload);
    },
    dimChanged(state, { payload }: PayloadAction<boolean>) {
      state.dimmed = payload && isUnderWay(state.pace);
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

export const { sessionBegun, paced, dimChanged, savingChanged, sessionLeft } =
  breathingSlice.actions;
