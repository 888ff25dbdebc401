import { sameContent } from "../records/content";
import type { Reflection } from "../schemas/records";
import { exceedsRecord, isBlank, recordOf, type Draft } from "./draft";
import type { EditorStorage } from "./storage";

/** Stores one editor's draft: as a record, as far as one can hold it, and beside that whole, if one can't. */
export class DraftWriter {
  constructor(
    private readonly storage: EditorStorage,
    /** The draft that storage holds, if any. */
    private stored: Draft | null,
  ) {}

  /** Resolves to the stored version, or to null when there is nothing in it to store. */
  async writeRecord(draft: Draft): Promise<Reflection | null> {
    const { storage } = this;
    const base = draft.base && storage.follow(draft.base);
    const id = base?.id ?? draft.id;
    const edit = recordOf(
      { ...draft, base, id },
      storage.userId,
      storage.now(),
    );
    const unchanged = base ? sameContent(base, edit) : isBlank(edit);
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

  /** Replaces the stored draft, and removes a recording that only the old one had. */
  async writeDraft(draft: Draft | null): Promise<void> {
    const { stored, storage } = this;
    if (draft) await storage.writeDraft(draft);
    if (stored && stored.id !== draft?.id) await storage.removeDraft(stored.id);
    this.stored = draft;
    if (stored?.take && stored.take.name !== draft?.take?.name)
      await storage.voices.remove(stored.take.name);
  }

  private async isOutdated(version: Reflection): Promise<boolean> {
    const latest = await this.storage.readReflection(version.id);
    return latest !== null && !sameContent(latest, version);
  }
}
