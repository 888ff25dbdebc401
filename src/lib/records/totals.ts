import * as z from "zod/mini";

import { isCounted } from "../progress/activity";
import type { AnyRecord } from "../schemas/records";
import { isLive } from "./content";

/** The figures of all time: the counted sessions' length, and the dates that check-ins and sessions span. */
export const totalsSchema = z.object({
  breathingSeconds: z.int(),
  listeningSeconds: z.int(),
  firstDate: z.nullable(z.string()),
  lastDate: z.nullable(z.string()),
});
export type Totals = z.infer<typeof totalsSchema>;

function spanTo(totals: Totals, date: string | null): void {
  if (date === null) return;
  if (!totals.firstDate || date < totals.firstDate) totals.firstDate = date;
  if (!totals.lastDate || date > totals.lastDate) totals.lastDate = date;
}

export function totalsOf(records: readonly AnyRecord[]): Totals {
  const totals: Totals = {
    breathingSeconds: 0,
    listeningSeconds: 0,
    firstDate: null,
    lastDate: null,
  };
  for (const record of records) {
    if ("localDate" in record && isLive(record))
      spanTo(totals, record.localDate);
    if (!("durationS" in record) || !isCounted(record)) continue;
    if (record.kind === "breathe") totals.breathingSeconds += record.durationS;
    else totals.listeningSeconds += record.durationS;
  }
  return totals;
}

/** With a `sign` of -1 the seconds of `b` are taken away. The span of dates never shrinks. */
export function addTotals(a: Totals, b: Totals, sign: 1 | -1 = 1): Totals {
  const sum = {
    ...a,
    breathingSeconds: a.breathingSeconds + sign * b.breathingSeconds,
    listeningSeconds: a.listeningSeconds + sign * b.listeningSeconds,
  };
  spanTo(sum, b.firstDate);
  spanTo(sum, b.lastDate);
  return sum;
}
