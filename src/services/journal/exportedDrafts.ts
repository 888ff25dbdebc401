import type { CheckInDraft } from "@/src/lib/journal/checkIn";
import { newDraft, type Draft } from "@/src/lib/journal/draft";
import { playableName, type Take } from "@/src/lib/journal/take";

import type { AccountStorage } from "../storage/accountStorage";

export interface ExportedDrafts {
  drafts: Omit<Draft, "base" | "take" | "voiceDurationS">[];
  checkInDrafts: Omit<CheckInDraft, "base">[];
  /** The recordings that aren't voice notes yet, by the `voicePath` that their drafts give. */
  takes: Map<string, Uint8Array>;
}

/** The unfinished work as an export holds it. Its recordings are read at once, since converting one removes its file. */
export function readExportedDrafts({
  unfinished,
  voices,
}: AccountStorage): Promise<ExportedDrafts> {
  return unfinished.whileUnchanged(async (work) => {
    const drafts: ExportedDrafts["drafts"] = [];
    const takes: ExportedDrafts["takes"] = new Map();
    function add(draft: Draft, take?: Omit<Take, "seconds">): void {
      const { id, createdAt, utcOffsetMin, title, body, mood } = draft;
      const voicePath = take ? playableName(take) : draft.voicePath;
      if (take) takes.set(voicePath!, take.bytes);
      drafts.push({
        id,
        createdAt,
        utcOffsetMin,
        title,
        body,
        mood,
        voicePath,
      });
    }

    const files = await voices.names();
    for (const draft of work.reflections) {
      const name = draft.take?.name;
      const isHere = name !== undefined && files.includes(name);
      add(draft, isHere ? { name, bytes: await voices.read(name) } : undefined);
    }
    const spooled = await unfinished.spool.names();
    for (const { name, reflectionId, createdAt } of work.recordings)
      if (spooled.includes(name) && !files.includes(name))
        add(
          newDraft(reflectionId, new Date(createdAt)),
          await unfinished.spool.read(name),
        );

    const checkInDrafts = work.checkIns.map(
      ({ id, editOf, createdAt, mood, tags, note }) => ({
        id,
        editOf,
        createdAt,
        mood,
        tags,
        note,
      }),
    );
    return { drafts, checkInDrafts, takes };
  });
}
