/** A phone's app is installed whole, so there is nothing to fetch. */
export async function cacheAppForOffline(): Promise<void> {}
