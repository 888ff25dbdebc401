import fc from "fast-check";

import { courseAfter, planMore, replan } from "../change";
import { brokenLimit, cycleMsOf, describeBreath, isHold } from "../pattern";
import { breathOfPlan, endOf, phaseIndexAt } from "../plan";
import { allPulses } from "../pulses";
import {
  anyCues,
  anyPlan,
  anyTaps,
  changesBy,
  planOf,
  SIGH,
} from "./arbitraries";

const RELAX = [4, 7, 8, 0];
const breathAt = (plan, index) =>
  plan.phases.filter(({ breath }) => breath === index);
const tapped = (plan, change, atMs = 0) =>
  replan(plan, atMs, courseAfter(plan, change));

/** Checks each change that any taps make to any session. */
const forEveryChange = (check) =>
  fc.assert(
    fc.property(
      anyPlan(undefined, fc.boolean()),
      anyTaps,
      fc.constantFrom(0, 0, 285_000),
      anyCues,
      (plan, taps, fromMs, cues) => {
        for (const made of changesBy(taps, plan, fromMs)) check(made, cues);
      },
    ),
    { seed: 20, numRuns: 150 },
  );

test("a change keeps the past, and every pulse of a breath in or out that is under way", () => {
  forEveryChange(({ atMs, before, after }, cues) => {
    const index = phaseIndexAt(before, atMs);
    const current = before.phases[index];
    expect(after.phases.slice(0, index)).toEqual(before.phases.slice(0, index));
    const untilMs = isHold(current.kind) ? atMs : endOf(current) - 1;
    const [was, is] = [before, after].map((plan) =>
      JSON.stringify(
        allPulses(
          { ...plan, phases: plan.phases.slice(0, index + 1), marksEnd: false },
          { ...cues, pulses: "full" },
        ).filter((pulse) => pulse.atMs <= untilMs),
      ),
    );
    expect(is).toBe(was);
  });
});

test("after a change the later breaths keep the limits, and the session ends at the first boundary at or after its duration", () => {
  forEveryChange(({ atMs, after }) => {
    const { phases, breaths, totalMs, course } = after;
    const current = phases[phaseIndexAt(after, atMs)].breath;
    for (const index of [current + 1, current + 2, breaths - 1])
      if (index > current && index < breaths)
        expect(brokenLimit(breathAt(after, index))).toBeNull();
    expect(
      phases.every(({ startMs }, i) => startMs === endOf(phases[i - 1])),
    ).toBe(true);
    expect(endOf(phases.at(-1))).toBe(totalMs);
    expect(totalMs).toBeGreaterThanOrEqual(course.minutes * 60_000);
    expect(breathAt(after, breaths - 1)[0].startMs).toBeLessThan(
      course.minutes * 60_000,
    );
  });
});

test("Easier leaves no hold to come, ends one under way within a second, and never lengthens a breath", () => {
  forEveryChange(({ change, atMs, before, after }) => {
    if (change !== "easier") return;
    expect(
      after.phases.filter(
        (phase) => isHold(phase.kind) && endOf(phase) > atMs + 1000,
      ),
    ).toEqual([]);
    expect(
      after.phases.filter(
        ({ kind, startMs }) => isHold(kind) && startMs > atMs,
      ),
    ).toEqual([]);
    // Rounding up may add a millisecond to each phase of a breath that is at its shortest.
    expect(cycleMsOf(breathOfPlan(after))).toBeLessThanOrEqual(
      cycleMsOf(breathOfPlan(before)) + 3,
    );
  });
});

test("Deeper undoes Easier, and Add a minute changes no pattern", () => {
  forEveryChange(({ change, atMs, before, after }) => {
    const undone = change === "easier" ? tapped(after, "deeper", atMs) : after;
    if (change !== "deeper")
      expect(breathOfPlan(undone)).toEqual(breathOfPlan(before));
  });
});

test.each([
  [RELAX, ["4-8", "3.2-6.4", "2.56-5.12", "2.05-4.1", "2-4"]],
  [
    [4, 4, 4, 4],
    ["4-4", "3.2-3.2", "3-3"],
  ],
  [SIGH, ["2.4+1.2-6", "1.92+1-4.8", "1.54+1-3.84", "1.52+1-3.48"]],
  [
    [1.5, 0, 8, 0],
    ["1.5-6.4", "1.5-5.12", "1.5-4.5"],
  ],
  [[2, 4, 2, 0], ["3-3"]],
  [[3, 0, 3, 0], []],
])("Easier takes %j through %j, and no further", (seconds, expected) => {
  let plan = planOf(seconds, 1);
  expect(courseAfter(plan, "deeper")).toBeNull();
  const shown = [];
  while (courseAfter(plan, "easier"))
    shown.push(describeBreath(breathOfPlan((plan = tapped(plan, "easier")))));
  expect(shown).toEqual(expected);
});

test.each([
  [2000, "4-8"],
  [4000, "4-1-8"],
  [6000, "4-2.9-8"],
  [10_500, "4-7-8"],
  [12_000, "4-7-8"],
])(
  "Easier %i ms into Reset makes that breath %s, and the next 4-8",
  (atMs, first) => {
    const plan = tapped(planOf(RELAX, 1), "easier", atMs);
    expect([0, 1].map((i) => describeBreath(breathAt(plan, i)))).toEqual([
      first,
      "4-8",
    ]);
  },
);

test("with no holds, Easier begins with the next breath", () => {
  const plan = tapped(planOf([5, 0, 5, 0], 1), "easier", 1000);
  expect([0, 1].map((i) => describeBreath(breathAt(plan, i)))).toEqual([
    "5-5",
    "4-4",
  ]);
});

test("Add a minute gives the plan that one more minute would have, up to 60", () => {
  expect(tapped(planOf(RELAX, 1), "addMinute", 75_999)).toEqual(
    planOf(RELAX, 2),
  );
  expect(tapped(planOf(RELAX, 59), "addMinute").totalMs).toBe(3_610_000);
  expect(courseAfter(planOf(RELAX, 60), "addMinute")).toBeNull();
});

test("Add a minute for sleep puts the fade off to the new end", () => {
  const plan = tapped(
    planOf([5, 0, 5, 0], 2, { forSleep: true }),
    "addMinute",
    5000,
  );
  expect(plan).toEqual(planOf([5, 0, 5, 0], 3, { forSleep: true }));
});

describe("Breathe more goes on at the pace reached", () => {
  const eased = planOf(RELAX, 3, { easeIn: true });
  const firstBreaths = (plan) =>
    [0, 1, 2].map((i) => describeBreath(breathAt(plan, i)));

  test.each([
    ["after Ease in", eased, eased.totalMs, ["4-7-8", "4-7-8", "4-7-8"]],
    [
      "part of the way through it",
      eased,
      25_000,
      ["3-5.25-6", "3.5-6.13-7", "4-7-8"],
    ],
    ["after Easier", tapped(eased, "easier"), 170_000, ["4-8", "4-8", "4-8"]],
  ])("%s", (_, plan, reachedMs, expected) => {
    expect(firstBreaths(planMore(plan, reachedMs, 3))).toEqual(expected);
  });
});
