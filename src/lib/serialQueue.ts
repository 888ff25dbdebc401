export type SerialQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs the tasks that it is given one at a time, in the order asked. One that fails holds up no other. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
