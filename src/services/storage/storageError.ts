/** Turns the storage library's failure into one that a member can act on. */
export function failedToWrite(cause: unknown): never {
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
