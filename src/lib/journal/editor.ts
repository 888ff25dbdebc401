import { messageOf } from "../errors";
import { sameContent } from "../records/content";
import type { Reflection } from "../schemas/records";
import { createSerialQueue } from "../serialQueue";
import {
  isBlank,
  needsKeeping,
  NO_VOICE,
  recordOf,
  type Draft,
  type Writing,
} from "./draft";
import type { EditorStorage, Take } from "./storage";

export interface EditorState {
  draft: Draft;
  /** Whether there are changes that the device hasn't stored. */
  dirty: boolean;
  /** Why the last save failed. */
  error: string | null;
  converting: boolean;
}

/** One reflection being edited. Its writes run in turn, and it can outlive its screen to finish a voice note. */
export class Editor {
  state: EditorState;
  private readonly listeners = new Set<() => void>();
  private readonly queue = createSerialQueue();
  private edits = 0;
  private abandoned = false;
  private conversionAsked = false;
  private unwrittenTake: Take["bytes"] | null = null;
  /** The draft that storage holds, if any. */
  private storedDraft: Draft | null;

  constructor(
    private readonly storage: EditorStorage,
    draft: Draft,
    isStored: boolean,
  ) {
    this.state = { draft, dirty: false, error: null, converting: false };
    this.storedDraft = isStored ? draft : null;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  write(writing: Partial<Writing>): void {
    const { draft } = this.state;
    const fields = Object.keys(writing) as (keyof Writing)[];
    if (fields.some((field) => writing[field] !== draft[field]))
      this.edit(writing);
  }

  /** Resolves to whether everything so far is stored. */
  save(): Promise<boolean> {
    return this.enqueue(() => this.store());
  }

  /** Resolves once the recording is stored as it came. Converting it goes on afterwards. */
  async addVoice({ bytes, seconds }: Take): Promise<void> {
    this.unwrittenTake = bytes;
    const name = `${this.storage.newId()}.take`;
    this.edit({ ...NO_VOICE, take: { name, seconds } });
    await this.save();
    void this.convertTake();
  }

  removeVoice(): Promise<boolean> {
    this.unwrittenTake = null;
    this.edit(NO_VOICE);
    return this.save();
  }

  /** Makes the waiting recording the voice note. If that can't be done now, it goes on waiting. */
  async convertTake(): Promise<void> {
    if (!this.state.draft.take) return;
    // An attempt under way may be bound to fail, so a call during it earns another.
    this.conversionAsked = true;
    if (this.state.converting) return;
    this.set({ converting: true });
    while (this.conversionAsked) {
      this.conversionAsked = false;
      await this.attemptConversion();
    }
    this.set({ converting: false });
  }

  /** Deletes the reflection, its draft and its recording. Resolves to whether it did. */
  remove(): Promise<boolean> {
    return this.enqueue(async () => {
      const { base } = this.state.draft;
      if (base)
        await this.storage.deleteReflection(this.storage.follow(base).id);
      await this.keep(null);
      this.abandon();
    });
  }

  /** Nothing more is written. */
  abandon(): void {
    this.abandoned = true;
    this.set({ dirty: false, error: null });
  }

  private set(change: Partial<EditorState>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }

  private edit(change: Partial<Draft>): void {
    if (this.abandoned) return;
    this.edits += 1;
    this.set({ draft: { ...this.state.draft, ...change }, dirty: true });
  }

  private enqueue(work: () => Promise<void>): Promise<boolean> {
    return this.queue(async () => (this.abandoned ? undefined : work())).then(
      () => true,
      (error) => {
        this.set({ error: messageOf(error) });
        return false;
      },
    );
  }

  private async attemptConversion(): Promise<void> {
    const { take } = this.state.draft;
    if (!take || this.unwrittenTake) return;
    const { voices, toAac, newId } = this.storage;
    const wanted = (): boolean =>
      !this.abandoned && this.state.draft.take === take;

    const aac = await voices
      .read(take.name)
      .then(toAac)
      .catch(() => null);
    if (aac && wanted())
      await this.enqueue(async () => {
        const voicePath = `${newId()}.m4a`;
        await voices.write(voicePath, aac);
        if (!wanted()) return voices.remove(voicePath);
        this.edit({ voicePath, voiceDurationS: take.seconds, take: null });
        await this.store();
      });
  }

  private async store(): Promise<void> {
    if (!this.state.dirty) return;
    const { edits, unwrittenTake } = this;
    const { draft } = this.state;
    if (draft.take && unwrittenTake) {
      await this.storage.voices.write(draft.take.name, unwrittenTake);
      if (this.unwrittenTake === unwrittenTake) this.unwrittenTake = null;
    }

    const base = await this.storeRecord(draft);
    const stored = { base, id: base?.id ?? draft.id };
    this.set({ draft: { ...this.state.draft, ...stored } });

    await this.keep(needsKeeping(draft) ? { ...draft, ...stored } : null);
    this.set({ dirty: this.edits !== edits, error: null });
  }

  /** Resolves to the stored version, or to null when there is nothing in it to store. */
  private async storeRecord(draft: Draft): Promise<Reflection | null> {
    const { storage } = this;
    const base = draft.base && storage.follow(draft.base);
    const id = base?.id ?? draft.id;
    const edit = recordOf(
      { ...draft, base, id },
      storage.userId,
      storage.now(),
    );
    if (base ? sameContent(base, edit) : isBlank(edit)) return base;

    // Even an emptied one is saved first, so that a change from elsewhere isn't deleted with it.
    const saved = await storage.saveReflection(base, edit);
    if (!isBlank(saved)) return saved;
    await storage.deleteReflection(saved.id);
    return null;
  }

  private async keep(draft: Draft | null): Promise<void> {
    const { storedDraft, storage } = this;
    if (draft) await storage.writeDraft(draft);
    if (storedDraft && storedDraft.id !== draft?.id)
      await storage.removeDraft(storedDraft.id);
    this.storedDraft = draft;
    if (storedDraft?.take && storedDraft.take.name !== draft?.take?.name)
      await storage.voices.remove(storedDraft.take.name);
  }
}
