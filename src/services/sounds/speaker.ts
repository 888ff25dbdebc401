import { createPlayer } from "../audio/player";
import type { Player, StatusListener } from "../audio/types";

/** The player of tracks. */
export interface Speaker extends Omit<Player, "load" | "seekTo"> {
  open(place: { uri: string; local: boolean }, atS: number): void;
  /** Goes on from the open track's downloaded file, so that a loop needs no connection. */
  switchToFile(uri: string, atS: number): void;
}

export function createSpeaker(onStatus: StatusListener): Speaker {
  const player = createPlayer({ use: "sound" }, onStatus);

  function load(uri: string, atS: number): void {
    player.load(uri);
    if (atS > 0) void player.seekTo(atS);
  }

  return Object.assign(player, {
    open: ({ uri }: { uri: string }, atS: number) => load(uri, atS),
    switchToFile: load,
  });
}
