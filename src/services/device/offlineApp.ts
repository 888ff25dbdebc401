// A phone's app is installed whole, so there is nothing to fetch or to wait for.

export async function cacheAppForOffline(): Promise<void> {}

export async function whenAppCached(): Promise<void> {}
