// Serves the web app's own files from a cache, so that a launch never waits for the network. It leaves every API call alone.

/** The build fills these in. */
declare const FILES: string[];
declare const VERSION: string;

interface WorkerEvent {
  request: Request;
  resultingClientId: string;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  addEventListener(
    type: "install" | "activate" | "fetch",
    listener: (event: WorkerEvent) => void,
  ): void;
  skipWaiting(): Promise<void>;
  registration: ServiceWorkerRegistration;
  clients: {
    claim(): Promise<void>;
    get(id: string): Promise<unknown>;
    matchAll(options: { includeUncontrolled: true }): Promise<{ id: string }[]>;
  };
};

const PREFIX = "app-";
const cacheName = PREFIX + VERSION;
/** A name here has its content's hash in it, so any release's copy is the right one. */
const HASHED = /^\/(_expo|assets)\//;

async function fromCache(path: string, release?: string): Promise<Response> {
  const cached = await caches
    .match(path, { cacheName: release, ignoreVary: true })
    .catch(() => undefined);
  return cached ?? fetch(path);
}

/** An open tab may still need its own release's files, which the server no longer has. */
async function dropOtherReleases(launched: string): Promise<void> {
  // This waits until the new page has replaced the one that it reloads.
  await self.clients.get(launched);
  const names = await caches.keys();
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  if (installing || waiting || tabs.some(({ id }) => id !== launched)) return;
  for (const name of names)
    if (name.startsWith(PREFIX) && name !== cacheName)
      await caches.delete(name);
}

// Once a release is whole in its cache, it serves the next launch. No open page is reloaded.
self.addEventListener("install", (event) => {
  event.waitUntil(
    caches
      .open(cacheName)
      .then((cache) => cache.addAll(["/", ...FILES]))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === "navigate" && pathname === "/") {
    event.respondWith(fromCache("/", cacheName));
    event.waitUntil(dropOtherReleases(event.resultingClientId));
  } else if (HASHED.test(pathname)) event.respondWith(fromCache(pathname));
  else if (FILES.includes(pathname))
    event.respondWith(fromCache(pathname, cacheName));
});

export {};
