/** Every size limit that the forms, the store and the server share. */
export const LIMITS = {
  noteCharacters: 280,
  titleCharacters: 80,
  bodyCharacters: 10_000,
  voiceSeconds: 300,
  /** Five minutes of stereo AAC at 256 kbit/s is 9.6 MB. */
  voiceBytes: 12 * 1024 * 1024,
  /** Records in one upload, and in one page of changes. */
  batchRecords: 200,
  /** A week: a looped sound can play for days. */
  sessionSeconds: 7 * 24 * 60 * 60,
  /** A hundred years. */
  streakDays: 36_525,
  /** Sign-ins that have edited one reflection. */
  revisionWriters: 200,
  /** In one account. Ten years of daily use make about 20,000. */
  accountRecords: 500_000,
  /** How long an emailed sign-in code works. */
  codeMinutes: 10,
} as const;

/** Counts Unicode code points, on which every JavaScript engine agrees. */
export function countCharacters(text: string): number {
  let count = 0;
  for (let at = 0; at < text.length; count++)
    at += text.codePointAt(at)! > 0xffff ? 2 : 1;
  return count;
}
