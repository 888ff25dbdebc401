/** A browser that refuses the service worker still runs the app while it has a connection. */
export async function cacheAppForOffline(): Promise<void> {
  await navigator.serviceWorker?.register("/sw.js").catch(() => undefined);
}
