import { busy } from "./errors";
import { createSerialQueue, type SerialQueue } from "../src/lib/serialQueue";

/** Takes a place, or throws `busy`. What it returns gives the place back, and is called once. */
export type Capacity = (key?: string) => () => void;

/** Each key has `limit` places. */
export function createCapacity(limit: number): Capacity {
  const taken = new Map<string, number>();
  return (key = "") => {
    const count = taken.get(key) ?? 0;
    if (count >= limit) throw busy();
    taken.set(key, count + 1);
    return () => {
      const left = taken.get(key)! - 1;
      if (left > 0) taken.set(key, left);
      else taken.delete(key);
    };
  };
}

/** Runs the tasks of one key one at a time, in the order asked. */
export function createSerialQueues(): <T>(
  key: string,
  task: () => Promise<T>,
) => Promise<T> {
  const queues = new Map<string, { run: SerialQueue; tasks: number }>();
  return (key, task) => {
    const queue = queues.get(key) ?? { run: createSerialQueue(), tasks: 0 };
    queues.set(key, queue);
    queue.tasks++;
    return queue.run(task).finally(() => {
      if (--queue.tasks === 0) queues.delete(key);
    });
  };
}
