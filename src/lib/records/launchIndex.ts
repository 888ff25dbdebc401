import * as z from "zod/mini";

import type { RecordOf } from "../schemas/records";
import type { RecordKind } from "../vocabulary";
import { isLive, type Live } from "./content";
import {
  addTotals,
  NO_TOTALS,
  spanOf,
  totalsOf,
  totalsSchema,
  type Totals,
} from "./totals";

/** A few screens of the Reflect list. */
const RECENT_REFLECTIONS = 30;

/** What the first screens need of one kind of record, so that they don't wait for years of rows. It holds no text. */
export const launchIndexSchema = z.object({
  /** Ids with their dates or times: the newest reflections, or every record from `sinceMonth` on. */
  recent: z.record(z.string(), z.string()),
  sinceMonth: z.string(),
  totals: totalsSchema,
});
export type LaunchIndex = z.infer<typeof launchIndexSchema>;

type Named = [id: string, time: string];

interface IndexRule<T> {
  timeOf(record: T): string;
  /** Those that the index goes on naming. */
  recentOf(named: Named[], sinceMonth: string): Named[];
  totalsOf(records: T[]): Totals;
}

const BY_MONTH: Omit<IndexRule<{ localDate: string }>, "totalsOf"> = {
  timeOf: ({ localDate }) => localDate,
  recentOf: (named, sinceMonth) =>
    named.filter(([, date]) => date >= sinceMonth),
};

const RULES: { [K in RecordKind]: IndexRule<Live<RecordOf[K]>> } = {
  sessions: { ...BY_MONTH, totalsOf },
  moods: { ...BY_MONTH, totalsOf: spanOf },
  reflections: {
    timeOf: ({ createdAt }) => createdAt,
    recentOf: (named) =>
      named
        .sort(([, a], [, b]) => Number(a > b) - Number(a < b))
        .slice(-RECENT_REFLECTIONS),
    totalsOf: () => NO_TOTALS,
  },
};

/** The index once `written` has taken the place of `replaced`. */
export function updateIndex<K extends RecordKind>(
  kind: K,
  index: LaunchIndex,
  replaced: readonly RecordOf[K][],
  written: readonly RecordOf[K][],
  thisMonth: string,
): LaunchIndex {
  const rule = RULES[kind];
  const sinceMonth =
    thisMonth > index.sinceMonth ? thisMonth : index.sinceMonth;
  const times = new Map(Object.entries(index.recent));
  for (const record of written) {
    if (isLive(record)) times.set(record.id, rule.timeOf(record));
    else times.delete(record.id);
  }
  const others = addTotals(
    index.totals,
    rule.totalsOf(replaced.filter(isLive)),
    -1,
  );
  return {
    recent: Object.fromEntries(rule.recentOf([...times], sinceMonth)),
    sinceMonth,
    totals: addTotals(others, rule.totalsOf(written.filter(isLive))),
  };
}

export function buildIndex<K extends RecordKind>(
  kind: K,
  records: readonly RecordOf[K][],
  thisMonth: string,
): LaunchIndex {
  const empty = { recent: {}, sinceMonth: thisMonth, totals: NO_TOTALS };
  return updateIndex(kind, empty, [], records, thisMonth);
}
