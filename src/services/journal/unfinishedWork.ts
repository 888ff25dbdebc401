import * as z from "zod/mini";

import {
  checkInDraftSchema,
  type CheckInDraft,
} from "@/src/lib/journal/checkIn";
import { draftSchema, type Draft } from "@/src/lib/journal/draft";
import type {
  SpooledRecording,
  Unfinished,
} from "@/src/lib/journal/unfinished";

import { openSpool, type Spool } from "./spool";
import type { Documents } from "../storage/documents";
import { exclusively } from "../storage/exclusive";
import type { Folder } from "../storage/folder";

const DRAFT = "draft:";
const RECORDING = "recording:";
/** 0.2.0 stored a list of check-in drafts here, and 0.1.0 the note of one. */
const EARLIER_CHECK_INS = "checkInNote";

const storedDraftSchema = z.union([
  z.extend(checkInDraftSchema, { kind: z.literal("moods") }),
  z.extend(draftSchema, {
    kind: z._default(z.literal("reflections"), "reflections"),
  }),
]);
const labelSchema = z.object({ id: z.string(), createdAt: z.string() });
const earlierSchema = z.union([z.array(checkInDraftSchema), z.string()]);

type StoredDraft = z.infer<typeof storedDraftSchema>;
type Item =
  | StoredDraft
  | (SpooledRecording & { kind: "recording" })
  | { kind: "unreadable"; id: string };

interface AccountParts {
  userId: string;
  documents: Documents;
  voices: Folder;
  readOrReport<T>(key: string, schema: z.ZodMiniType<T>): Promise<T | null>;
}

function grouped(items: Item[]): Unfinished {
  return {
    reflections: items.filter((item) => item.kind === "reflections"),
    checkIns: items
      .filter((item) => item.kind === "moods")
      .sort((a, b) => (a.createdAt ?? "").localeCompare(b.createdAt ?? "")),
    recordings: items.filter((item) => item.kind === "recording"),
    unreadable: items.flatMap((item) =>
      item.kind === "unreadable" ? item.id : [],
    ),
  };
}

/**
 * The one home of an account's drafts and of the recordings that aren't voice notes yet. The unsent
 * count, Sign out, export and Delete all go through it.
 */
export class UnfinishedWork {
  readonly spool: Spool;
  /** Called after each read, and with `written` after each change made through this object. */
  onChange: (work: Unfinished, written: boolean) => void = () => {};
  /** By storage key. */
  private items = new Map<string, Item>();

  constructor(private readonly account: AccountParts) {
    this.spool = openSpool(account.voices);
  }

  /** What storage holds now, whichever tab or release wrote it. */
  read(): Promise<Unfinished> {
    return this.whileUnchanged(async (work) => work);
  }

  /** Reads it, and holds back every change until `use` has ended, so that the files it names are still there. */
  whileUnchanged<T>(use: (work: Unfinished) => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      this.items = await this.readItems();
      return use(this.announce(false));
    });
  }

  /** Rejects if it is there and can't be read, so that no editor overwrites it. */
  readReflection(id: string): Promise<Draft | null> {
    return this.inTurn(() =>
      this.account.documents.read(DRAFT + id, draftSchema),
    );
  }

  writeReflection(draft: Draft): Promise<void> {
    return this.writeDraft({ ...draft, kind: "reflections" });
  }

  writeCheckIn(draft: CheckInDraft): Promise<void> {
    return this.writeDraft({ ...draft, kind: "moods" });
  }

  removeDraft(id: string): Promise<void> {
    return this.remove(DRAFT + id);
  }

  /** Notes what a recording is for while it is made, so that a killed app can put it there. */
  label(recording: SpooledRecording): Promise<void> {
    const { name, reflectionId: id, createdAt } = recording;
    const item = { ...recording, kind: "recording" } as const;
    return this.write(RECORDING + name, { id, createdAt }, item);
  }

  /** Removes a recording from the spool. The label goes first, so that a stop halfway can't bring part of it back. */
  async unspool(name: string): Promise<void> {
    await this.remove(RECORDING + name);
    await this.spool.remove(name);
  }

  /** Removes all that is unfinished of one check-in or reflection. */
  async removeEntry(id: string): Promise<void> {
    const { reflections, checkIns, recordings } = await this.read();
    for (const { name, reflectionId } of recordings)
      if (reflectionId === id) await this.unspool(name);
    for (const draft of checkIns)
      if (draft.editOf === id) await this.removeDraft(draft.id);
    const draft = reflections.find((each) => each.id === id);
    if (draft) await this.removeDraft(id);
    if (draft?.take) await this.account.voices.remove(draft.take.name);
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    return exclusively(`unfinished-${this.account.userId}`, task);
  }

  private announce(written: boolean): Unfinished {
    const work = grouped([...this.items.values()]);
    this.onChange(work, written);
    return work;
  }

  private writeDraft(draft: StoredDraft): Promise<void> {
    return this.write(DRAFT + draft.id, draft, draft);
  }

  private write(key: string, value: unknown, item: Item): Promise<void> {
    return this.inTurn(async () => {
      await this.account.documents.write(key, value);
      this.items.set(key, item);
      this.announce(true);
    });
  }

  private remove(key: string): Promise<void> {
    return this.inTurn(async () => {
      await this.account.documents.remove(key);
      if (this.items.delete(key)) this.announce(true);
    });
  }

  private async readItems(): Promise<Map<string, Item>> {
    const { account } = this;
    const items = new Map<string, Item>();
    for (const draft of await this.moveEarlierCheckIns())
      items.set(DRAFT + draft.id, draft);
    for (const key of await account.documents.keys(DRAFT)) {
      const draft = await account.readOrReport(key, storedDraftSchema);
      const id = key.slice(DRAFT.length);
      items.set(key, draft ?? { kind: "unreadable", id });
    }
    for (const key of await account.documents.keys(RECORDING)) {
      const label = await account.readOrReport(key, labelSchema);
      const name = key.slice(RECORDING.length);
      items.set(
        key,
        label
          ? {
              kind: "recording",
              name,
              reflectionId: label.id,
              createdAt: label.createdAt,
            }
          : { kind: "unreadable", id: name },
      );
    }
    return items;
  }

  /** Done at every read, under the lock that 0.2.0 takes, since a tab of that release may still be writing there. */
  private moveEarlierCheckIns(): Promise<StoredDraft[]> {
    const { account } = this;
    return exclusively(EARLIER_CHECK_INS, async () => {
      const stored = await account.readOrReport(
        EARLIER_CHECK_INS,
        earlierSchema,
      );
      if (stored === null) return [];
      const drafts = (
        typeof stored === "string"
          ? [{ id: EARLIER_CHECK_INS, editOf: null, tags: [], note: stored }]
          : stored
      )
        .filter(({ editOf, note }) => editOf !== null || note.trim() !== "")
        .map((draft) => ({ ...draft, kind: "moods" as const }));
      try {
        for (const draft of drafts)
          await account.documents.write(DRAFT + draft.id, draft);
        await account.documents.remove(EARLIER_CHECK_INS);
      } catch {
        // On a full device they stay where they are, and a later read moves them.
      }
      return drafts;
    });
  }
}
