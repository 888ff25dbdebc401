import { randomUUID } from "node:crypto";

import { sameReflection } from "../../records/content";
import { reflectionSchema } from "../../schemas/records";
import { draftOf, draftSchema, newDraft } from "../draft";
import { Editor } from "../editor";

const take = (byte) => ({
  name: randomUUID(),
  bytes: Uint8Array.of(byte),
  seconds: 3,
});

/** A device in memory. Its "encoder" adds 100 to a recording's one byte. */
export function aDevice() {
  const rows = new Map();
  const drafts = new Map();
  const files = new Map();
  const spool = new Set();
  const faults = {
    full: false,
    fullForRecords: false,
    killed: false,
    encoder: async () => {},
  };
  async function put(map, key, value) {
    if (faults.full || faults.killed) throw new Error("Full.");
    map.set(key, value);
  }
  function release(voicePath) {
    if (![...rows.values()].some((row) => row.voicePath === voicePath))
      files.delete(voicePath);
  }
  const storage = {
    userId: "member",
    now: () => new Date(),
    newId: randomUUID,
    follow: (version) => version,
    readReflection: async (id) => rows.get(id) ?? null,
    async saveReflection(base, edit) {
      if (faults.fullForRecords) throw new Error("Full.");
      if (edit.voicePath && !files.has(edit.voicePath))
        edit = { ...edit, voicePath: null };
      const live = rows.get(edit.id);
      if (live && sameReflection(live, edit)) return live;
      if (live && !(base && sameReflection(live, base)))
        edit = { ...edit, id: randomUUID(), copyOf: edit.id };
      await put(rows, edit.id, reflectionSchema.parse(edit));
      release(base?.voicePath);
      return rows.get(edit.id);
    },
    async deleteReflection(seen) {
      if (!sameReflection(rows.get(seen.id), seen)) return false;
      rows.delete(seen.id);
      release(seen.voicePath);
      return true;
    },
    unfinished: {
      readReflection: async (id) => drafts.get(id) ?? null,
      writeReflection: (draft) =>
        put(drafts, draft.id, draftSchema.parse(draft)),
      removeDraft: async (id) => void (faults.killed || drafts.delete(id)),
      async removeEntry(id) {
        files.delete(drafts.get(id)?.take?.name);
        drafts.delete(id);
      },
      unspool: async (name) => void spool.delete(name),
    },
    releaseVoice: async (name) => release(name),
    voices: {
      sizeOf: async (name) => files.get(name)?.length ?? null,
      read: async (name) => files.get(name),
      write: (name, bytes) => put(files, name, bytes),
      remove: async (name) => void files.delete(name),
    },
    toAac: (bytes) => faults.encoder().then(() => take(bytes[0] + 100)),
  };
  /** An editor on whatever the device holds, as after a restart. */
  function open() {
    const [draft] = drafts.values();
    const [row] = rows.values();
    const start =
      draft ?? (row ? draftOf(row) : newDraft(randomUUID(), new Date()));
    return new Editor(storage, start, Boolean(draft));
  }
  /** A recording as the microphone leaves it: in memory and in the spool. */
  function record(byte) {
    const made = take(byte);
    spool.add(made.name);
    return made;
  }
  const stored = () => ({
    rows: [...rows.values()],
    drafts: [...drafts.values()],
    files: [...files.values()].map((bytes) => bytes[0]),
    spooled: spool.size,
  });
  return { faults, files, open, record, rows, stored };
}
