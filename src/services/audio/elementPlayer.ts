import { APP_NAME } from "@/src/lib/product";

import { claimAudio } from "./owner";
import type {
  Player,
  PlayerOptions,
  PlayerState,
  StatusListener,
} from "./types";

const CHANGES = ["playing", "waiting", "seeked", "pause", "ended", "error"];
/** Browsers send `timeupdate` about this often. */
const TIMEUPDATE_MS = 250;

function stateOf(element: HTMLAudioElement): PlayerState {
  if (element.error) return "failed";
  if (element.ended) return "ended";
  if (element.paused) return "paused";
  // A loop seeks at its seam, which is no reason to show it as loading.
  const flowing = element.seeking
    ? element.loop
    : element.readyState >= element.HAVE_FUTURE_DATA;
  return flowing ? "playing" : "waiting";
}

function setMediaSession(
  shown: { title: string; play(): void; pause(): void } | null,
): void {
  if (!("mediaSession" in navigator)) return;
  const { mediaSession } = navigator;
  mediaSession.metadata =
    shown && new MediaMetadata({ title: shown.title, artist: APP_NAME });
  for (const action of ["play", "pause"] as const)
    mediaSession.setActionHandler(action, shown?.[action] ?? null);
}

/** A browser's player, on an element that the caller may also route through Web Audio. */
export function createElementPlayer(
  element: HTMLAudioElement,
  { use, title = APP_NAME, statusIntervalMs = 500 }: PlayerOptions,
  onStatus: StatusListener,
): Player {
  const open = new AbortController();
  const { signal } = open;
  let state: PlayerState = "paused";
  let shouldPlay = false;
  let toldAt = 0;
  let endSeek = (): void => {};

  const show = (): void =>
    setMediaSession({ title, play, pause: () => element.pause() });
  const claim = claimAudio(use, { show, hide: () => setMediaSession(null) });

  function tell(next = stateOf(element)): void {
    if (next === "failed") endSeek();
    const going = next === "playing" || next === "waiting";
    const repeated =
      state === "failed" || (state === "ended" && next === state);
    if (signal.aborted || (repeated && !going)) return;
    if (going) claim.set("playing");
    else if (shouldPlay)
      claim.set(next === "paused" ? "interrupted" : "paused");
    shouldPlay = going;
    state = next;
    toldAt = performance.now();
    const failure = element.error ? "unreadable" : "refused";
    onStatus(
      state,
      element.currentTime,
      state === "failed" ? failure : undefined,
    );
  }

  function progress(): void {
    const due = performance.now() - toldAt > statusIntervalMs - TIMEUPDATE_MS;
    if (due) tell();
  }

  function play(): void {
    if (signal.aborted) return;
    shouldPlay = true;
    state = "waiting";
    claim.set("playing");
    if (!element.src) return;
    element.play().catch(({ name }: DOMException) => {
      // A pause or a new source aborts it. A browser that wants a fresh tap refuses without an event.
      if (name !== "AbortError") tell("failed");
    });
  }

  for (const event of CHANGES)
    element.addEventListener(event, () => tell(), { signal });
  element.addEventListener("timeupdate", progress, { signal });
  element.addEventListener("loadedmetadata", () => endSeek());
  // Safari lets an element play later if it was loaded during a tap.
  element.load();

  return {
    ready: claim.settled().catch(() => undefined),
    load(uri) {
      if (signal.aborted) return;
      endSeek();
      state = "waiting";
      element.src = uri;
      if (shouldPlay) play();
    },
    play,
    pause() {
      element.pause();
      if (shouldPlay) claim.set("paused");
      shouldPlay = false;
    },
    seekTo(seconds) {
      endSeek();
      if (!element.src || element.error) return Promise.resolve();
      element.currentTime = seconds;
      // iOS Safari loads only the metadata before `play`, so neither `loadeddata` nor `seeked` can be waited for.
      if (element.readyState >= element.HAVE_METADATA) return Promise.resolve();
      return new Promise((done) => (endSeek = done));
    },
    setVolume(volume) {
      element.volume = Math.min(1, Math.max(0, volume));
      // iOS Safari ignores the volume, but not this.
      element.muted = volume === 0;
    },
    setLoop: (loop) => void (element.loop = loop),
    setTitle(next) {
      title = next;
      if (claim.hasLockScreen()) show();
    },
    close() {
      open.abort();
      endSeek();
      element.removeAttribute("src");
      element.load();
      void claim.release();
    },
  };
}
