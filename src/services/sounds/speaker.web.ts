import { APP_NAME } from "@/src/lib/product";
import { GaplessLoop } from "./gaplessLoop";
import type { Speaker, SpeakerListener, SpeakerState } from "./speaker";

const EVENTS = ["playing", "timeupdate", "waiting", "pause", "ended", "error"];
const VOLUME_GLIDE_S = 0.05;

function stateOf(element: HTMLAudioElement): SpeakerState {
  if (element.error) return "failed";
  if (element.ended) return "ended";
  if (element.paused) return "paused";
  // A loop seeks at its seam, which is no reason to show it as loading.
  const flowing =
    element.seeking || element.readyState >= element.HAVE_FUTURE_DATA;
  return flowing ? "playing" : "waiting";
}

export function createSpeaker(report: SpeakerListener): Speaker {
  const element = new Audio();
  const context = new AudioContext();
  const volume = new GainNode(context, { gain: 0 });
  volume.connect(context.destination);
  const loop = new GaplessLoop(element, volume, (uri) => {
    if (element.src === uri) return;
    load(uri, element.currentTime);
    play();
  });

  const listening = new AbortController();
  const tell = (): void => {
    if (!listening.signal.aborted)
      report(stateOf(element), element.currentTime);
  };
  for (const event of EVENTS)
    element.addEventListener(event, tell, { signal: listening.signal });

  function load(uri: string, atS: number): void {
    element.src = uri;
    if (atS > 0) element.currentTime = atS;
  }

  function play(): void {
    context.resume().catch(() => undefined);
    // A browser that wants a fresh tap leaves it paused, without an event.
    element.play().catch(tell);
  }

  function describe(metadata: MediaMetadataInit | null): void {
    if ("mediaSession" in navigator)
      navigator.mediaSession.metadata = metadata && new MediaMetadata(metadata);
  }

  return {
    ready: Promise.resolve(),
    open({ uri, local, title }, atS) {
      load(uri, atS);
      loop.setFile(local ? uri : null);
      describe({ title, artist: APP_NAME });
    },
    switchToFile: (uri) => loop.setFile(uri),
    play,
    pause: () => element.pause(),
    setLoop(looping) {
      element.loop = looping;
      loop.follow();
    },
    setVolume(level) {
      if (element.paused) volume.gain.value = level;
      else
        volume.gain.setTargetAtTime(level, context.currentTime, VOLUME_GLIDE_S);
    },
    close() {
      listening.abort();
      element.removeAttribute("src");
      element.load();
      loop.setFile(null);
      describe(null);
      void context.close();
    },
  };
}
