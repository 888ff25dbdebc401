import fc from "fast-check";

import { BADGE_CODES } from "../../vocabulary";
import { mergeBadges, newBadges } from "../badges";

const NOW = new Date("2027-03-10T08:00:00Z");
const NOTHING = { sessions: [], bestStreak: 0, reflections: 0, checkIns: 0 };
const earned = (practice) =>
  newBadges([], { ...NOTHING, ...practice }, NOW).map(({ code }) => code);
const one = (kind, durationS) => ({
  sessions: [{ kind, durationS, completed: false }],
});

test.each([
  ["first_breath", one("breathe", 59), one("breathe", 60)],
  ["first_breath", one("sound", 60), one("breathe", 60)],
  ["streak_3", { bestStreak: 2 }, { bestStreak: 3 }],
  ["streak_7", { bestStreak: 6 }, { bestStreak: 7 }],
  ["streak_30", { bestStreak: 29 }, { bestStreak: 30 }],
  ["minutes_100", one("sound", 5999), one("sound", 6000)],
  ["reflections_10", { reflections: 9 }, { reflections: 10 }],
  ["checkins_30", { checkIns: 29 }, { checkIns: 30 }],
])("%s isn't earned by %j, and is by %j", (code, short, enough) => {
  expect(earned(short)).not.toContain(code);
  expect(earned(enough)).toContain(code);
});

test("each badge is awarded once and kept, however the counts rise and fall", () => {
  const practices = fc.array(
    fc.record({
      bestStreak: fc.nat(35),
      reflections: fc.nat(15),
      checkIns: fc.nat(35),
    }),
  );
  fc.assert(
    fc.property(practices, (history) => {
      let held = [];
      const awarded = [];
      for (const practice of history) {
        const fresh = newBadges(held, { ...NOTHING, ...practice }, NOW);
        awarded.push(...fresh.map(({ code }) => code));
        held = mergeBadges(held, fresh);
      }
      const due = [...new Set(history.flatMap(earned))].sort();
      expect(awarded.sort()).toEqual(due);
      expect(held.map(({ code }) => code).sort()).toEqual(due);
    }),
  );
});

test("a merge keeps each badge's earliest time, in either order", () => {
  const badges = fc.array(
    fc.record({
      code: fc.constantFrom(...BADGE_CODES),
      earnedAt: fc.nat().map((ms) => new Date(ms).toISOString()),
    }),
  );
  fc.assert(
    fc.property(badges, badges, (a, b) => {
      const merged = mergeBadges(a, b);
      expect(merged).toEqual(mergeBadges(b, a));
      for (const { code, earnedAt } of [...a, ...b])
        expect(
          merged.find((badge) => badge.code === code)!.earnedAt <= earnedAt,
        ).toBe(true);
    }),
  );
});
