// Keeps the web app's own files, so that it opens with no connection. It leaves every API call alone.

/** The build fills these in. */
declare const FILES: string[];
declare const VERSION: string;

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  addEventListener(
    type: "install" | "activate" | "fetch",
    listener: (event: WorkerEvent) => void,
  ): void;
  skipWaiting(): Promise<void>;
};

const PREFIX = "app-";
const cacheName = PREFIX + VERSION;
/** A server that takes longer than this to send the page is as good as unreachable. */
const PAGE_WAIT_MS = 1500;

async function fromCache(request: Request | string): Promise<Response> {
  return (
    (await caches.match(request, { cacheName, ignoreVary: true })) ??
    fetch(request)
  );
}

/** The page is asked for first, so that a new release shows at the next load. */
async function page(): Promise<Response> {
  const fresh = await fetch("/", {
    signal: AbortSignal.timeout(PAGE_WAIT_MS),
  }).catch(() => null);
  return fresh?.ok ? fresh : fromCache("/");
}

async function dropOlderReleases(): Promise<void> {
  for (const name of await caches.keys())
    if (name.startsWith(PREFIX) && name !== cacheName)
      await caches.delete(name);
}

self.addEventListener("install", (event) => {
  event.waitUntil(
    caches
      .open(cacheName)
      .then((cache) => cache.addAll(["/", ...FILES]))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener("activate", (event) =>
  event.waitUntil(dropOlderReleases()),
);

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === "navigate" && pathname === "/")
    event.respondWith(page());
  else if (FILES.includes(pathname))
    event.respondWith(fromCache(event.request));
});

export {};
