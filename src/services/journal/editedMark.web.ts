const lockName = (name: string): string => `editing-${name}`;

/** The mark is a shared lock, which the browser takes back when the tab closes or crashes. */
export function markEdited(name: string): Promise<() => void> {
  return new Promise((marked, failed) => {
    navigator.locks
      .request(
        lockName(name),
        { mode: "shared" },
        () => new Promise<void>((release) => marked(release)),
      )
      .catch(failed);
  });
}

export async function isMarkedEdited(name: string): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some((lock) => lock.name === lockName(name));
}
