import { createSerialQueue, type SerialQueue } from "@/src/lib/serialQueue";

const queues = new Map<string, SerialQueue>();

/** Runs the tasks of one name one at a time, in the order asked. */
export function exclusively<T>(
  name: string,
  task: () => Promise<T>,
): Promise<T> {
  if (!queues.has(name)) queues.set(name, createSerialQueue());
  return queues.get(name)!(task);
}
