import type { TrackAddress, TrackSource } from "./source";
import type { Speaker } from "./speaker";
import { revokeUri } from "../storage/folder";

interface FeedEvents {
  reconnecting(): void;
  gaveUp(error: unknown): void;
  cacheChanged(): void;
}

/** How long a silent player is waited for. Later waits are longer, so that a slow connection gets somewhere. */
const FIRST_STALL_MS = 8000;
const LATER_STALL_MS = 15_000;
/** Android's player retries for 3 s before it fails, so a locked phone needs no timer to try again. */
const RETRY_MS = 2500;
/** After playing this long since it was loaded, a track's trouble is over. */
const STEADY_MS = 10_000;
const GIVE_UP_MS = 5 * 60_000;

/** Supplies the speaker with one track, through hangs, cuts, expired links and damaged files. */
export class TrackFeed {
  /** False while the speaker holds nothing that it could play. */
  isLoaded = false;
  private loadedAt = 0;
  private positionS = 0;
  private troubleSince: number | null = null;
  private hasFileFailed = false;
  /** A reload that is planned or under way. */
  private reloading: { timer?: ReturnType<typeof setTimeout> } | null = null;

  constructor(
    readonly source: TrackSource,
    private readonly speaker: Speaker,
    private readonly events: FeedEvents,
  ) {}

  start(address: TrackAddress): void {
    this.cancelReload();
    this.speaker.open(address, this.positionS);
    this.isLoaded = true;
    this.loadedAt = Date.now();
    this.speaker.play();
    this.expectSound();
    if (this.source.isSaveDue) this.saveOffline();
  }

  /** Reloads the track unless it sounds soon. */
  expectSound(): void {
    const first = this.troubleSince === null;
    if (!this.reloading)
      this.planReload(first ? FIRST_STALL_MS : LATER_STALL_MS);
  }

  noteSound(positionS: number): void {
    this.positionS = positionS;
    this.cancelReload();
    if (Date.now() - this.loadedAt > STEADY_MS) {
      this.troubleSince = null;
      this.hasFileFailed = false;
    }
    if (this.source.isSaveDue) this.saveOffline();
  }

  notePause(): void {
    this.cancelReload();
    this.troubleSince = null;
  }

  /** A first failure is most often an expired link, and is mended without a word. */
  noteFailure(): void {
    this.isLoaded = false;
    this.cancelReload();
    // A decoder can fail once on a good file, and offline there is no other copy.
    if (this.speaker.readsFile() && !this.hasFileFailed) {
      this.hasFileFailed = true;
      return void this.reopen();
    }
    if (this.troubleSince === null) return void this.reload();
    this.events.reconnecting();
    const waitMs = Math.min(RETRY_MS, this.loadedAt + RETRY_MS - Date.now());
    if (waitMs > 0) this.planReload(waitMs);
    else void this.reload();
  }

  saveOffline(): void {
    if (!this.isLoaded) return;
    void this.source.save().then((uri) => {
      if (uri && this.isLoaded) this.speaker.switchToFile(uri, this.positionS);
      else if (uri) revokeUri(uri);
      this.events.cacheChanged();
    });
  }

  /** A download under way goes on. */
  stop(): void {
    this.isLoaded = false;
    this.cancelReload();
  }

  private planReload(afterMs: number): void {
    const timer = setTimeout(() => {
      this.events.reconnecting();
      void this.reload();
    }, afterMs);
    this.reloading = { timer };
  }

  private cancelReload(): void {
    clearTimeout(this.reloading?.timer);
    this.reloading = null;
  }

  /** Counts as trouble: it discards a file that failed, and gives up in the end. */
  private reload(): Promise<void> {
    const since = (this.troubleSince ??= Date.now());
    return this.reopen(async () => {
      if (Date.now() - since > GIVE_UP_MS)
        throw new Error(
          "This sound couldn't be loaded. Check your connection and try again.",
        );
      if (!this.isLoaded && this.speaker.readsFile())
        await this.source.discardFile();
    });
  }

  /** Finds the track again, and goes on from the same place. */
  private async reopen(first?: () => Promise<void>): Promise<void> {
    const attempt = (this.reloading = {});
    try {
      await first?.();
      const address = await this.source.locate();
      if (this.reloading === attempt) this.start(address);
      else revokeUri(address.uri);
    } catch (error) {
      if (this.reloading === attempt) this.events.gaveUp(error);
    }
  }
}
