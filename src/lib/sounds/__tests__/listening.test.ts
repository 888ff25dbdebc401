import fc from "fast-check";

import { withinLimit } from "../eviction";
import { ListeningLog, LONGEST_PAUSE_MS } from "../listeningLog";
import { FADE_MS, fadeAt } from "../sleepTimer";

function listener() {
  let ids = 0;
  let now = Date.UTC(2026, 0, 1);
  const kept = { saved: [], checkpoints: [], counts: true };
  const log = new ListeningLog("rain", {
    newId: () => String(++ids),
    counts: () => kept.counts,
    checkpoint: (session) => kept.checkpoints.push(session),
    save: (session) => kept.saved.push(session),
  });
  function spend(sounding, seconds, stepS = 1) {
    log.report(sounding, now);
    for (let left = seconds; left > 0; left -= stepS)
      log.report(sounding, (now += stepS * 1000));
  }
  return { log, kept, spend };
}

describe("the listening log", () => {
  test("holds exactly the time that sounded outside a breathing session", () => {
    const span = fc.tuple(
      fc.boolean(),
      fc.boolean(),
      fc.integer({ min: 1, max: 40 }),
    );
    fc.assert(
      fc.property(fc.array(span, { maxLength: 12 }), (spans) => {
        const { log, kept, spend } = listener();
        let expected = 0;
        for (const [sounding, counts, seconds] of spans) {
          kept.counts = counts;
          spend(sounding, seconds);
          if (sounding && counts) expected += seconds;
        }
        log.close(false);
        expect(kept.saved.map(({ durationS }) => durationS)).toEqual(
          expected ? [expected] : [],
        );
      }),
    );
  });

  test("leaves out time in which the device slept", () => {
    const { log, kept, spend } = listener();
    spend(true, 10);
    spend(true, 300, 300);
    log.close(true);
    expect(kept.saved).toMatchObject([{ durationS: 10, completed: true }]);
  });

  test("goes on after a short pause, and starts anew after a long one", () => {
    const { log, kept, spend } = listener();
    for (const pauseS of [60, LONGEST_PAUSE_MS / 1000 + 1, 0]) {
      spend(true, 20);
      spend(false, pauseS);
    }
    log.close(false);
    expect(kept.saved).toMatchObject([
      { id: "1", durationS: 40 },
      { id: "2", durationS: 20 },
    ]);
    expect(kept.checkpoints.map(({ durationS }) => durationS)).toEqual([
      15, 30, 15,
    ]);
  });
});

test("the fade falls steadily from full to silence at the deadline", () => {
  const timer = { minutes: 15, endsAt: 0 };
  expect(
    [-FADE_MS * 2, -FADE_MS, -FADE_MS / 2, 0, 5].map((now) =>
      fadeAt(timer, now),
    ),
  ).toEqual([1, 1, 0.25, 0, 0]);
  expect(fadeAt(null, 5)).toBe(1);
});

test("eviction removes the fewest of the least recently played, and never the playing track", () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 60 }), {
    minLength: 1,
    maxLength: 10,
  });
  fc.assert(
    fc.property(sizes, fc.nat(), fc.nat(200), (bytes, pick, limit) => {
      const oldestFirst = bytes.map((sizeBytes, age) => ({
        soundId: String(age),
        filePath: String(age),
        sizeBytes,
        lastPlayedAt: new Date(age * 1000).toISOString(),
      }));
      const playing = oldestFirst[pick % bytes.length];
      const others = oldestFirst.filter((sound) => sound !== playing);
      while (
        others.length > 0 &&
        others.reduce(
          (sum, { sizeBytes }) => sum + sizeBytes,
          playing.sizeBytes,
        ) > limit
      )
        others.shift();
      expect(new Set(withinLimit(oldestFirst, playing.soundId, limit))).toEqual(
        new Set([playing, ...others]),
      );
    }),
  );
});
