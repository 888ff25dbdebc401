import fc from "fast-check";

import { MOOD_TAGS } from "../../vocabulary";
import { mergeCheckInEdits } from "../checkInEdits";

const FIELDS = {
  mood: fc.integer({ min: 1, max: 5 }),
  tags: fc.subarray([...MOOD_TAGS]),
  note: fc.constantFrom("", "a", "b", "c"),
};
const checkIn: fc.Arbitrary<any> = fc.record({
  ...FIELDS,
  otherNotes: fc.subarray(["x", "y"]),
});
const change = fc.record(FIELDS, { requiredKeys: [] });

const content = ({ mood, tags, note, otherNotes }) => ({
  mood,
  tags: [...tags].sort(),
  note,
  otherNotes,
});

test("edits of different fields each change only their own, and don't clash", () => {
  fc.assert(
    fc.property(checkIn, change, change, (base, mine, other) => {
      const theirs = Object.fromEntries(
        Object.entries(other).filter(([field]) => !(field in mine)),
      );
      const merged = mergeCheckInEdits(
        { ...base, ...mine },
        { ...base, ...theirs },
        base,
      );
      expect(content(merged.checkIn)).toEqual(
        content({ ...base, ...mine, ...theirs }),
      );
      expect(merged.clashed).toBe(false);
    }),
  );
});

test("the same edit on both sides is that edit", () => {
  fc.assert(
    fc.property(checkIn, checkIn, (base, edit) => {
      const merged = mergeCheckInEdits(edit, edit, base);
      expect([content(merged.checkIn), merged.clashed]).toEqual([
        content(edit),
        false,
      ]);
    }),
  );
});

test("whatever either side wrote is kept, with or without the version that they began from", () => {
  fc.assert(
    fc.property(
      fc.option(checkIn, { nil: undefined }),
      checkIn,
      checkIn,
      (base, mine, theirs) => {
        const { note, otherNotes, tags } = mergeCheckInEdits(
          mine,
          theirs,
          base,
        ).checkIn;
        for (const edit of [mine, theirs]) {
          if (edit.note && edit.note !== base?.note)
            expect([note, ...otherNotes]).toContain(edit.note);
          for (const tag of edit.tags)
            if (!base?.tags.includes(tag)) expect(tags).toContain(tag);
        }
      },
    ),
  );
});

test.each([
  [{ mood: 1 }, { mood: 5 }, { mood: 1 }],
  [
    { note: "Mine" },
    { note: "Theirs" },
    { note: "Mine", otherNotes: ["Theirs"] },
  ],
  [{ note: "" }, { note: "Theirs" }, { note: "Theirs" }],
  [{ tags: [] }, { tags: ["work", "sleep"] }, { tags: ["sleep"] }],
])("%j clashes with %j, and gives %j", (mine, theirs, expected) => {
  const base: any = { mood: 3, tags: ["work"], note: "Base", otherNotes: [] };
  expect(
    mergeCheckInEdits({ ...base, ...mine }, { ...base, ...theirs }, base),
  ).toEqual({
    checkIn: { ...base, ...expected },
    clashed: true,
  });
});
