import { setImmediate as settle } from "node:timers/promises";

import fc from "fast-check";

import { aDevice } from "./device";

const NOTHING = { rows: [], drafts: [], files: [], spooled: 0 };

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
  const { open, record, stored } = aDevice();
  const editor = open();
  editor.write({ title: "Fits" });
  await editor.save();
  editor.write({ title: "x".repeat(81) });
  await editor.addVoice(record(1));
  await settle();
  expect(stored()).toMatchObject({
    rows: [{ title: "Fits", voiceDurationS: 3 }],
    drafts: [{ title: "x".repeat(81), take: null }],
    files: [101],
  });
});

test("a recording outlasts a full disk, a missing encoder and a restart", async () => {
  const { faults, open, record, stored } = aDevice();
  const editor = open();
  Object.assign(faults, {
    full: true,
    encoder: () => Promise.reject(new Error("Offline.")),
  });
  await editor.addVoice(record(1));
  expect(editor.state).toMatchObject({ dirty: true, error: "Full." });
  expect(stored().spooled).toBe(1);

  faults.full = false;
  await editor.save();
  await editor.convertTake();
  expect(stored()).toMatchObject({ rows: [], files: [1], spooled: 0 });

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
  [
    "another recording is made",
    (editor, record) => editor.addVoice(record(2)),
    102,
  ],
])(
  "when %s during a conversion that then fails, it converts again",
  async (_what, happen, file) => {
    const { faults, open, record, stored } = aDevice();
    const editor = open();
    let fail;
    faults.encoder = () => new Promise((_done, reject) => (fail = reject));
    await editor.addVoice(record(1));
    await settle();
    faults.encoder = async () => {};
    await happen(editor, record);
    fail(new Error("Offline."));
    await settle();
    expect(stored()).toMatchObject({ drafts: [], files: [file] });
    expect(editor.state.converting).toBe(false);
  },
);

test.each(["remove", "removeVoice"])(
  "%s during a conversion leaves nothing behind",
  async (action) => {
    const { faults, open, record, stored } = aDevice();
    let encoded;
    faults.encoder = () => new Promise((resolve) => (encoded = resolve));
    const editor = open();
    await editor.addVoice(record(1));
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
    fc.constantFrom("save", "keep", "record", "wait"),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: "max" }),
      async (steps) => {
        const { faults, open, record, stored } = aDevice();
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
          else if (next === "save" || next === "keep") void editor[next]();
          else if (next === "wait") await settle();
          else if (next === "disk") faults.full = !faults.full;
          else if (next === "restart") await restart();
          else if (recorded !== (next === "record")) {
            recorded = !recorded;
            void (recorded ? editor.addVoice(record(1)) : editor.removeVoice());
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
    { numRuns: 500, seed: 22 },
  );
});

test("whatever is typed, cleared or deleted, a version from elsewhere goes only after it was shown", async () => {
  const step = fc.oneof(
    fc.record({ body: fc.constantFrom("", "Mine", "y".repeat(10_001)) }),
    fc.constantFrom("save", "keep", "elsewhere", "catchUp", "remove"),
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
    { numRuns: 500, seed: 22 },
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

test("a kill at any moment after `keep` loses no typing, and makes no copy", async () => {
  const step = fc.oneof(
    fc.record({ body: fc.constantFrom("One", "One two", "y".repeat(10_001)) }),
    fc.constantFrom("save", "keep"),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step), fc.nat(40), async (steps, ticks) => {
      const { faults, open, stored } = aDevice();
      const editor = open();
      for (const next of steps)
        await (typeof next === "object" ? editor.write(next) : editor[next]());
      editor.write({ body: "Kept" });
      await editor.keep();
      editor.write({ body: "Kept, and more" });
      void editor.save();
      for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
      faults.killed = true;
      await settle();
      faults.killed = false;

      await open().save();
      expect(stored()).toMatchObject({
        rows: [{ body: expect.stringMatching(/^Kept/) }],
        drafts: [],
      });
    }),
    { numRuns: 300, seed: 22 },
  );
});

test("`keep` stores a draft and no record, and none once the typing is undone", async () => {
  const { open, stored } = aDevice();
  const editor = open();
  editor.write({ body: "One" });
  await editor.keep();
  expect(stored()).toMatchObject({ rows: [], drafts: [{ body: "One" }] });
  editor.write({ body: "" });
  await editor.keep();
  expect(stored()).toEqual(NOTHING);
});

test.each(["", "Evening"])(
  "a body that is erased bit by bit under the title %j comes back as it was opened",
  async (title) => {
    const { open, stored } = aDevice();
    const writing = { title, body: "A long walk by the river" };
    const first = open();
    first.write(writing);
    await first.save();

    const editor = open();
    for (const body of ["A long walk", "A lo", ""]) {
      editor.write({ body });
      await editor.save();
    }
    expect(stored().rows).toMatchObject([writing]);
    editor.undoClearing();
    expect(editor.state.draft).toMatchObject(writing);
  },
);

test("erasing only the title needs no confirming", async () => {
  const { open, stored } = aDevice();
  const editor = open();
  for (const title of ["Evening", ""]) {
    editor.write({ title, body: "Rain" });
    await editor.save();
  }
  expect(stored().rows).toMatchObject([{ title: "", body: "Rain" }]);
});

test.each([
  ["a record", "Saved", []],
  ["an over-long draft", "y".repeat(10_001), ["y".repeat(10_001)]],
])(
  "discarding takes back what was typed over %s, and no more",
  async (_what, body, drafts) => {
    const { faults, open, stored } = aDevice();
    const editor = open();
    editor.write({ body });
    await editor.save();
    editor.write({ body: "Unwanted" });
    faults.fullForRecords = true;
    expect(await editor.save()).toBe(false);
    await editor.discard();
    expect(stored().drafts.map((draft) => draft.body)).toEqual(drafts);
    expect(open().state.draft.body).toBe(body);
  },
);

test.each(["discard", "remove", "removeVoice"])(
  "%s takes a recording that a full device couldn't store out of the spool",
  async (action) => {
    const { faults, open, record, stored } = aDevice();
    const editor = open();
    faults.full = true;
    expect(await editor.addVoice(record(1))).toBe(false);
    await editor[action]();
    expect(stored()).toEqual(NOTHING);
  },
);

test("typing in one tab doesn't overwrite the recording that another has in its draft", async () => {
  const { faults, open, record, stored } = aDevice();
  faults.encoder = () => Promise.reject(new Error("Offline."));
  const first = open();
  first.write({ body: "Rain" });
  await first.save();
  const second = open();
  await first.addVoice(record(1));

  second.write({ body: "Rain, then sun" });
  await second.keep();
  await second.save();
  expect(stored()).toMatchObject({
    rows: [{ body: "Rain, then sun" }],
    drafts: [{ body: "Rain", take: { seconds: 3 } }],
    files: [1],
  });
});

test("a recording that another tab has converted becomes that tab's note here too", async () => {
  const { faults, open, record, stored } = aDevice();
  faults.encoder = () => Promise.reject(new Error("Offline."));
  const first = open();
  first.write({ body: "Rain" });
  await first.addVoice(record(1));
  await settle();

  faults.encoder = async () => {};
  await open().convertTake();
  await first.catchUp();
  expect(stored()).toMatchObject({ rows: [{}], drafts: [], files: [101] });
  expect(first.state.draft).toMatchObject({ take: null, voiceDurationS: 3 });
});

test("the editor lets go of a voice note that the save found to be gone", async () => {
  const { files, open, record, rows } = aDevice();
  const editor = open();
  await editor.addVoice(record(1));
  await settle();
  rows.clear();
  files.clear();
  editor.write({ body: "Still wanted" });
  await editor.save();
  expect(editor.state).toMatchObject({
    dirty: false,
    draft: { body: "Still wanted", voicePath: null },
  });
});
