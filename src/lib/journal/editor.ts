import { messageOf } from "../errors";
import { sameReflection } from "../records/content";
import { createSerialQueue } from "../serialQueue";
import { Conversion } from "./conversion";
import {
  differsFromRecord,
  draftOf,
  exceedsRecord,
  fullestOf,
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
  /** What comes back if the writing is cleared and that isn't confirmed: as it was opened, or longer if it was saved so. */
  fullest: Writing;
  /** Goes up whenever the writing is replaced other than by typing. */
  generation: number;
  deletedElsewhere: boolean;
  /** Whether there are changes that haven't been saved. */
  dirty: boolean;
  /** The number of the piece of storage work under way, if one is. */
  job: number | null;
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
  private readonly writer: DraftWriter;
  private readonly conversion = new Conversion(
    () => this.attemptConversion(),
    (converting) => this.set({ converting }),
  );
  private edits = 0;
  private editsKept = 0;
  private jobs = 0;

  constructor(
    private readonly storage: EditorStorage,
    draft: Draft,
    isStored: boolean,
  ) {
    this.state = {
      draft,
      fullest: draft,
      generation: 0,
      deletedElsewhere: false,
      // An app that was stopped between two saves leaves a draft that a record can hold.
      dirty: isStored && !exceedsRecord(draft),
      job: null,
      error: null,
      converting: false,
    };
    this.writer = new DraftWriter(storage, draft, isStored ? draft : null);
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

  /** Puts what has been typed on the device, as a draft. Nothing is sent, so this can be called often. */
  async keep(): Promise<void> {
    const { dirty, job } = this.state;
    // Calls don't pile up behind slow storage, where Done would wait for them all.
    if (!dirty || job !== null || this.editsKept === this.edits) return;
    this.editsKept = this.edits;
    await this.enqueue(() => this.writer.keep(this.storable()));
  }

  /** Stores the record, which is then sent. Resolves to whether everything so far is stored. */
  async save(): Promise<boolean> {
    return !this.state.dirty || this.enqueue(() => this.store());
  }

  /** Resolves to whether the recording is stored as it came. Until it is, it stays in the spool. Converting it goes on afterwards. */
  async addVoice(take: Take): Promise<boolean> {
    if (this.abandoned)
      return this.storage.unfinished.unspool(take.name).then(() => false);
    this.writer.receive(take);
    const seconds = wholeSeconds(take);
    this.edit({ ...NO_VOICE, take: { name: take.name, seconds } });
    const stored = await this.save();
    void this.convertTake();
    return stored;
  }

  removeVoice(): Promise<boolean> {
    this.edit(NO_VOICE);
    return this.save();
  }

  /** Makes the waiting recording the voice note. If that can't be done now, it goes on waiting. */
  convertTake(): Promise<void> {
    const { conversion } = this;
    return this.state.draft.take ? conversion.run() : conversion.ended();
  }

  /** Saves cleared writing as it is, once the member has agreed to that. */
  confirmClearing(): Promise<boolean> {
    return this.enqueue(() => {
      this.set({ fullest: this.state.draft, dirty: true });
      return this.store();
    });
  }

  undoClearing(): void {
    this.replace(this.storable(), this.state.fullest);
  }

  /** Meets a change from elsewhere. An untouched editor shows it; otherwise what it holds is saved beside it. */
  catchUp(): Promise<boolean> {
    return this.enqueue(async () => {
      await this.forgetLostTake();
      const { base } = this.state.draft;
      if (!base) return;
      const latest = await this.storage.readReflection(base.id);
      this.set({ deletedElsewhere: !latest });
      if (!latest || sameReflection(latest, base)) return;

      const touched = differsFromRecord(this.storable());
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
      await this.writer.clear(state.draft);
      this.abandon();
    });
  }

  /** Gives up the changes since the last save. If storage refuses even that, they stay as a draft. */
  async discard(): Promise<void> {
    this.abandon();
    await this.queue(() => this.writer.revert()).catch(() => undefined);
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

  private replace(draft: Draft, fullest: Writing): void {
    this.set({ draft, fullest, generation: this.state.generation + 1 });
  }

  private storable(): Draft {
    return withoutClearing(this.state.draft, this.state.fullest);
  }

  private enqueue(work: () => Promise<void>): Promise<boolean> {
    return this.queue(async () => {
      if (this.abandoned) return true;
      this.set({ job: ++this.jobs });
      try {
        await work();
        return true;
      } catch (error) {
        this.set({ error: messageOf(error) });
        return false;
      } finally {
        this.set({ job: null });
      }
    });
  }

  /** A recording whose file is gone has been converted or deleted by another tab. */
  private async forgetLostTake(): Promise<void> {
    const { take } = this.state.draft;
    if (!take || this.writer.isOnlySpooled(take.name)) return;
    const lost = (await this.storage.voices.sizeOf(take.name)) === null;
    if (lost && this.state.draft.take === take) this.edit({ take: null });
  }

  private async attemptConversion(): Promise<void> {
    const { take } = this.state.draft;
    if (!take || this.writer.isOnlySpooled(take.name)) return;
    const { voices, toAac, newId } = this.storage;
    const wanted = (): boolean =>
      !this.abandoned && this.state.draft.take === take;

    const aac = await toAac(await voices.read(take.name));
    if (!wanted()) return;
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
    const { edits } = this;
    const draft = this.storable();
    await this.writer.save(draft, ({ id, base, ...voice }) => {
      const now = this.state.draft;
      const sameVoice = now.voicePath === draft.voicePath;
      this.set({ draft: { ...now, id, base, ...(sameVoice && voice) } });
    });
    const fullest = fullestOf(this.state.fullest, draft);
    this.set({ fullest, dirty: this.edits !== edits, error: null });
  }
}
