import type { TrackAddress } from "./source";
import { createPlayer } from "../audio/player";
import type { Player, StatusListener } from "../audio/types";

/** The player of tracks. */
export interface Speaker extends Omit<Player, "load" | "seekTo"> {
  open(address: TrackAddress, atS: number): void;
  /** Goes on from the open track's downloaded file, so that a loop needs no connection. */
  switchToFile(uri: string, atS: number): void;
  readsFile(): boolean;
}

export function createSpeaker(onStatus: StatusListener): Speaker {
  const player = createPlayer({ use: "sound" }, onStatus);
  let loaded = "";

  function load(uri: string, atS: number): void {
    player.load((loaded = uri));
    if (atS > 0) void player.seekTo(atS);
  }

  return Object.assign(player, {
    open: ({ uri }: TrackAddress, atS: number) => load(uri, atS),
    switchToFile: load,
    readsFile: () => loaded.startsWith("file:"),
  });
}
