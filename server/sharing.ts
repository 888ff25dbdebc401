import { createSerialQueue, type SerialQueue } from "../src/lib/serialQueue";
import { busy } from "./errors";

/** Takes a share, or throws `busy`. What it returns gives the share back, and is called once. */
export type Capacity = (share?: {
  key?: string;
  amount?: number;
}) => () => void;

/** Each key can hold up to `limit` at a time. */
export function createCapacity(limit: number): Capacity {
  const held = new Map<string, number>();
  return ({ key = "", amount = 1 } = {}) => {
    const total = (held.get(key) ?? 0) + amount;
    if (total > limit) throw busy();
    held.set(key, total);
    return () => {
      const left = held.get(key)! - amount;
      if (left > 0) held.set(key, left);
      else held.delete(key);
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
