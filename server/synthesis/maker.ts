import { fork } from "node:child_process";
import { availableParallelism } from "node:os";

import { readSounds, sizeOfSound, soundsFolder } from "../catalogue/soundStore";
import type { Context } from "../context";
import { RECIPES } from "./tracks";

export interface TrackMaker {
  /** Starts on the missing tracks, in processes of their own. */
  start(): void;
  settled(storageKey: string): Promise<void>;
  stop(): void;
}

type Needs = Pick<Context, "config" | "db" | "report">;

/** The built-in tracks that the catalogue lists and the folder lacks, free ones first. */
async function missingTracks({ config, db }: Needs): Promise<string[]> {
  const sounds = (await readSounds(db))
    .filter(({ storageKey }) => RECIPES.has(storageKey))
    .sort((a, b) => Number(a.premium) - Number(b.premium));
  const keys = [];
  for (const sound of sounds)
    if ((await sizeOfSound(config, sound)) === 0) keys.push(sound.storageKey);
  return keys;
}

export async function createTrackMaker(
  needs: Needs,
  worker: URL,
): Promise<TrackMaker> {
  const keys = await missingTracks(needs);
  const settlers = new Map<unknown, () => void>();
  const waits = new Map(
    keys.map((key) => [
      key,
      new Promise<void>((resolve) => settlers.set(key, resolve)),
    ]),
  );
  const stopper = new AbortController();

  function make(share: string[]): void {
    function onEnd(failed: boolean): void {
      if (failed && !stopper.signal.aborted)
        needs.report(
          "Some built-in sounds could not be made. The next start tries again.",
        );
      for (const key of share) settlers.get(key)?.();
    }
    fork(worker, [soundsFolder(needs.config), ...share], {
      stdio: ["ignore", "ignore", "inherit", "ipc"],
      signal: stopper.signal,
    })
      .on("message", (key) => settlers.get(key)?.())
      .on("error", () => onEnd(true))
      .on("exit", (code, signal) => onEnd(code !== 0 && signal !== "SIGINT"));
  }

  return {
    start() {
      const processes = Math.min(
        keys.length,
        availableParallelism() > 2 ? 2 : 1,
      );
      for (let turn = 0; turn < processes; turn++)
        make(keys.filter((_key, index) => index % processes === turn));
    },
    settled: async (storageKey) => waits.get(storageKey),
    stop: () => stopper.abort(),
  };
}
