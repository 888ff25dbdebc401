import fc from "fast-check";

import { MOOD_TAGS } from "@/src/lib/vocabulary";
import { ApiError } from "@/src/services/api/client";
import { standIn } from "@/test/standIn";

import { moveEntries } from "../strandedAccount";
import { backUp, restore, twoDevices, withDevices } from "./devices";

withDevices();

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  );

const steps = fc.array(
  fc.record({
    act: weighted({
      write: 3,
      edit: 7,
      delete: 2,
      checkIn: 1,
      editNote: 4,
      eraseNote: 1,
      editFace: 2,
      editTag: 2,
      deleteCheckIn: 1,
      sync: 11,
      sendAgain: 3,
      restart: 1,
      signOut: 1,
      backUp: 1,
      restore: 2,
      loseAccount: 1,
      bring: 3,
    }),
    who: fc.nat(1),
    which: fc.nat(1),
    spoken: fc.boolean(),
    /** What befalls each call of a sync, in turn. */
    faults: fc.array(weighted({ none: 5, dropped: 1, replyLost: 1 }), {
      maxLength: 7,
    }),
  }),
  { minLength: 40, maxLength: 60 },
);

const unreachable = () =>
  Promise.reject(new ApiError("unreachable", "No reply.", null));

const contents = (device) =>
  Object.values<any>(device.storage.tables)
    .flatMap((table) => table.all())
    .sort((one, other) => one.record.id.localeCompare(other.record.id));

const notesOf = ({ note, otherNotes }) => [note, ...otherNotes].filter(Boolean);

/** One member's two devices, and what the member may expect to find on them. */
class Member {
  /** Each text that no device has knowingly replaced or deleted, with its voice note. */
  owed = new Map();
  /** The same for check-ins' notes. */
  owedNotes = new Set();
  /** The notes that an edit replaced or erased. */
  erasedNotes = new Set();
  checkInIds: string[] = [];
  everDeleted = new Set();
  /** Every batch that was sent, or lost on its way. */
  batches: { path: string; data: unknown }[] = [];
  /** For each device, the lost account whose entries it hasn't brought yet. */
  stranded: (string | null)[] = [null, null];
  signedOut = new Set<number>();

  constructor(public devices) {}

  async sync({ who, faults = [] }) {
    const left = [...faults];
    this.devices[who].network = (call, send, options) => {
      if (/^PUT \/(moods|reflections)$/.test(call))
        this.batches.push({ path: call.slice(4), data: options.data });
      const fault = left.shift();
      if (fault === "dropped") return unreachable();
      return fault === "replyLost" ? send().then(unreachable) : send();
    };
    await this.devices[who].sync();
  }

  async sendAgain({ index }) {
    const batch = this.batches[index % this.batches.length];
    const { token } = this.devices[0].member;
    if (batch)
      await standIn.call("PUT", batch.path, { token, data: batch.data });
  }

  async write({ device, index, spoken }, target?) {
    const voice = spoken ? await device.record() : {};
    const { body, voicePath } = await (target
      ? device.edit(target.id, `Text ${index}`, voice)
      : device.write(`Text ${index}`, voice));
    this.owed.delete(target?.body);
    const held = (await device.storage.voices.names()).includes(voicePath);
    this.owed.set(body, held ? voicePath : null);
  }

  async edit(step) {
    if (step.reflection) await this.write(step, step.reflection);
  }

  async delete({ device, reflection }) {
    if (!reflection) return;
    await device.delete(reflection.id);
    this.owed.delete(reflection.body);
  }

  async checkIn({ device, index }) {
    this.checkInIds.push(await device.checkIn({ note: `Note ${index}` }));
    this.owedNotes.add(`Note ${index}`);
  }

  async editCheckIn(step, fields) {
    const { device, checkIn } = step;
    if (!checkIn) return this.checkIn(step);
    await device.editCheckIn(checkIn.id, fields);
    if (fields.note === undefined) return;
    this.owedNotes.delete(checkIn.note);
    this.erasedNotes.add(checkIn.note);
    if (fields.note) this.owedNotes.add(fields.note);
  }

  editNote = (step) => this.editCheckIn(step, { note: `Note ${step.index}` });
  eraseNote = (step) => this.editCheckIn(step, { note: "" });
  editFace = (step) => this.editCheckIn(step, { mood: 1 + (step.index % 5) });
  editTag = (step) =>
    this.editCheckIn(step, { tags: [MOOD_TAGS[step.index % 5]] });

  async deleteCheckIn({ device, checkIn }) {
    if (!checkIn) return;
    await device.delete(checkIn.id);
    this.everDeleted.add(checkIn.id);
    for (const seen of notesOf(checkIn)) this.owedNotes.delete(seen);
  }

  async restart({ who }) {
    this.devices[who] = await this.devices[who].restarted();
  }

  async signOut({ who }) {
    await this.sync({ who });
    await this.devices[who].storage.removeSynced();
    await this.restart({ who });
    this.signedOut.add(who);
    // What only the server holds can be lost with the server, which no device can mend.
    await backUp();
  }

  backUp = backUp;
  restore = restore;

  async loseAccount() {
    for (const who of [0, 1]) await this.bring({ who });
    for (const who of this.signedOut) await this.sync({ who });
    this.signedOut.clear();
    for (const who of [0, 1])
      this.stranded[who] = await this.devices[who].strand();
    await this.leave();
    this.devices = await twoDevices();
    this.batches = [];
    await backUp();
  }

  async bring({ who }) {
    const id = this.stranded[who];
    if (!id) return;
    await moveEntries(id, this.devices[who].storage);
    this.stranded[who] = null;
  }

  /** A backup copies every account, so one that stayed would slow later runs. */
  leave = () => standIn.call("DELETE", "/account", this.devices[0].member);

  async play(script) {
    await backUp();
    for (const [index, step] of script.entries()) {
      const device = this.devices[step.who];
      const { reflections } = device;
      const checkIns = this.checkInIds.flatMap((id) =>
        device.checkIns.filter((each) => each.id === id),
      );
      await this[step.act]({
        ...step,
        index,
        device,
        reflection: reflections[step.which] ?? reflections[0],
        checkIn: checkIns[step.which] ?? checkIns[0],
      });
    }
    for (const who of [0, 1]) await this.bring({ who });
    for (const who of [0, 1, 0, 1, 0, 1]) {
      await this.devices[who].outbox.retryFailed();
      await this.sync({ who });
    }
  }
}

async function expectEqualAndWhole({
  devices,
  owed,
  owedNotes,
  checkInIds,
}: Member) {
  const [a, b] = devices;
  expect(contents(a)).toEqual(contents(b));
  expect(contents(a).filter(({ syncState }) => syncState !== "synced")).toEqual(
    [],
  );
  expect(await a.bodiesOnServer()).toEqual(a.bodies);
  expect(a.bodies).toEqual(expect.arrayContaining([...owed.keys()]));
  expect(
    a.storage.tables.moods
      .all()
      .map(({ record }) => record.id)
      .sort(),
  ).toEqual([...checkInIds].sort());
  expect(a.checkIns.flatMap(notesOf)).toEqual(
    expect.arrayContaining([...owedNotes]),
  );
  for (const device of devices)
    expect(await device.storage.voices.names()).toEqual(
      expect.arrayContaining([...owed.values()].filter(Boolean)),
    );
}

const runs = {
  numRuns: Number(process.env.SYNC_RUNS ?? 8),
  endOnFailure: true,
};

test("two devices with random edits, faults, repeated sends, restores and brought entries end equal, with nothing lost", async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const member = new Member(await twoDevices());
      await member.play(script);
      await expectEqualAndWhole(member);
      await member.leave();
    }),
    runs,
  );
}, 600_000);

test("while the server keeps its data, no edit of another field brings back a note that was erased", async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const member = new Member(await twoDevices());
      await member.play(
        script.filter(({ act }) => act !== "restore" && act !== "loseAccount"),
      );
      await expectEqualAndWhole(member);
      // An edit that outlives a deletion comes back whole.
      const kept = member.devices[0].checkIns.filter(
        ({ id }) => !member.everDeleted.has(id),
      );
      expect(
        kept.flatMap(notesOf).filter((note) => member.erasedNotes.has(note)),
      ).toEqual([]);
      await member.leave();
    }),
    runs,
  );
}, 600_000);
