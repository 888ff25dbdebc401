/** A read or a write hasn't finished. A write may still land, as when another tab lets go of the database. */
export class StorageStalled extends Error {
  constructor() {
    super(
      "This device's storage isn't answering, so changes may not be saved. Close any other tabs of the app, and try again.",
    );
  }
}

/** Turns the storage library's failure into one that a member can act on. */
export function failedToWrite(cause: unknown): never {
  if (cause instanceof StorageStalled) throw cause;
  throw new Error(
    "This couldn't be saved. The device's storage may be full: free some space and try again.",
    { cause },
  );
}

export function unreadable(cause?: unknown): Error {
  return new Error(
    "Something saved on this device couldn't be read. It has been left as it is.",
    { cause },
  );
}
