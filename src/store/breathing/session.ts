import { randomUUID } from "expo-crypto";

import {
  COUNT_IN_MS,
  phaseOf,
  type Pacing,
  type PauseCause,
} from "@/src/lib/breathing/pacing";
import { breathOf, describeBreath } from "@/src/lib/breathing/pattern";
import { breathsBefore, planSession } from "@/src/lib/breathing/plan";
import { localDateOf } from "@/src/lib/calendar";
import { messageOf } from "@/src/lib/errors";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import type { Session } from "@/src/lib/schemas/records";
import { LiveSession } from "@/src/services/breathing/liveSession";

import { selectBreathLength, selectIsBreathing } from "./selectors";
import { lessonGiven } from "../slices/breathingSettingsSlice";
import {
  pacingChanged,
  savingChanged,
  sessionBegun,
  sessionLeft,
  tonesFailedChanged,
  type Programme,
  type SessionSetup,
} from "../slices/breathingSlice";
import type { AppThunk, RootState } from "../types";
import { checkpointSession, finishSession } from "../records/checkpoints";

/** Null until the first breath has begun. */
export function sessionOf(
  { record, ritual }: SessionSetup,
  pacing: Pacing,
): Omit<Session, "userId"> | null {
  if (pacing.furthestMs === 0) return null;
  return {
    ...record,
    kind: "breathe",
    ritualId: ritual.id,
    soundId: null,
    durationS: Math.floor(pacing.furthestMs / 1000),
    completed: pacing.status === "finished" && pacing.completed,
    healthSynced: false,
  };
}

/** Resolves to whether the finished session is safe. Saving it again, after a failure, can't make a second one. */
export function saveBreathing(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { setup, pacing } = getState().breathing;
    if (!setup || !pacing) return true;
    const { id } = setup.record;
    const session = sessionOf(setup, pacing);
    try {
      if (session) await dispatch(finishSession(session));
      dispatch(savingChanged({ id, status: "saved" }));
      return true;
    } catch (error) {
      dispatch(
        savingChanged({ id, status: "failed", message: messageOf(error) }),
      );
      return false;
    }
  };
}

function followPacing(setup: SessionSetup, pacing: Pacing): AppThunk {
  return (dispatch, getState) => {
    const { pacing: before, dimmed, inView } = getState().breathing;
    const samePhase = phaseOf(pacing)?.startMs === phaseOf(before)?.startMs;
    const isTick = pacing.status === "running" && samePhase;
    // A screen that nobody sees shows no seconds.
    if (isTick && (dimmed || !inView)) return;
    dispatch(pacingChanged(pacing));

    const session = sessionOf(setup, pacing);
    if (pacing.status === "finished") {
      if (setup.teaches && breathsBefore(setup.plan, pacing.furthestMs) > 0)
        dispatch(lessonGiven());
      void dispatch(saveBreathing());
    } else if (session && !isTick) dispatch(checkpointSession(session));
  };
}

function begin(programme: Programme, countInMs: number): AppThunk {
  return (dispatch, getState, { account }) => {
    const { breathingSettings, progress } = getState();
    const start = new Date(Date.now() + countInMs);
    const badgesBefore = progress.badges.map(({ code }) => code);
    const setup = {
      ...programme,
      record: {
        id: randomUUID(),
        startedAt: start.toISOString(),
        localDate: localDateOf(start),
      },
      // A practised member needs no lesson on a new device.
      teaches:
        breathingSettings.lessonsLeft > 0 &&
        !programme.forSleep &&
        !badgesBefore.includes("minutes_100"),
      badgesBefore,
    };
    dispatch(sessionBegun(setup));
    account.breathing?.dispose();
    account.breathing = new LiveSession(setup.plan, breathingSettings, {
      pacingChanged: (pacing) => dispatch(followPacing(setup, pacing)),
      tonesFailed: (failed) => dispatch(tonesFailedChanged(failed)),
    });
    account.breathing.play(countInMs);
  };
}

function programmeOf(
  state: RootState,
  ritual: Ritual,
  { minutes, forSleep }: { minutes: number; forSleep: boolean },
): Programme {
  const breath = breathOf(ritual, selectBreathLength(state, ritual));
  const { easeIn } = state.breathingSettings;
  return {
    title: `${ritual.name} · ${describeBreath(breath)}`,
    ritual,
    plan: planSession(breath, minutes, { easeIn, forSleep }),
    forSleep,
  };
}

// These three do nothing while a session is under way, so a double tap starts one.

/** One minute, at once. */
export function startReset(ritual: Ritual): AppThunk {
  return (dispatch, getState, { account }) => {
    if (account.breathing) return;
    const choices = { minutes: 1, forSleep: false };
    dispatch(begin(programmeOf(getState(), ritual, choices), 0));
  };
}

/** The remembered duration, after the count-in. */
export function startRitual(ritual: Ritual): AppThunk {
  return (dispatch, getState, { account }) => {
    if (account.breathing) return;
    const choices = getState().breathingSettings;
    dispatch(begin(programmeOf(getState(), ritual, choices), COUNT_IN_MS));
  };
}

/** The same again, at once, as a session of its own. */
export function keepGoing(): AppThunk {
  return (dispatch, getState) => {
    const { setup, pacing } = getState().breathing;
    if (setup && pacing?.status === "finished") dispatch(begin(setup, 0));
  };
}

export function pauseBreathing(cause: PauseCause): AppThunk {
  return (_dispatch, _getState, { current }) =>
    current?.breathing?.pause(cause);
}

export function resumeBreathing(): AppThunk {
  return (_dispatch, _getState, { current }) => current?.breathing?.play();
}

export function togglePause(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      selectIsBreathing(getState())
        ? pauseBreathing("member")
        : resumeBreathing(),
    );
}

export function endBreathing(): AppThunk {
  return (_dispatch, _getState, { current }) => current?.breathing?.end();
}

/** Closes the session. One that hasn't finished is ended and saved first, and a failed save gets one more try. */
export function leaveBreathing(): AppThunk {
  return (dispatch, getState, { current }) => {
    if (current) {
      if (getState().breathing.saving.status === "failed")
        void dispatch(saveBreathing());
      current.breathing?.end();
      current.breathing?.dispose();
      current.breathing = null;
    }
    dispatch(sessionLeft());
  };
}
