import { setImmediate as settle } from "node:timers/promises";

import fc from "fast-check";

import { createSerialQueue } from "../serialQueue";

test("tasks run one at a time in order, and each gets its own outcome", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ slow: fc.boolean(), fails: fc.boolean() })),
      async (tasks) => {
        const enqueue = createSerialQueue();
        const events = [];
        const outcomes = await Promise.allSettled(
          tasks.map(({ slow, fails }, index) =>
            enqueue(async () => {
              events.push(index);
              if (slow) await settle();
              events.push(index);
              if (fails) throw index;
              return index;
            }),
          ),
        );
        expect(events).toEqual(tasks.flatMap((_task, index) => [index, index]));
        expect(outcomes).toEqual(
          tasks.map(({ fails }, index) =>
            fails
              ? { status: "rejected", reason: index }
              : { status: "fulfilled", value: index },
          ),
        );
      },
    ),
  ));
