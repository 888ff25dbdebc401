import fc from "fast-check";

import { compareRevisions, nextRevision } from "../revision";

const writer = fc.constantFrom("a", "b", "c", "constructor");
const revision = fc.dictionary(writer, fc.integer({ min: 1, max: 3 }));

test.each([
  [{}, {}, "same"],
  [{ a: 2 }, { a: 1 }, "newer"],
  [{ a: 1 }, { a: 1, b: 1 }, "older"],
  [{ a: 2 }, { a: 1, b: 1 }, "diverged"],
])("%j against %j is %s", (a, b, standing) => {
  expect(compareRevisions(a, b)).toBe(standing);
});

test("a comparison reads the same from either side", () => {
  const mirror = {
    same: "same",
    newer: "older",
    older: "newer",
    diverged: "diverged",
  };
  fc.assert(
    fc.property(
      revision,
      revision,
      (a, b) => compareRevisions(b, a) === mirror[compareRevisions(a, b)],
    ),
  );
});

test("an edit is newer than each of its parents", () => {
  fc.assert(
    fc.property(writer, fc.array(revision), (who, parents) =>
      parents.every(
        (parent) =>
          compareRevisions(nextRevision(who, ...parents), parent) === "newer",
      ),
    ),
  );
});

test("two writers' edits of one parent have diverged", () => {
  fc.assert(
    fc.property(
      revision,
      (parent) =>
        compareRevisions(
          nextRevision("a", parent),
          nextRevision("b", parent),
        ) === "diverged",
    ),
  );
});
