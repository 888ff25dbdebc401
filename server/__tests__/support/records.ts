import { randomUUID } from "node:crypto";

const AT = "2027-03-01T08:30:00.000Z";

export const aSession = (changes: object = {}) => ({
  id: randomUUID(),
  ritualId: "4-7-8",
  soundId: null,
  kind: "breathe",
  startedAt: AT,
  utcOffsetMin: 0,
  localDate: "2027-03-01",
  durationS: 76,
  completed: true,
  healthSynced: false,
  ...changes,
});

export const aMood = (changes: object = {}) => ({
  id: randomUUID(),
  mood: 4,
  tags: ["work"],
  note: "",
  otherNotes: [],
  revision: { phone: 1 },
  createdAt: AT,
  utcOffsetMin: 0,
  localDate: "2027-03-01",
  ...changes,
});

export const aReflection = (changes: object = {}) => ({
  id: randomUUID(),
  title: "Morning",
  body: "Slept well.",
  mood: null,
  voicePath: null,
  voiceDurationS: null,
  voiceStored: false,
  copyOf: null,
  createdAt: AT,
  utcOffsetMin: 0,
  updatedAt: AT,
  revision: { phone: 1 },
  ...changes,
});

export const aDeletion = (id: string, revision: object) => ({
  id,
  revision,
  deleted: true,
});

export const MAKERS = {
  sessions: aSession,
  moods: aMood,
  reflections: aReflection,
};

export const several = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

export const idsOf = (records: { id: string }[]): string[] =>
  records.map(({ id }) => id);
