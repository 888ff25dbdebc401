import * as z from "zod/mini";

import { isCounted } from "../progress/activity";
import type { Session } from "../schemas/records";

/** The figures of all time: the counted sessions' length, and the dates that check-ins and sessions span. */
export const totalsSchema = z.object({
  breathingSeconds: z.int(),
  listeningSeconds: z.int(),
  firstDate: z.nullable(z.string()),
  lastDate: z.nullable(z.string()),
});
export type Totals = z.infer<typeof totalsSchema>;

export const NO_TOTALS: Totals = {
  breathingSeconds: 0,
  listeningSeconds: 0,
  firstDate: null,
  lastDate: null,
};

function spanTo(totals: Totals, date: string | null): void {
  if (date === null) return;
  if (!totals.firstDate || date < totals.firstDate) totals.firstDate = date;
  if (!totals.lastDate || date > totals.lastDate) totals.lastDate = date;
}

/** The dates that the records span, with no time. */
export function spanOf(records: readonly { localDate: string }[]): Totals {
  const totals = { ...NO_TOTALS };
  for (const { localDate } of records) spanTo(totals, localDate);
  return totals;
}

export function totalsOf(sessions: readonly Session[]): Totals {
  const totals = spanOf(sessions);
  for (const { kind, durationS } of sessions.filter(isCounted)) {
    if (kind === "breathe") totals.breathingSeconds += durationS;
    else totals.listeningSeconds += durationS;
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
