import { messageOf } from "../errors";
import { sameContent } from "../records/content";
import { createSerialQueue } from "../serialQueue";
import {
  draftOf,
  exceedsRecord,
  NO_VOICE,
  withoutClearing,
  type Draft,
  type Writing,
} from "./draft";
import { DraftWriter } from "./draftWriter";
import type { EditorStorage } from "./storage";
import { wholeSeconds, type Take } from "./take";

export interface EditorState {
  draft: Draft;
  /** The writing that the device last stored. */
  saved: Writing;
  /** Goes up whenever the writing is replaced other than by typing. */
  generation: number;
  deletedElsewhere: boolean;
  /** Whether there are changes that the device hasn't stored. */
  dirty: boolean;
  /** Why the last save failed. */
  error: string | null;
  converting: boolean;
}

/** One reflection being edited. Its writes run in turn, and it can outlive its screen to finish a voice note. */
export class Editor {
  state: EditorState;
  /** How many screens and jobs have it open. */
  users = 0;
  abandoned = false;
  private readonly listeners = new Set<() => void>();
  private readonly queue = createSerialQueue();
  private edits = 0;
  private conversion?: Promise<void>;
  private conversionAsked = false;
  private unwrittenTake: Take["bytes"] | null = null;
  private readonly writer: DraftWriter;

  constructor(
    private readonly storage: EditorStorage,
    draft: Draft,
    isStored: boolean,
  ) {
    this.state = {
      draft,
      saved: draft,
      generation: 0,
      deletedElsewhere: false,
      dirty: false,
      error: null,
      converting: false,
    };
    this.writer = new DraftWriter(storage, isStored ? draft : null);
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
  async addVoice(take: Take): Promise<void> {
    this.unwrittenTake = take.bytes;
    const seconds = wholeSeconds(take);
    this.edit({ ...NO_VOICE, take: { name: take.name, seconds } });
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
    // An attempt under way may be bound to fail, so a call during it earns another.
    this.conversionAsked = this.state.draft.take !== null;
    if (this.conversionAsked && !this.state.converting)
      this.conversion = this.convertWhileAsked();
    await this.conversion;
  }

  /** Saves cleared writing as it is, once the member has agreed to that. */
  confirmClearing(): Promise<boolean> {
    return this.enqueue(() => {
      this.set({ saved: this.state.draft, dirty: true });
      return this.store();
    });
  }

  undoClearing(): void {
    this.replace(withoutClearing(this.state.draft, this.state.saved));
  }

  /** Meets a change from elsewhere. An untouched editor shows it; otherwise what it holds is saved beside it. */
  catchUp(): Promise<boolean> {
    return this.enqueue(async () => {
      const { base } = this.state.draft;
      if (!base) return;
      const latest = await this.storage.readReflection(base.id);
      this.set({ deletedElsewhere: !latest });
      if (!latest || sameContent(latest, base)) return;

      const draft = withoutClearing(this.state.draft, this.state.saved);
      const touched = draft.take || !sameContent(base, { ...base, ...draft });
      if (!touched && this.storage.follow(base) === base)
        this.replace(draftOf(latest), latest);
      this.edit({});
      await this.store();
    });
  }

  /** Deletes the reflection as it is shown, with its draft and its recording. Resolves to whether it did. */
  remove(): Promise<boolean> {
    const { generation } = this.state;
    return this.enqueue(async () => {
      const { storage, state } = this;
      const seen = state.draft.base && storage.follow(state.draft.base);
      if (
        state.generation !== generation ||
        (seen && !(await storage.deleteReflection(seen)))
      )
        throw new Error(
          "This has just changed elsewhere, so it wasn't deleted.",
        );
      await this.writer.writeDraft(null);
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

  private replace(draft: Draft, saved = this.state.saved): void {
    this.set({ draft, saved, generation: this.state.generation + 1 });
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

  private async convertWhileAsked(): Promise<void> {
    this.set({ converting: true });
    while (this.conversionAsked) {
      this.conversionAsked = false;
      await this.attemptConversion();
    }
    this.set({ converting: false });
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
        await voices.write(voicePath, aac.bytes);
        if (!wanted()) return voices.remove(voicePath);
        this.edit({ voicePath, voiceDurationS: wholeSeconds(aac), take: null });
        await this.store();
      });
  }

  private async store(): Promise<void> {
    if (!this.state.dirty) return;
    const { edits, unwrittenTake } = this;
    const draft = withoutClearing(this.state.draft, this.state.saved);
    if (draft.take && unwrittenTake) {
      await this.storage.voices.write(draft.take.name, unwrittenTake);
      if (this.unwrittenTake === unwrittenTake) this.unwrittenTake = null;
    }

    const base = await this.writer.writeRecord(draft);
    const stored = { base, id: base?.id ?? draft.id };
    this.set({ draft: { ...this.state.draft, ...stored } });

    await this.writer.writeDraft(
      exceedsRecord(draft) ? { ...draft, ...stored } : null,
    );
    this.set({ saved: draft, dirty: this.edits !== edits, error: null });
  }
}
