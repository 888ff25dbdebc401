import type { Sound } from "@/src/lib/schemas/catalogue";

import { soundCache, type SoundLink } from "./cache";
import { ApiError, type Api } from "../api/client";
import { serverUrl } from "../api/serverUrl";

export interface TrackAddress {
  uri: string;
  local: boolean;
}

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;
/** A download that hangs is given up after a minute, plus the time that it needs at 64 kbit/s. */
const downloadLimitMs = (bytes: number): number => 60_000 + bytes / 8;

function isRefusal(error: unknown): boolean {
  const status = (error instanceof ApiError && error.status) || 0;
  return status >= 400 && status < 500 && status !== 429;
}

/** Where one track's audio comes from: its cached file, or a signed link while the file downloads. */
export class TrackSource {
  private file: SoundLink | null = null;
  private link: SoundLink | null = null;
  private downloaded = false;
  private saving: AbortController | null = null;
  private failedSaves = 0;
  private saveDueAt = 0;

  constructor(
    readonly sound: Sound,
    private readonly api: Api,
  ) {}

  get isSaveDue(): boolean {
    return !this.saving && Date.now() >= this.saveDueAt;
  }

  /** A link is signed anew each time, which renews an expired one. While the server is away, the last one serves. */
  async locate(): Promise<TrackAddress> {
    this.file = await soundCache.find(this.sound.id).catch(() => null);
    if (this.file) return { uri: this.file.url, local: true };
    try {
      this.link = await this.sign();
    } catch (error) {
      if (!this.link || isRefusal(error)) throw error;
    }
    return { uri: this.link.url, local: false };
  }

  /** Removes a file that the player can't read. Rejects if it was new, since another copy would be no better. */
  async discardFile(): Promise<void> {
    await soundCache.remove(this.sound.id);
    if (this.downloaded)
      throw new Error("This sound couldn't be played. Choose another.");
    this.saveDueAt = 0;
  }

  /** Makes sure that the track is cached. Resolves to a new file's address. After a failure, a save falls due again. */
  async save(): Promise<string | null> {
    if (this.saving) return null;
    this.saving = new AbortController();
    this.saveDueAt = Infinity;
    try {
      return await this.download(this.saving);
    } catch (error) {
      const waitMs = FIRST_RETRY_MS * 2 ** this.failedSaves++;
      if (!isRefusal(error))
        this.saveDueAt = Date.now() + Math.min(waitMs, LONGEST_RETRY_MS);
      return null;
    } finally {
      this.saving = null;
    }
  }

  abandon(): void {
    this.saving?.abort();
  }

  private async download(stopper: AbortController): Promise<string | null> {
    const { sound, file } = this;
    if (file) await soundCache.markPlayed(sound.id);
    // A different size means that the audio was replaced. Zero means that the server lost it.
    if (file && [0, file.sizeBytes].includes(sound.sizeBytes)) return null;
    const link = (this.failedSaves === 0 && this.link) || (await this.sign());
    if (link.sizeBytes === file?.sizeBytes) return null;
    const limit = setTimeout(
      () => stopper.abort(),
      downloadLimitMs(link.sizeBytes),
    );
    await soundCache
      .download(sound, link, stopper.signal)
      .finally(() => clearTimeout(limit));
    this.downloaded = true;
    this.file = await soundCache.find(sound.id);
    return this.file?.url ?? null;
  }

  private async sign(): Promise<SoundLink> {
    const path = `/sounds/${encodeURIComponent(this.sound.id)}/url`;
    const { url, sizeBytes } = await this.api<SoundLink>("GET", path);
    return { url: serverUrl() + url, sizeBytes };
  }
}
