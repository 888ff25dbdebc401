import fc from "fast-check";

import { FIRST_PACE } from "../myPace";
import { editPace, paceFormOf, parseTenths, stepPace } from "../myPaceForm";
import { breathOf, describeBreath, isValidPattern } from "../pattern";

const first = paceFormOf(FIRST_PACE);
const shown = ({ pattern }) => describeBreath(breathOf(pattern));

test.each([
  "4.4",
  "4,4",
  " 4.40 ",
  "04.4 s",
  "4.4 Seconds",
  "４．４",
  "٤٫٤",
  "४.४",
])("%j is read as 4.4", (typed) => expect(parseTenths(typed)).toBe(4.4));

test.each(["", ".", "4.44", "4,400", "4 4", "4.4.4", "1e1", "four"])(
  "%j is no length",
  (typed) =>
    expect(editPace(first, "inhaleS", typed).problem.message).toMatch(
      /steps of 0\.1/,
    ),
);

test("5.5 breaths a minute gives 4.4-6.5, and a phase sets the rate", () => {
  expect(shown(editPace(first, "rate", "5,5"))).toBe("4.4-6.5");
  expect(editPace(first, "exhaleS", "8").texts.rate).toBe("5");
});

/** Types each text a key at a time, over what the field held. */
const typeKeys = (...entries) =>
  entries.reduce(
    (form, [field, text]) =>
      ["", ...text].reduce(
        (typed, _, length) => editPace(typed, field, text.slice(0, length)),
        form,
      ),
    first,
  );

test("a rate scales the phases that are shown, never a half-typed number", () => {
  const form = typeKeys(["inhaleS", "50"], ["exhaleS", "50"], ["rate", "5.5"]);
  expect(shown(form)).toBe("5.5-5.5");
});

test.each(["5x", "-5", ""])(
  "a rate leaves the problem of an inhale of %j",
  (text) => {
    const { problem } = typeKeys(["inhaleS", text]);
    expect(typeKeys(["inhaleS", text], ["rate", "5.5"])).toMatchObject({
      pattern: null,
      problem,
    });
  },
);

test.each(["hold1S", "hold2S"])("a blank %s is 0", (hold) => {
  const form = typeKeys([hold, " "], ["inhaleS", "5"], ["exhaleS", "8"]);
  expect(shown(form)).toBe("5-8");
});

test("stepping the rate away and back returns to the same pace", () => {
  let form = first;
  for (const direction of [-1, 1])
    for (let steps = 0; steps < 37; steps++)
      form = stepPace(form, "rate", direction);
  expect(form.pattern).toEqual(FIRST_PACE);
});

test("a hold steps between none and its shortest", () => {
  const held = stepPace(first, "hold1S", 1);
  expect(
    [held, stepPace(held, "hold1S", 1), stepPace(held, "hold1S", -1)].map(
      shown,
    ),
  ).toEqual(["4-1-6", "4-1.1-6", "4-6"]);
});

test.each([
  ["inhaleS", "1.4", "An inhale lasts 1.5 to 30 seconds."],
  ["inhaleS", "-4", "An inhale lasts 1.5 to 30 seconds."],
  ["exhaleS", "30,1", "An exhale lasts 1.5 to 30 seconds."],
  ["hold2S", "0.5", "A hold lasts 0, or 1 to 30 seconds."],
  ["exhaleS", "1.9", "A whole breath lasts at least 6 seconds."],
  ["rate", "11", "Choose more than 0 and at most 10 breaths a minute."],
  ["rate", "1", "An exhale lasts 1.5 to 30 seconds."],
])("%s of %s names its limit", (field, typed, message) => {
  expect(editPace(first, field, typed)).toMatchObject({
    pattern: null,
    problem: { field, message },
  });
});

test("whatever is typed or stepped, there is a problem, or a valid pace in tenths that is the one shown", () => {
  const field = fc.constantFrom(...Object.keys(first.texts));
  const input = fc.oneof(
    fc.constantFrom(1, -1),
    fc.nat(120).map((tenths) => String(tenths / 10)),
    fc.string({ maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(field, input)), (edits) => {
      const { texts, pattern, problem } = edits.reduce(
        (form, [name, value]) =>
          (typeof value === "string" ? editPace : stepPace)(form, name, value),
        first,
      );
      expect(problem === null).toBe(
        pattern !== null && isValidPattern(pattern),
      );
      for (const [name, seconds] of Object.entries(pattern ?? {}))
        expect(parseTenths(texts[name].trim() || "0")).toBe(seconds);
    }),
    { numRuns: 1000 },
  );
});
