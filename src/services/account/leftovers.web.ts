/** The folder in the site's private file system, and the lock that a tab shares while it has a file there. */
export const ARCHIVES = "archives";

/** Removes the archives that a closed tab left. Usually there is no such folder. */
export async function removeLeftoverArchives(): Promise<void> {
  try {
    await navigator.locks.request(
      ARCHIVES,
      { ifAvailable: true },
      async (unused) => {
        const root = await navigator.storage.getDirectory();
        if (unused) await root.removeEntry(ARCHIVES, { recursive: true });
      },
    );
  } catch {}
}
