import type { Sound } from "@/src/lib/schemas/catalogue";
import { createSerialQueue } from "@/src/lib/serialQueue";

import type { Api } from "../api/client";
import { serverUrl } from "../api/serverUrl";
import { soundCache, type SoundLink } from "./cache";

/** Where one track's audio comes from: its cached file, or a signed link while the file downloads. */
export class TrackSource {
  private file: SoundLink | null = null;
  private link: SoundLink | null = null;
  private openedFile = false;
  private readonly enqueue = createSerialQueue();
  private readonly wanted = new AbortController();

  constructor(
    readonly sound: Sound,
    private readonly api: Api,
  ) {}

  /** A link is signed anew each time, so asking again renews an expired one. */
  async locate(): Promise<{ uri: string; local: boolean }> {
    this.file = await soundCache.find(this.sound.id).catch(() => null);
    this.openedFile = this.file !== null;
    if (this.file) return { uri: this.file.url, local: true };
    this.link = await this.sign();
    return { uri: this.link.url, local: false };
  }

  /** After the player failed: a file that it can't play isn't worth keeping. */
  async distrust(): Promise<void> {
    if (this.openedFile) await soundCache.remove(this.sound.id);
  }

  /**
   * Makes sure that the track is cached. Resolves to the file's address if it takes a stream's place.
   * It waits its turn behind a download under way, which may be bound to fail.
   */
  save(): Promise<string | null> {
    return this.enqueue(() => this.attemptSave());
  }

  abandon(): void {
    this.wanted.abort();
  }

  private async attemptSave(): Promise<string | null> {
    if (this.wanted.signal.aborted) return null;
    const { sound, file, link } = this;
    this.link = null;
    if (file) await soundCache.markPlayed(sound.id);
    // A different size means that an editor replaced the audio. Zero means that the server lost it.
    if (file && [0, file.sizeBytes].includes(sound.sizeBytes)) return null;
    const signed = link ?? (await this.sign());
    if (signed.sizeBytes === file?.sizeBytes) return null;
    await soundCache.download(sound, signed, this.wanted.signal);
    this.file = await soundCache.find(sound.id);
    return this.file?.url ?? null;
  }

  private async sign(): Promise<SoundLink> {
    const path = `/sounds/${encodeURIComponent(this.sound.id)}/url`;
    const { url, sizeBytes } = await this.api<SoundLink>("GET", path);
    return { url: serverUrl() + url, sizeBytes };
  }
}
