import { randomUUID } from "expo-crypto";

import {
  COUNT_IN_MS,
  type Pace,
  type PauseCause,
} from "@/src/lib/breathing/pacer";
import { describePattern } from "@/src/lib/breathing/pattern";
import { planSession } from "@/src/lib/breathing/plan";
import { localDateOf } from "@/src/lib/calendar";
import { messageOf } from "@/src/lib/errors";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import type { Session } from "@/src/lib/schemas/records";
import { createCuedPacer } from "@/src/services/breathing/liveSession";

import { selectBreathLength, selectIsBreathing } from "../selectors/breathing";
import {
  dimChanged,
  paced,
  savingChanged,
  sessionBegun,
  sessionLeft,
  type SessionSetup,
} from "../slices/breathingSlice";
import type { AppThunk } from "../types";
import { checkpointSession, finishSession } from "./checkpoints";

export function sessionOf(
  { record }: SessionSetup,
  pace: Pace,
): Omit<Session, "userId"> {
  return {
    ...record,
    kind: "breathe",
    soundId: null,
    durationS: Math.floor(pace.furthestMs / 1000),
    completed: pace.status === "finished" && pace.completed,
    healthSynced: false,
  };
}

/** Saves the finished session. Saving it again, after a failure, can't make a second one. */
export function saveBreathing(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { setup, pace } = getState().breathing;
    if (!setup || !pace) return;
    const { id } = setup.record;
    try {
      await dispatch(finishSession(sessionOf(setup, pace)));
      dispatch(savingChanged({ id, status: "saved" }));
    } catch (error) {
      dispatch(
        savingChanged({ id, status: "failed", message: messageOf(error) }),
      );
    }
  };
}

/** Does nothing while another session is open, so a double tap starts one. */
export function startBreathing(
  ritual: Ritual,
  minutes: number,
  countInMs: number,
): AppThunk {
  return (dispatch, getState, context) => {
    if (context.account.breathing) return;
    const percent = selectBreathLength(getState(), ritual);
    const start = new Date(Date.now() + countInMs);
    const setup = {
      title: `${ritual.name} · ${describePattern(ritual, percent)}`,
      plan: planSession(ritual, minutes, percent),
      record: {
        id: randomUUID(),
        ritualId: ritual.id,
        startedAt: start.toISOString(),
        localDate: localDateOf(start),
      },
    };

    function onPace(pace: Pace): void {
      const { pace: before, dimmed } = getState().breathing;
      const newPhase =
        pace.status === "running" &&
        !(before?.status === "running" && before.phase === pace.phase);
      // A dimmed screen shows no seconds.
      if (dimmed && pace.status === "running" && !newPhase) return;
      dispatch(paced(pace));
      if (pace.status === "finished") void dispatch(saveBreathing());
      else if (pace.status === "paused" || newPhase)
        dispatch(checkpointSession(sessionOf(setup, pace)));
    }

    dispatch(sessionBegun(setup));
    context.account.breathing = createCuedPacer(
      setup.plan,
      () => getState().deviceSettings,
      onPace,
    );
    context.account.breathing.play(countInMs);
  };
}

/** Starts a ritual for the remembered duration, after the count-in. */
export function startRitual(ritual: Ritual): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      startBreathing(ritual, getState().deviceSettings.minutes, COUNT_IN_MS),
    );
}

export function pauseBreathing(cause: PauseCause): AppThunk {
  return (_dispatch, _getState, { current }) =>
    current?.breathing?.pause(cause);
}

export function resumeBreathing(): AppThunk {
  return (_dispatch, _getState, { current }) =>
    current?.breathing?.play(COUNT_IN_MS);
}

export function togglePause(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      selectIsBreathing(getState())
        ? pauseBreathing("member")
        : resumeBreathing(),
    );
}

export function liftDim(): AppThunk {
  return (dispatch, _getState, { account: { breathing: pacer } }) => {
    if (pacer) dispatch(paced(pacer.latest));
    dispatch(dimChanged(false));
  };
}

export function endBreathing(): AppThunk {
  return (_dispatch, _getState, { current }) => current?.breathing?.end();
}

/** Closes the session. One that hasn't finished is ended and saved first, and a failed save gets one more try. */
export function leaveBreathing(): AppThunk {
  return (dispatch, getState, context) => {
    if (context.current) {
      if (getState().breathing.saving.status === "failed")
        void dispatch(saveBreathing());
      context.account.breathing?.end();
      context.account.breathing?.dispose();
      context.account.breathing = null;
    }
    dispatch(sessionLeft());
  };
}
