import { whenNotPacing } from "../backgroundWork";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Resolves to whether the server's release is now whole in the cache. */
async function install(): Promise<boolean> {
  const registration = await navigator.serviceWorker.register("/sw.js");
  await registration.update();
  const worker = registration.installing;
  if (!worker) return !!(registration.waiting ?? registration.active);
  await new Promise((done) => (worker.onstatechange = done));
  return worker.state !== "redundant";
}

function waitOrReconnect(ms: number): Promise<unknown> {
  return new Promise((done) => {
    const signal = AbortSignal.timeout(ms);
    signal.onabort = done;
    addEventListener("online", done, { signal });
  });
}

/** Caches this release, or a newer one for a later launch. One failed file fails it all, so it is tried until it is whole. */
export async function cacheAppForOffline(): Promise<void> {
  if (!navigator.serviceWorker) return;
  let waitMs = FIRST_RETRY_MS;
  while (!(await install().catch(() => false))) {
    await waitOrReconnect(waitMs);
    await whenNotPacing();
    waitMs = Math.min(2 * waitMs, LONGEST_RETRY_MS);
  }
}

/** Resolves once the app would open with no connection, which is never in a browser that refuses to cache it. */
export async function whenAppCached(): Promise<void> {
  await (navigator.serviceWorker?.ready ?? new Promise(() => {}));
}
