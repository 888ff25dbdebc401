import fc from "fast-check";

import { withUnsent } from "../export";
import { MERGE } from "../merge";
import { compareRevisions } from "../revision";

const author = { writer: "here", newId: () => "copy" };

const reflection = (body, revision, fields = {}): any => ({
  id: "one",
  title: "",
  body,
  mood: null,
  voicePath: null,
  revision,
  ...fields,
});
const deletion = (revision): any => ({ id: "one", revision, deleted: true });

const revision = fc.dictionary(
  fc.constantFrom("here", "there"),
  fc.integer({ min: 1, max: 3 }),
);
const version = (body) =>
  fc.oneof(
    revision.map((each) => reflection(body, each)),
    revision.map(deletion),
  );
const pairs = fc.tuple(version("mine"), version("theirs"));

test("text is given up only for a version that was made knowing it", () => {
  fc.assert(
    fc.property(pairs, ([local, remote]) => {
      const bodies = MERGE.reflections(local, remote, author).map(
        ({ record }: any) => record.body,
      );
      const order = compareRevisions(local.revision, remote.revision);
      if (!local.deleted && order !== "older") expect(bodies).toContain("mine");
      if (!remote.deleted && order !== "newer")
        expect(bodies).toContain("theirs");
    }),
  );
});

test("what is left to send can't conflict again, and merging again changes nothing", () => {
  fc.assert(
    fc.property(pairs, ([local, remote]) => {
      const kept = MERGE.reflections(local, remote, author).filter(
        ({ record }) => record.id === remote.id,
      );
      expect(kept).toHaveLength(1);
      const [{ record, onServer }] = kept;
      expect(compareRevisions(record.revision, remote.revision)).toBe(
        onServer ? "same" : "newer",
      );
      expect(MERGE.reflections(record, remote, author)).toEqual([
        { record, onServer },
      ]);
    }),
  );
});

test("a copy names its original, and owes the server its voice note", () => {
  const local = reflection(
    "mine",
    { here: 1 },
    { voicePath: "a.m4a", voiceStored: true },
  );
  expect(
    MERGE.reflections(local, reflection("theirs", { there: 1 }), author)[1],
  ).toMatchObject({
    onServer: false,
    record: {
      id: "copy",
      copyOf: "one",
      voicePath: "a.m4a",
      voiceStored: false,
    },
  });
});

test("a session's versions combine in either order, and are sent only if that adds something", () => {
  const session: fc.Arbitrary<any> = fc.record(
    {
      durationS: fc.nat(3),
      completed: fc.boolean(),
      healthSynced: fc.boolean(),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(session, session, (local, remote) => {
      const [{ record, onServer }] = MERGE.sessions(local, remote, author);
      expect(MERGE.sessions(remote, local, author)[0].record).toEqual(record);
      expect(record.durationS).toBe(
        Math.max(local.durationS, remote.durationS),
      );
      expect(onServer).toBe(
        Object.keys(remote).every((field) => record[field] === remote[field]),
      );
    }),
  );
});

test("an export takes in unsent edits, conflicts and deletions as a sync would", () => {
  const exported = ["edited", "contested", "deleted"].map((id) =>
    reflection("server", { there: 1 }, { id, voicePath: `${id}.m4a` }),
  );
  const reflections = [
    reflection("edit", { there: 1, here: 1 }, { id: "edited" }),
    reflection("rival", { here: 1 }, { id: "contested" }),
    { ...deletion({ there: 1, here: 1 }), id: "deleted" },
  ];
  const file = withUnsent(
    { sessions: [], moods: [], reflections: exported, voiceNotes: [] },
    {
      sessions: [],
      moods: [],
      reflections: reflections.map((record) => ({ record })),
    },
    author,
  );
  expect(file.reflections.map(({ body }) => body)).toEqual([
    "edit",
    "server",
    "rival",
  ]);
  expect(file.voiceNotes.map(({ reflectionId }) => reflectionId)).toEqual([
    "contested",
  ]);
});
