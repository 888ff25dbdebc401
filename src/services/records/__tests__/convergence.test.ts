import fc from "fast-check";

import { ApiError } from "@/src/services/api/client";
import { standIn } from "@/test/standIn";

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
      checkIn: 2,
      editCheckIn: 7,
      deleteCheckIn: 1,
      sync: 10,
      restart: 1,
      signOut: 1,
      backUp: 1,
      restore: 1,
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

async function syncWith(device, faults) {
  const left = [...faults];
  device.network = (_call, send) => {
    const fault = left.shift();
    if (fault === "dropped") return unreachable();
    return fault === "replyLost" ? send().then(unreachable) : send();
  };
  await device.sync();
}

const contents = (device) =>
  Object.values<any>(device.storage.tables)
    .flatMap((table) => table.all())
    .sort((one, other) => one.record.id.localeCompare(other.record.id));

const notesOf = ({ note, otherNotes }) => [note, ...otherNotes];

test("two devices with random edits, deletions and faults end equal, with nothing lost", async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const devices = await twoDevices();
      /** Each text that no device has knowingly replaced or deleted, with its voice note. */
      const owed = new Map();
      /** The same for check-ins' notes. */
      const owedNotes = new Set();
      const moods: string[] = [];
      await backUp();

      for (const [
        index,
        { act, who, which, spoken, faults },
      ] of script.entries()) {
        const device = devices[who];
        const target = device.reflections[which] ?? device.reflections[0];
        if (act === "write" || (act === "edit" && target)) {
          const voice = spoken ? await device.record() : {};
          const { body, voicePath } =
            act === "write"
              ? await device.write(`Text ${index}`, voice)
              : await device.edit(target.id, `Text ${index}`, voice);
          if (act === "edit") owed.delete(target.body);
          const held = (await device.storage.voices.names()).includes(
            voicePath!,
          );
          owed.set(body, held ? voicePath : null);
        }
        if (act === "delete" && target) {
          await device.delete(target.id);
          owed.delete(target.body);
        }
        const note = `Note ${index}`;
        const checkIns = device.checkIns.sort(
          (one, other) => moods.indexOf(one.id) - moods.indexOf(other.id),
        );
        const checkIn = checkIns[which] ?? checkIns[0];
        if (act === "checkIn" || (act === "editCheckIn" && !checkIn)) {
          moods.push(await device.checkIn({ note }));
          owedNotes.add(note);
        }
        if (act === "editCheckIn" && checkIn) {
          await device.editCheckIn(checkIn.id, { note, mood: 1 + (index % 5) });
          owedNotes.delete(checkIn.note);
          owedNotes.add(note);
        }
        if (act === "deleteCheckIn" && checkIn) {
          await device.delete(checkIn.id);
          for (const seen of notesOf(checkIn)) owedNotes.delete(seen);
        }
        if (act === "sync") await syncWith(device, faults);
        if (act === "restart") devices[who] = await device.restarted();
        if (act === "signOut") {
          await syncWith(device, []);
          await device.storage.removeSynced();
          devices[who] = await device.restarted();
          // What only the server holds can be lost with the server, which no device can mend.
          await backUp();
        }
        if (act === "backUp") await backUp();
        if (act === "restore") await restore();
      }

      for (const device of [...devices, ...devices, ...devices]) {
        await device.outbox.retryFailed();
        await syncWith(device, []);
      }

      const [a, b] = devices;
      expect(contents(a)).toEqual(contents(b));
      expect(
        contents(a).filter(({ syncState }) => syncState !== "synced"),
      ).toEqual([]);
      expect(await a.bodiesOnServer()).toEqual(a.bodies);
      expect(a.bodies).toEqual(expect.arrayContaining([...owed.keys()]));
      expect(
        a.storage.tables.moods
          .all()
          .map(({ record }) => record.id)
          .sort(),
      ).toEqual(moods.sort());
      expect(a.checkIns.flatMap(notesOf)).toEqual(
        expect.arrayContaining([...owedNotes]),
      );
      for (const device of devices)
        expect(await device.storage.voices.names()).toEqual(
          expect.arrayContaining([...owed.values()].filter(Boolean)),
        );

      // A backup copies every account, so earlier runs would slow later ones.
      await standIn.call("DELETE", "/account", a.member);
    }),
    { numRuns: Number(process.env.SYNC_RUNS ?? 15), endOnFailure: true },
  );
}, 600_000);
