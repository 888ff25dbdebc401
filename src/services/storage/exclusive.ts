import { takingTurns, type InTurn } from "@/src/lib/turns";

const queues = new Map<string, InTurn>();

/** Runs the tasks of one name one at a time, in the order asked. */
export function exclusively<T>(
  name: string,
  task: () => Promise<T>,
): Promise<T> {
  if (!queues.has(name)) queues.set(name, takingTurns());
  return queues.get(name)!(task);
}
