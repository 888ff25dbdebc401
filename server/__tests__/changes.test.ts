import fc from "fast-check";
import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { DAY_MS } from "../../src/lib/calendar";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { aMood, aSession, idsOf, several } from "./support/records";
import { takeSnapshot } from "./support/snapshot";
import { serverFor } from "./support/testServer";

onEachEngine("pages of changes", (engine) => {
  const server = serverFor(engine);

  it("pages in the order of change, whatever the devices' clocks say", async () => {
    const member = await server.signIn();
    const moods = several(400, (i) =>
      aMood({ createdAt: new Date(1e12 - i * DAY_MS).toISOString() }),
    );
    await member.save("moods", ...moods.slice(0, 150));
    await member.save("moods", ...moods.slice(150, 350));
    await member.save("moods", ...moods.slice(350), { ...moods[0], mood: 1 });

    const first = (await member.get("/moods")).body;
    const second = (await member.get(`/moods?cursor=${first.cursor}`)).body;
    assert.deepEqual(
      [first.records.length, first.more, second.more],
      [200, true, false],
    );
    assert.deepEqual(
      idsOf([...first.records, ...second.records]),
      idsOf([...moods.slice(1), moods[0]]),
    );
  });

  it("gives an empty account a cursor that works later", async () => {
    const member = await server.signIn();
    const { cursor } = await member.pull("moods");
    assert.notEqual(cursor, "");
    await member.save("moods", aMood());
    assert.equal((await member.pull("moods", cursor)).records.length, 1);
  });

  it("skips nothing while several devices write", async () => {
    const member = await server.signIn();
    const moods = several(120, () => aMood());
    let writing = true;
    const writes = Promise.all(
      several(8, async (device) => {
        for (const mood of moods.slice(15 * device, 15 * device + 15))
          await member.save("moods", mood);
      }),
    ).finally(() => (writing = false));

    const seen = [];
    for (let cursor = "", last = false; !last;) {
      last = !writing;
      const page = await member.pull("moods", cursor);
      seen.push(...idsOf(page.records));
      cursor = page.cursor;
    }
    await writes;
    assert.deepEqual(seen.sort(), idsOf(moods).sort());
  });

  it("knows no cursor but the member's own for that route", async () => {
    const [member, other] = [await server.signIn(), await server.signIn()];
    for (const each of [member, other]) await each.save("moods", aMood());
    await member.save("sessions", aSession());
    const own = (await member.pull("moods")).cursor;
    const cursors = [
      (await other.pull("moods")).cursor,
      (await member.pull("sessions")).cursor,
      `9${own}`,
      "nonsense",
      "%00",
      "1.99999999999.a",
    ];
    for (const cursor of cursors)
      assert.deepEqual(refusal(await member.get(`/moods?cursor=${cursor}`)), [
        410,
        "cursor_unknown",
      ]);
  });
});

describe("cursors across a restore", () => {
  const server = serverFor("sqlite");

  it("either brings a device level with the server, or tells it to start again", async () => {
    const member = await server.signIn();
    const moods = several(230, () => aMood());
    await member.save("moods", ...moods.slice(0, 200));
    await member.save("moods", ...moods.slice(200));
    const reset = await takeSnapshot(server.context);
    const step = fc.oneof(
      fc.constantFrom("page", "page", "backup", "restore"),
      fc.constantFrom(0, 1, 229),
    );

    let edits = 0;
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 12 }),
      async (steps) => {
        await reset();
        let restore = reset;
        let device = { cursor: "", held: new Map() };
        async function pullPage() {
          const { status, body } = await member.get(
            `/moods?cursor=${device.cursor}`,
          );
          if (status === 410) device = { cursor: "", held: new Map() };
          else device.cursor = body.cursor;
          for (const record of body.records ?? [])
            device.held.set(record.id, record);
          return status === 410 || body.more;
        }

        for (const each of steps) {
          if (each === "page") await pullPage();
          else if (each === "backup")
            restore = await takeSnapshot(server.context);
          else if (each === "restore") await restore();
          else
            await member.save("moods", { ...moods[each], note: `${++edits}` });
        }
        while (await pullPage());
        const { records } = await member.pull("moods");
        assert.deepEqual(
          device.held,
          new Map(records.map((record) => [record.id, record])),
        );
      },
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: 15,
      // Others write past the lost place; and a record goes back behind a device that is mid-way.
      examples: [
        [[0, "page", "page", "restore", 1, 1]],
        [[0, "page", "restore"]],
      ],
    });
  });
});
