import fc from "fast-check";

import { courseAfter } from "../change";
import { COUNT_IN_MS } from "../pacing";
import { Pacer } from "../pacer";
import { allPulses, PULSE_STYLES } from "../pulses";
import { anyCues, anyPlan, anyTaps, planOf } from "./arbitraries";

const START = 12_345.5;
const RELAX = [4, 7, 8, 0];

/** A pacer on a clock that the test moves. Times are counted from its start. */
function rig(plan = planOf(RELAX, 1), lateBy = () => 0, style = "full") {
  let now = START;
  const timers = new Set<{ at: number; callback(): void }>();
  const played: number[] = [];
  const paces = [];
  const planned = allPulses(plan, { pulses: style }).map(({ atMs }) => atMs);
  const elapsed = () => Math.round((now - START) * 1000) / 1000;

  const clock = {
    now: () => now,
    after(delayMs, callback) {
      if (timers.size > 0) throw new Error("The pacer set a second timer.");
      const timer = { at: now + Math.max(0.2, delayMs + lateBy()), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  const pacer = new Pacer(plan, clock, {
    cue: ({ due }) => due && played.push(elapsed()),
    pacingChanged: (pacing) => paces.push({ ...pacing, at: elapsed() }),
    planChanged() {},
  });
  pacer.setFeel({ pulses: style });

  function runTo(atMs) {
    for (
      let [timer] = timers;
      timer && timer.at <= Math.max(now, START + atMs) + 1e-6;
      [timer] = timers
    ) {
      timers.delete(timer);
      now = Math.max(now, timer.at);
      timer.callback();
    }
    now = Math.max(now, START + atMs);
  }
  /** Time passes, and no timer fires. */
  const stall = (ms) => (now += ms);
  return {
    pacer,
    played,
    planned,
    paces,
    timers,
    runTo,
    stall,
    last: () => paces.at(-1),
  };
}

const gapsOf = (times) => times.slice(1).map((time, i) => time - times[i]);

test("on an exact clock every pulse is on its time, and the plan runs out once", () => {
  fc.assert(
    fc.property(anyPlan(), fc.constantFrom(...PULSE_STYLES), (plan, style) => {
      const { pacer, played, planned, paces, timers, runTo } = rig(
        plan,
        undefined,
        style,
      );
      pacer.play(0);
      runTo(plan.totalMs + 5000);
      expect(played.join()).toBe(planned.join());
      expect(paces.filter(({ status }) => status === "finished")).toMatchObject(
        [{ completed: true, furthestMs: plan.totalMs, at: plan.totalMs }],
      );
      expect(new Set(paces.flatMap(({ phase }) => phase ?? [])).size).toBe(
        plan.phases.length,
      );
      expect(paces.length / (plan.totalMs / 1000)).toBeLessThan(2);
      expect(timers.size).toBe(0);
    }),
    { numRuns: 40 },
  );
});

test("an hour with late and early timers ends with no accumulated error", () => {
  fc.assert(
    fc.property(
      anyPlan(fc.constant(60)),
      fc.array(fc.integer({ min: -3, max: 40 }), {
        minLength: 7,
        maxLength: 31,
      }),
      (plan, delays) => {
        let timer = 0;
        const { pacer, played, planned, runTo, last } = rig(
          plan,
          () => delays[timer++ % delays.length],
        );
        pacer.play(0);
        runTo(plan.totalMs + 5000);
        expect(played).toHaveLength(planned.length);
        expect(
          played.filter(
            (at, i) => at - planned[i] < -1.01 || at - planned[i] > 41,
          ),
        ).toEqual([]);
        expect(last().at - plan.totalMs).toBeLessThanOrEqual(41);
      },
    ),
    { numRuns: 15 },
  );
});

test("whatever the stalls, no two pulses are played under 100 ms apart", () => {
  fc.assert(
    fc.property(
      anyPlan(fc.constant(1)),
      fc.array(fc.oneof(fc.nat(120), fc.nat(1900)), {
        minLength: 5,
        maxLength: 40,
      }),
      (plan, delays) => {
        let timer = 0;
        const { pacer, played, runTo, last } = rig(
          plan,
          () => delays[timer++ % delays.length],
        );
        pacer.play(0);
        runTo(plan.totalMs + 10_000);
        expect(Math.min(...gapsOf(played))).toBeGreaterThanOrEqual(100);
        expect(last()).toMatchObject({ status: "finished", completed: true });
      },
    ),
    { numRuns: 300 },
  );
});

test("a 300 ms stall anywhere drops late pulses, keeps a hold's tap, and leaves the rest on their times", () => {
  for (let from = 0; from < 19_000; from += 13) {
    const { pacer, played, planned, runTo, stall } = rig();
    pacer.play(0);
    runTo(from);
    stall(300);
    runTo(80_000);
    const end = from + 300;
    const missed = planned.filter((at) => at > from && at < end);
    expect(played.filter((at) => at !== end)).toEqual(
      planned.filter((at) => !missed.includes(at) && at !== end),
    );
    const madeUp = played.filter(
      (at) => at === end && !planned.includes(end),
    ).length;
    if (missed.includes(4000)) expect(madeUp).toBe(1);
    else
      expect(madeUp).toBeLessThanOrEqual(
        missed.some((at) => end - at <= 100) ? 1 : 0,
      );
  }
});

test("the count-in is three ticks, and isn't counted", () => {
  const { pacer, played, paces, runTo, last } = rig();
  pacer.play(COUNT_IN_MS);
  runTo(2999);
  expect(played).toEqual([0, 1000, 2000]);
  expect(
    paces.map(({ secondsToGo, furthestMs }) => [secondsToGo, furthestMs]),
  ).toEqual([
    [3, 0],
    [2, 0],
    [1, 0],
  ]);
  runTo(90_000);
  expect(played[3]).toBe(3000);
  expect(last()).toMatchObject({ at: 79_000, furthestMs: 76_000 });
});

test("a pause mid-exhale is silent at once, and Resume counts in and begins that breath again", () => {
  const { pacer, played, planned, timers, runTo, last } = rig();
  pacer.play(0);
  runTo(33_000);
  pacer.pause("member");
  expect(timers.size).toBe(0);
  played.length = 0;
  runTo(633_000);
  expect(last()).toMatchObject({ status: "paused", positionMs: 33_000 });

  pacer.play(COUNT_IN_MS);
  runTo(640_000);
  expect(last()).toMatchObject({
    status: "running",
    positionMs: 23_000,
    furthestMs: 33_000,
  });
  runTo(800_000);
  expect(played).toEqual(
    [633_000, 634_000, 635_000].concat(
      planned.filter((at) => at >= 19_000).map((at) => at - 19_000 + 636_000),
    ),
  );
  expect(last()).toMatchObject({ completed: true, furthestMs: 76_000 });
});

test("pauses never add time, however many there are", () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(25_000), fc.nat(600_000)), {
        minLength: 1,
        maxLength: 8,
      }),
      (stretches) => {
        const { pacer, runTo, last } = rig(planOf(RELAX, 10));
        let [at, position, furthest] = [0, 0, 0];
        for (const [playedMs, pausedMs] of stretches) {
          pacer.play(COUNT_IN_MS);
          runTo((at += playedMs));
          pacer.pause("member");
          runTo((at += pausedMs));
          position =
            position -
            (position % 19_000) +
            Math.max(0, playedMs - COUNT_IN_MS);
          furthest = Math.max(furthest, position);
        }
        pacer.end();
        expect(last()).toMatchObject({
          status: "finished",
          completed: false,
          furthestMs: furthest,
        });
      },
    ),
  );
});

test.each([
  [
    "its timer",
    ({ runTo }) => runTo(60_000),
    { status: "paused", cause: "frozen" },
  ],
  [
    "the news that the app was left",
    ({ pacer }) => pacer.pause("away"),
    { status: "paused", cause: "away" },
  ],
  [
    "a tap on End",
    ({ pacer }) => pacer.end(),
    { status: "finished", completed: false },
  ],
])(
  "frozen for 8 s and woken by %s, it stands where it froze, with no burst",
  (_, wake, expected) => {
    const session = rig();
    session.pacer.play(0);
    session.runTo(30_000);
    const pulses = session.played.length;
    session.stall(8000);
    wake(session);
    expect(session.last()).toMatchObject({ ...expected, furthestMs: 30_000 });
    expect(session.played).toHaveLength(pulses);
  },
);

test("a freeze across the end doesn't complete the session", () => {
  const { pacer, runTo, stall, last } = rig();
  pacer.play(0);
  runTo(72_000);
  stall(8000);
  runTo(90_000);
  expect(last().status).toBe("paused");
  expect(last().furthestMs).toBeGreaterThan(71_000);
  expect(last().furthestMs).toBeLessThanOrEqual(72_000);
});

test.each([
  [-1, false],
  [0, true],
  [20, true],
])(
  "End %i ms from the last breath's end finishes once, completed: %s",
  (offset, completed) => {
    const { pacer, paces, runTo, stall } = rig();
    pacer.play(0);
    runTo(75_900);
    stall(100 + offset);
    pacer.end();
    pacer.end();
    pacer.play(0);
    runTo(90_000);
    expect(paces.filter(({ status }) => status === "finished")).toMatchObject([
      { completed },
    ]);
    expect(paces.at(-1).status).toBe("finished");
  },
);

test("a change of pulses mid-breath repeats none and plays the new ones from there", () => {
  fc.assert(
    fc.property(anyPlan(fc.constant(1)), fc.nat(59_000), (plan, atMs) => {
      const { pacer, played, runTo } = rig(plan, undefined, "off");
      pacer.play(0);
      runTo(atMs);
      pacer.setFeel({ pulses: "sparse" });
      runTo(plan.totalMs + 5000);
      expect(played).toEqual(
        allPulses(plan, { pulses: "sparse" })
          .map((pulse) => pulse.atMs)
          .filter((at) => at > atMs),
      );
    }),
  );
});

describe("a change of course", () => {
  function tap(pacer, change) {
    const course = courseAfter(pacer.plan, change);
    if (course) pacer.setCourse(course);
  }

  test("after any taps, each pulse of the final plan was played once and on its time, and each phase was reported", () => {
    fc.assert(
      fc.property(
        anyPlan(fc.constantFrom(1, 6)),
        anyTaps,
        anyCues,
        (plan, taps, cues) => {
          const { pacer, played, paces, runTo, last } = rig(plan);
          const feel = { ...cues, pulses: "full" };
          pacer.setFeel(feel);
          pacer.play(COUNT_IN_MS);
          let atMs = 0;
          for (const { change, waitMs } of taps) {
            runTo((atMs += waitMs));
            tap(pacer, change);
          }
          runTo(1_200_000);
          const { totalMs, phases } = pacer.plan;
          expect(played.slice(3).join()).toBe(
            allPulses(pacer.plan, feel)
              .map((pulse) => pulse.atMs + COUNT_IN_MS)
              .join(),
          );
          const reported = new Map(
            paces.flatMap(({ phase }) =>
              phase ? [[phase.startMs, phase.durationMs]] : [],
            ),
          );
          expect([...reported].join()).toBe(
            phases
              .map(({ startMs, durationMs }) => [startMs, durationMs])
              .join(),
          );
          expect(last()).toMatchObject({
            completed: true,
            furthestMs: totalMs,
            at: totalMs + COUNT_IN_MS,
          });
        },
      ),
      { seed: 20, numRuns: 150 },
    );
  });

  test("with pauses among the taps, it finishes once, at the length of its final plan", () => {
    fc.assert(
      fc.property(
        anyPlan(fc.constant(1)),
        anyTaps,
        fc.infiniteStream(fc.boolean()),
        (plan, taps, pauses) => {
          const { pacer, paces, runTo } = rig(plan);
          pacer.play(0);
          let atMs = 0;
          for (const { change, waitMs } of taps) {
            runTo((atMs += waitMs));
            if (pauses.next().value) pacer.pause("member");
            tap(pacer, change);
            if (pauses.next().value) pacer.pause("member");
            pacer.play(COUNT_IN_MS);
          }
          runTo(2_000_000);
          expect(
            paces.filter(({ status }) => status === "finished"),
          ).toMatchObject([
            { completed: true, furthestMs: pacer.plan.totalMs },
          ]);
        },
      ),
      { seed: 20, numRuns: 150 },
    );
  });

  test.each([
    ["before", 25_000, 25_500],
    ["during", 26_000, 25_500],
  ])(
    "Easier %s a pause takes the hold out of the breath that is begun again",
    (_, tapMs, pauseMs) => {
      const { pacer, runTo, last } = rig();
      pacer.play(0);
      for (const atMs of [tapMs, pauseMs].sort()) {
        runTo(atMs);
        if (atMs === tapMs) tap(pacer, "easier");
        else pacer.pause("member");
      }
      expect(last().status).toBe("paused");
      runTo(30_000);
      pacer.play(COUNT_IN_MS);
      runTo(37_000);
      expect(last().phase).toMatchObject({ kind: "exhale", startMs: 23_000 });
    },
  );
});

describe("with the tones keeping time", () => {
  test("tones that lag move the later pulses with them, and repeat none", () => {
    const { pacer, played, planned, paces, runTo } = rig();
    pacer.play(0);
    runTo(4020);
    pacer.anchor(START + 80);
    runTo(90_000);
    expect(played).toEqual(planned.map((at) => (at > 4020 ? at + 80 : at)));
    expect(Math.min(...gapsOf(paces.map(({ positionMs }) => positionMs)))).toBe(
      0,
    );
  });

  test("a late timer is no freeze, and the next report joins with no burst", () => {
    const { pacer, played, runTo, stall, last } = rig();
    pacer.setTimekeeper("both");
    pacer.play(0);
    runTo(1000);
    stall(30_000);
    played.length = 0;
    runTo(31_100);
    pacer.anchor(START);
    expect(last()).toMatchObject({ status: "running", positionMs: 31_100 });
    expect(played.length).toBeLessThanOrEqual(1);
  });

  test("with reports alone it sets no timer, and time without a report isn't earned", () => {
    const { pacer, timers, stall, last } = rig();
    pacer.play(0);
    pacer.setTimekeeper("tones");
    stall(20_000);
    pacer.anchor(START);
    expect(timers.size).toBe(0);
    stall(600_000);
    pacer.end();
    expect(last()).toMatchObject({ completed: false, furthestMs: 20_000 });
  });
});
