/** Runs the tasks of one name one at a time, in the order asked, across all tabs. */
export async function exclusively<T>(
  name: string,
  task: () => Promise<T>,
): Promise<T> {
  return await navigator.locks.request(name, task);
}

/** Shares the browser's lock of that name with other tabs, until the tab closes or crashes. Resolves to the way to let go sooner. */
export function shareAcrossTabs(name: string): Promise<() => void> {
  return new Promise((shared, failed) => {
    navigator.locks
      .request(
        name,
        { mode: "shared" },
        () => new Promise<void>((release) => shared(release)),
      )
      .catch(failed);
  });
}
