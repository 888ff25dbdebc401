import { GaplessLoop } from "./gaplessLoop";
import type { Speaker } from "./speaker";
import { createElementPlayer } from "../audio/elementPlayer";
import type { StatusListener } from "../audio/types";

const VOLUME_GLIDE_S = 0.05;

/** It sounds through Web Audio, for a loop with no gap and a volume that iOS Safari obeys. */
export function createSpeaker(onStatus: StatusListener): Speaker {
  const element = new Audio();
  const player = createElementPlayer(element, { use: "sound" }, onStatus);
  const context = new AudioContext();
  const volume = new GainNode(context, { gain: 0 });
  volume.connect(context.destination);
  const loop = new GaplessLoop(element, volume, (uri) => {
    if (element.src !== uri) load(uri, element.currentTime);
  });

  const readsFile = (): boolean => element.src.startsWith("blob:");

  function load(uri: string, atS: number): void {
    player.load(uri);
    if (atS > 0) void player.seekTo(atS);
  }

  // Safari suspends the context for a call or a lock, and the element would play on unheard.
  function wake(): void {
    if (!element.paused && context.state !== "running")
      context.resume().catch(() => undefined);
  }
  context.addEventListener("statechange", wake);
  element.addEventListener("play", wake);

  return {
    ...player,
    open({ uri, local }, atS) {
      load(uri, atS);
      loop.setFile(local ? uri : null);
    },
    switchToFile(uri, atS) {
      // A stream that flows is left for the loop to take over, which can't be heard.
      if (readsFile() || element.readyState < element.HAVE_FUTURE_DATA)
        load(uri, atS);
      loop.setFile(uri);
    },
    readsFile,
    play() {
      player.play();
      wake();
    },
    setLoop(looping) {
      player.setLoop(looping);
      loop.follow();
    },
    setVolume(level) {
      if (element.paused) volume.gain.value = level;
      else
        volume.gain.setTargetAtTime(level, context.currentTime, VOLUME_GLIDE_S);
    },
    close() {
      player.close();
      loop.setFile(null);
      void context.close();
    },
  };
}
