import { isCounted } from "../progress/activity";
import type { RecordOf, Reflection } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { isLive, voiceOf } from "./content";

/** A reflection that has a voice note. */
export type Spoken = Reflection & { voicePath: string };

interface Kind<T> {
  /** The day that it is filed under, for the streak and the month's figures. */
  dateOf(record: T): string | null;
  /** Whether it counts towards figures and badges. */
  counts(record: T): boolean;
  /** Whether it was split from another record when two edits met. */
  isCopy(record: T): boolean;
  /** The record itself, if it has a voice note. */
  spoken(record: T): Spoken | null;
}

const DATED = {
  dateOf: ({ localDate }: { localDate: string | null }) => localDate,
  isCopy: () => false,
  spoken: () => null,
};

/** What code that serves every kind of record asks of one. */
export const KINDS: { [K in RecordKind]: Kind<RecordOf[K]> } = {
  sessions: { ...DATED, counts: isCounted },
  moods: { ...DATED, counts: isLive },
  reflections: {
    dateOf: () => null,
    counts: isLive,
    isCopy: (record) => isLive(record) && record.copyOf !== null,
    spoken: (record) => (voiceOf(record) ? (record as Spoken) : null),
  },
};
