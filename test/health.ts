import { onNewDevice } from "./device";

const fresh = () => ({
  available: true,
  permission: "unasked" as "unasked" | "granted" | "denied",
  /** What the member answers to the system's prompt. */
  answer: "granted" as "granted" | "denied",
  /** Each permission asked for, as "write:Type" or "read:Type". */
  asked: [] as string[],
  /** The code with which writes fail. */
  failure: null as string | null,
  writes: 0,
  records: [] as { key?: string; start: Date; end: Date }[],
});

/** The device's health store, behind the doubles of both platforms' libraries. */
export const health = fresh();

onNewDevice(() => Object.assign(health, fresh()));

/** Both stores keep one record for a key, and add every record that has none. */
export function writeRecord(record: (typeof health.records)[number]) {
  const code =
    health.permission === "granted" ? health.failure : "PERMISSION_ERROR";
  if (code) throw Object.assign(new Error(code), { code });
  if (record.end <= record.start)
    throw new Error("It must end after it starts.");
  health.writes += 1;
  health.records = [
    ...health.records.filter(({ key }) => !key || key !== record.key),
    record,
  ];
}

export const mindfulMinutes = () =>
  health.records.map(({ start, end }) => (+end - +start) / 60_000);
