/** Caches this release, or a newer one for a later launch. A browser that refuses still runs the app while it has a connection. */
export async function cacheAppForOffline(): Promise<void> {
  await navigator.serviceWorker
    ?.register("/sw.js")
    .then((registration) => registration.update())
    .catch(() => undefined);
}
