import * as z from "zod/mini";

import type { AnyRecord } from "../schemas/records";
import { isLive } from "./content";
import { addTotals, totalsOf, totalsSchema } from "./totals";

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

/** The index once `written` has taken the place of `replaced`. */
export function updateIndex(
  index: LaunchIndex,
  replaced: readonly AnyRecord[],
  written: readonly AnyRecord[],
  thisMonth: string,
): LaunchIndex {
  const sinceMonth =
    thisMonth > index.sinceMonth ? thisMonth : index.sinceMonth;
  const times = new Map(Object.entries(index.recent));
  for (const record of written) {
    if (!isLive(record)) times.delete(record.id);
    else if ("body" in record) times.set(record.id, record.createdAt);
    else if (record.localDate >= sinceMonth)
      times.set(record.id, record.localDate);
  }

  // Only a reflection has a time of day.
  const entries = [...times];
  const recent = entries[0]?.[1].includes("T")
    ? entries
        .sort(([, a], [, b]) => Number(a > b) - Number(a < b))
        .slice(-RECENT_REFLECTIONS)
    : entries.filter(([, date]) => date >= sinceMonth);
  const others = addTotals(index.totals, totalsOf(replaced), -1);
  return {
    recent: Object.fromEntries(recent),
    sinceMonth,
    totals: addTotals(others, totalsOf(written)),
  };
}

export function buildIndex(
  records: readonly AnyRecord[],
  thisMonth: string,
): LaunchIndex {
  const empty = { recent: {}, sinceMonth: thisMonth, totals: totalsOf([]) };
  return updateIndex(empty, [], records, thisMonth);
}
