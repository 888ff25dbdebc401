import { randomUUID } from "node:crypto";

import { sameContent } from "../../records/content";
import { reflectionSchema } from "../../schemas/records";
import { draftOf, draftSchema, newDraft } from "../draft";
import { Editor } from "../editor";

export const take = (byte) => ({
  name: randomUUID(),
  bytes: Uint8Array.of(byte),
  seconds: 3,
});

/** A device in memory. Its "encoder" adds 100 to a recording's one byte. */
export function aDevice() {
  const rows = new Map();
  const drafts = new Map();
  const files = new Map();
  const faults = { full: false, encoder: async () => {} };
  async function put(map, key, value) {
    if (faults.full) throw new Error("Full.");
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
      if (rows.has(edit.id) && !sameContent(rows.get(edit.id), base))
        edit = { ...edit, id: randomUUID(), copyOf: edit.id };
      await put(rows, edit.id, reflectionSchema.parse(edit));
      release(base?.voicePath);
      return rows.get(edit.id);
    },
    async deleteReflection(seen) {
      if (!sameContent(rows.get(seen.id), seen)) return false;
      rows.delete(seen.id);
      release(seen.voicePath);
      return true;
    },
    writeDraft: (draft) => put(drafts, draft.id, draftSchema.parse(draft)),
    removeDraft: async (id) => void drafts.delete(id),
    voices: {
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
  const stored = () => ({
    rows: [...rows.values()],
    drafts: [...drafts.values()],
    files: [...files.values()].map((bytes) => bytes[0]),
  });
  return { faults, open, rows, stored };
}
