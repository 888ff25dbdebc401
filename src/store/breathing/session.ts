import { randomUUID } from "expo-crypto";

import { planMore, type Change } from "@/src/lib/breathing/change";
import {
  COUNT_IN_MS,
  isWorthSaving,
  phaseOf,
  type Pacing,
  type PauseCause,
} from "@/src/lib/breathing/pacing";
import { breathOf, describeBreath } from "@/src/lib/breathing/pattern";
import {
  breathOfPlan,
  breathsBefore,
  planSession,
  type Plan,
} from "@/src/lib/breathing/plan";
import { localDateOf } from "@/src/lib/calendar";
import { messageOf } from "@/src/lib/errors";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import type { Session } from "@/src/lib/schemas/records";
import { LiveSession } from "@/src/services/breathing/liveSession";

import {
  selectBreathLength,
  selectEaseIn,
  selectIsBreathing,
} from "./selectors";
import { checkpointSession, finishSession } from "../records/checkpoints";
import {
  breathingSettingsChanged,
  lessonGiven,
} from "../slices/breathingSettingsSlice";
import {
  pacingChanged,
  planChanged,
  savingChanged,
  sessionBegun,
  sessionLeft,
  tonesFailedChanged,
  type Programme,
  type SessionSetup,
} from "../slices/breathingSlice";
import type { AppThunk, RootState } from "../types";

/** Null while there is nothing to save. */
export function sessionOf(
  { record, ritual }: SessionSetup,
  pacing: Pacing,
): Omit<Session, "userId"> | null {
  if (!isWorthSaving(pacing)) return null;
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

function followPacing(pacing: Pacing): AppThunk {
  return (dispatch, getState) => {
    const { setup, pacing: before, dimmed, inView } = getState().breathing;
    if (!setup) return;
    const [phase, phaseBefore] = [phaseOf(pacing), phaseOf(before)];
    const onlyTheSecondIsNew =
      phase !== null &&
      phase.startMs === phaseBefore?.startMs &&
      phase.durationMs === phaseBefore.durationMs &&
      isWorthSaving(pacing) === isWorthSaving(before);
    // The store isn't told of each second while the screen is dimmed or out of view.
    if (onlyTheSecondIsNew && (dimmed || !inView)) return;
    dispatch(pacingChanged(pacing));

    const session = sessionOf(setup, pacing);
    if (pacing.status === "finished") {
      if (setup.teaches && breathsBefore(setup.plan, pacing.furthestMs) > 0)
        dispatch(lessonGiven());
      void dispatch(saveBreathing());
    } else if (session && !onlyTheSecondIsNew)
      dispatch(checkpointSession(session));
  };
}

const titleOf = (ritual: Ritual, plan: Plan): string =>
  `${ritual.name} · ${describeBreath(breathOfPlan(plan))}`;

function begin(programme: Programme, countInMs: number): AppThunk {
  return (dispatch, getState, { account }) => {
    const { breathingSettings, progress } = getState();
    const start = new Date(Date.now() + countInMs);
    const setup = {
      ...programme,
      title: titleOf(programme.ritual, programme.plan),
      record: {
        id: randomUUID(),
        startedAt: start.toISOString(),
        localDate: localDateOf(start),
      },
      // A practised member needs no lesson on a new device.
      teaches:
        breathingSettings.lessonsLeft > 0 &&
        !programme.forSleep &&
        !progress.badges.some(({ code }) => code === "minutes_100"),
    };
    dispatch(sessionBegun(setup));
    account.breathing?.dispose();
    account.breathing = new LiveSession(setup.plan, breathingSettings, {
      pacingChanged: (pacing) => dispatch(followPacing(pacing)),
      planChanged: (plan) =>
        dispatch(planChanged({ plan, title: titleOf(setup.ritual, plan) })),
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
  const easeIn = selectEaseIn(state, ritual.id);
  return {
    ritual,
    plan: planSession(breath, minutes, { easeIn, forSleep }),
    minutes,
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

/** The chosen duration again, at once and at the pace reached, as a session of its own. */
export function breatheMore(): AppThunk {
  return (dispatch, getState) => {
    const { setup, pacing } = getState().breathing;
    if (!setup || pacing?.status !== "finished") return;
    const plan = planMore(setup.plan, pacing.furthestMs, setup.minutes);
    dispatch(begin({ ...setup, plan }, 0));
  };
}

const changing =
  (change: Change) =>
  (): AppThunk =>
  (_dispatch, _getState, { current }) =>
    current?.breathing?.change(change);

export const makeEasier = changing("easier");
export const makeDeeper = changing("deeper");
export const addMinute = changing("addMinute");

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

/** Home has said that the end of this subscription changed Reset. It says so again only for a later one. */
export function noteResetLapse(): AppThunk {
  return (dispatch, getState) => {
    const toldOfLapse = getState().entitlement.value?.expiresAt ?? null;
    dispatch(breathingSettingsChanged({ toldOfLapse }));
  };
}
