/** Runs the tasks of one name one at a time, in the order asked, across all tabs. */
export async function exclusively<T>(
  name: string,
  task: () => Promise<T>,
): Promise<T> {
  return await navigator.locks.request(name, task);
}
