import { setImmediate as settle } from "node:timers/promises";

import fc from "fast-check";

import { aDevice, take } from "./device";

const NOTHING = { rows: [], drafts: [], files: [] };

test("what is typed during a save is left for the next one", async () => {
  const { open, stored } = aDevice();
  const editor = open();
  editor.write({ body: "One" });
  const saving = editor.save();
  await Promise.resolve();
  editor.write({ body: "One two" });
  await saving;
  expect(editor.state.dirty).toBe(true);
  await editor.save();
  expect(stored().rows).toMatchObject([{ body: "One two" }]);
});

test("text past a limit stays a draft, while its voice note is recorded with the last text that fitted", async () => {
  const { open, stored } = aDevice();
  const editor = open();
  editor.write({ title: "Fits" });
  await editor.save();
  editor.write({ title: "x".repeat(81) });
  await editor.addVoice(take(1));
  await settle();
  expect(stored()).toMatchObject({
    rows: [{ title: "Fits", voiceDurationS: 3 }],
    drafts: [{ title: "x".repeat(81), take: null }],
    files: [101],
  });
});

test("a recording outlasts a full disk, a missing encoder and a restart", async () => {
  const { faults, open, stored } = aDevice();
  const editor = open();
  Object.assign(faults, {
    full: true,
    encoder: () => Promise.reject(new Error("Offline.")),
  });
  await editor.addVoice(take(1));
  expect(editor.state).toMatchObject({ dirty: true, error: "Full." });

  faults.full = false;
  await editor.save();
  await editor.convertTake();
  expect(stored()).toMatchObject({ rows: [], files: [1] });

  faults.encoder = async () => {};
  await open().convertTake();
  expect(stored()).toMatchObject({
    rows: [{ voiceDurationS: 3 }],
    drafts: [],
    files: [101],
  });
});

test.each([
  ["the connection comes back", (editor) => void editor.convertTake(), 101],
  ["another recording is made", (editor) => editor.addVoice(take(2)), 102],
])(
  "when %s during a conversion that then fails, it converts again",
  async (_what, happen, file) => {
    const { faults, open, stored } = aDevice();
    const editor = open();
    let fail;
    faults.encoder = () => new Promise((_done, reject) => (fail = reject));
    await editor.addVoice(take(1));
    await settle();
    faults.encoder = async () => {};
    await happen(editor);
    fail(new Error("Offline."));
    await settle();
    expect(stored()).toMatchObject({ drafts: [], files: [file] });
    expect(editor.state.converting).toBe(false);
  },
);

test.each(["remove", "removeVoice"])(
  "%s during a conversion leaves nothing behind",
  async (action) => {
    const { faults, open, stored } = aDevice();
    let encoded;
    faults.encoder = () => new Promise((resolve) => (encoded = resolve));
    const editor = open();
    await editor.addVoice(take(1));
    await editor[action]();
    encoded();
    await settle();
    expect(stored()).toEqual(NOTHING);
  },
);

test("after any run of edits and faults, a restart finds just what was last saved", async () => {
  const step = fc.oneof(
    fc.record({
      title: fc.constantFrom("", "Tea", "🌊".repeat(80), "x".repeat(81)),
    }),
    fc.record({ body: fc.constantFrom("", "Rain\n", "y".repeat(10_001)) }),
    fc.record({ mood: fc.constantFrom(null, 4) }),
    fc.constantFrom("save", "record", "unrecord", "disk", "restart", "wait"),
    fc.constantFrom("save", "record", "wait"),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: "max" }),
      async (steps) => {
        const { faults, open, stored } = aDevice();
        const wanted = { title: "", body: "", mood: null };
        let recorded = false;
        let editor = open();
        async function restart() {
          faults.full = false;
          await settle();
          await editor.convertTake();
          expect(await editor.confirmClearing()).toBe(true);
          editor.abandon();
          editor = open();
        }

        for (const next of steps) {
          if (typeof next === "object")
            editor.write({ ...Object.assign(wanted, next) });
          else if (next === "save") void editor.save();
          else if (next === "wait") await settle();
          else if (next === "disk") faults.full = !faults.full;
          else if (next === "restart") await restart();
          else if (recorded !== (next === "record")) {
            recorded = !recorded;
            void (recorded ? editor.addVoice(take(1)) : editor.removeVoice());
          }
        }
        await restart();
        await editor.convertTake();

        expect(editor.state.draft).toMatchObject(wanted);
        expect(stored().files).toEqual(recorded ? [101] : []);
        expect(stored().rows.length).toBeLessThanOrEqual(1);
        await editor.remove();
        expect(stored()).toEqual(NOTHING);
      },
    ),
    { numRuns: 500 },
  );
});

test("whatever is typed, cleared or deleted, a version from elsewhere goes only after it was shown", async () => {
  const step = fc.oneof(
    fc.record({ body: fc.constantFrom("", "Mine", "y".repeat(10_001)) }),
    fc.constantFrom("save", "elsewhere", "catchUp", "remove"),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const { open, rows, stored } = aDevice();
      const editor = open();
      editor.write({ body: "First" });
      await editor.save();
      const unseen = new Map();

      for (const [index, next] of steps.entries()) {
        const { id } = editor.state.draft;
        if (typeof next === "object") editor.write(next);
        else if (next !== "elsewhere") await editor[next]();
        else if (rows.has(id)) {
          unseen.set(id, `Theirs ${index}`);
          rows.set(id, { ...rows.get(id), body: unseen.get(id) });
        }
        if (editor.state.draft.body === unseen.get(id)) unseen.delete(id);

        for (const [theirs, body] of unseen) {
          expect(rows.get(theirs)).toMatchObject({ body });
          if (next === "catchUp")
            expect(stored().drafts.map((draft) => draft.id)).not.toContain(
              theirs,
            );
        }
      }
    }),
    { numRuns: 500 },
  );
});

test.each([
  ["a reflection's text", { body: "Rain" }, { body: " " }, "rows"],
  ["a draft's text", { body: "y".repeat(10_001) }, { body: "" }, "drafts"],
  ["a mood that is all there is", { mood: 2 }, { mood: null }, "rows"],
])(
  "%s outlasts being cleared until that is confirmed",
  async (_what, writing, cleared, where) => {
    const { open, stored } = aDevice();
    const editor = open();
    for (const change of [writing, cleared]) {
      editor.write(change);
      await editor.save();
    }
    expect(stored()[where]).toMatchObject([writing]);
    await editor.confirmClearing();
    expect(stored()).toEqual(NOTHING);
  },
);
