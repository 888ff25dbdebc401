/** A browser records into memory. */
export async function removeUnfinishedRecordings(): Promise<void> {}
