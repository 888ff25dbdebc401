const queues = new Map<string, Promise<unknown>>();

/** Runs the tasks of one name one at a time, in the order asked. */
export function exclusively<T>(
  name: string,
  task: () => Promise<T>,
): Promise<T> {
  const result = (queues.get(name) ?? Promise.resolve()).then(task);
  queues.set(
    name,
    result.catch(() => undefined),
  );
  return result;
}
