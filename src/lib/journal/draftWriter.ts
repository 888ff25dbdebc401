import { sameReflection } from "../records/content";
import { sameJson } from "../sameJson";
import {
  differsFromRecord,
  exceedsRecord,
  isBlank,
  recordOf,
  type Draft,
  type Writing,
} from "./draft";
import type { EditorStorage } from "./storage";
import type { Take } from "./take";
import type { Reflection } from "../schemas/records";

const contentOf = (draft: Draft | null): unknown =>
  draft && [draft.title, draft.body, draft.mood, draft.voicePath, draft.take];

/** What a save has settled about a draft. */
export type Saved = Pick<Draft, "id" | "base" | "voicePath" | "voiceDurationS">;

/** Does one editor's writes: its draft, its record, and the files that they name. */
export class DraftWriter {
  /** The recordings that are only in memory and in the spool so far. */
  private readonly spooled = new Map<string, Take>();
  /** The writing at the last `save` that got through. */
  private savedWriting: Writing;

  constructor(
    private readonly storage: EditorStorage,
    opened: Draft,
    /** The draft that storage holds, if any. */
    private stored: Draft | null,
  ) {
    this.savedWriting = opened;
  }

  /** The next write stores this recording if its draft names it, and drops it if not. */
  receive(take: Take): void {
    this.spooled.set(take.name, take);
  }

  isOnlySpooled(name: string): boolean {
    return this.spooled.has(name);
  }

  /** Puts the draft on the device, and leaves its record as it is. */
  async keep(draft: Draft): Promise<void> {
    const takes = [...this.spooled.values()];
    const named = takes.find(({ name }) => name === draft.take?.name);
    if (named) await this.storage.voices.write(named.name, named.bytes);
    await this.replaceDraft(draft, differsFromRecord(draft));
    for (const take of takes) await this.unspool(take, take === named);
  }

  /**
   * Stores as much as a record can hold, and keeps the draft only for the rest. `onRecord` is told
   * as soon as the record is stored, since what follows may still fail.
   */
  async save(draft: Draft, onRecord: (saved: Saved) => void): Promise<void> {
    // An app that is killed between the two writes must not leave a draft that is older than its record.
    await this.keep(draft);
    const base = await this.writeRecord(draft);
    const saved = {
      id: base?.id ?? draft.id,
      base,
      // A voice note that was deleted elsewhere is gone from the record.
      voicePath: base?.voicePath ?? null,
      voiceDurationS: base?.voiceDurationS ?? null,
    };
    onRecord(saved);
    this.savedWriting = draft;
    await this.replaceDraft({ ...draft, ...saved }, exceedsRecord(draft));
  }

  /** Takes back the writing that `keep` has stored since the last save, and drops a recording that couldn't be stored. */
  async revert(): Promise<void> {
    for (const take of this.spooled.values())
      await this.unspool(take, take.name === this.stored?.take?.name);
    const { title, body, mood } = this.savedWriting;
    if (this.stored) await this.keep({ ...this.stored, title, body, mood });
  }

  /** Removes all that is unfinished of a reflection whose record is deleted. */
  async clear({ id, voicePath }: Draft): Promise<void> {
    for (const take of this.spooled.values()) await this.unspool(take, false);
    await this.storage.unfinished.removeEntry(id);
    if (this.stored) await this.replaceDraft(this.stored, false);
    if (voicePath) await this.storage.releaseVoice(voicePath);
  }

  private async unspool({ name }: Take, isStored: boolean): Promise<void> {
    await this.storage.unfinished.unspool(name);
    if (!isStored) await this.storage.voices.remove(name);
    this.spooled.delete(name);
  }

  /** Resolves to the stored version, or to null when there is nothing in it to store. */
  private async writeRecord(draft: Draft): Promise<Reflection | null> {
    const { storage } = this;
    const base = draft.base && storage.follow(draft.base);
    const id = base?.id ?? draft.id;
    const edit = recordOf(
      { ...draft, base, id },
      storage.userId,
      storage.now(),
    );
    const unchanged = base ? sameReflection(base, edit) : isBlank(edit);
    // A stored draft takes its record's place in the list. Saving splits it off from a version that it would hide.
    const wouldHide =
      base && exceedsRecord(draft) && (await this.isOutdated(base));
    if (unchanged && !wouldHide) return base;

    // Even an emptied one is saved first, so that a change from elsewhere isn't deleted with it.
    const saved = await storage.saveReflection(base, edit);
    if (!isBlank(saved)) return saved;
    await storage.deleteReflection(saved);
    return null;
  }

  /** Stores the draft if it is `needed`, removes the one before it, and then the files that only that one named. */
  private async replaceDraft(draft: Draft, needed: boolean): Promise<void> {
    const { stored, storage } = this;
    const next = needed ? draft : null;
    if (sameJson(next, stored)) return;

    await this.spareOtherTabs(draft);
    if (next) await storage.unfinished.writeReflection(next);
    if (stored && stored.id !== next?.id)
      await storage.unfinished.removeDraft(stored.id);
    this.stored = next;

    if (stored?.take && stored.take.name !== draft.take?.name)
      await storage.voices.remove(stored.take.name);
    if (stored?.voicePath && stored.voicePath !== draft.voicePath)
      await storage.releaseVoice(stored.voicePath);
  }

  /** Tabs store a reflection's draft in one place. One of theirs that no record holds becomes an entry of its own. */
  private async spareOtherTabs(draft: Draft): Promise<void> {
    const { unfinished, newId } = this.storage;
    const found = await unfinished.readReflection(draft.id);
    const isOurs = [this.stored, draft].some((ours) =>
      sameJson(contentOf(ours), contentOf(found)),
    );
    if (found && exceedsRecord(found) && !isOurs)
      await unfinished.writeReflection({ ...found, id: newId(), base: null });
  }

  private async isOutdated(version: Reflection): Promise<boolean> {
    const latest = await this.storage.readReflection(version.id);
    return latest !== null && !sameReflection(latest, version);
  }
}
