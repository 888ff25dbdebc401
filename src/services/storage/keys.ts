import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

export const rowKey = (kind: RecordKind, id: string): string => `${kind}:${id}`;
export const indexKey = (kind: RecordKind): string => `index:${kind}`;
export const cursorKey = (kind: RecordKind): string => `cursor:${kind}`;
export const pullKey = (kind: RecordKind): string => `pull:${kind}`;
export const PROGRESS_KEY = "progress";
export const WRITER_KEY = "writer";
export const DELETION_MARK_KEY = "deletionUnconfirmed";

/**
 * The documents that are true only beside the rows that they were written with. The writer's name
 * is one because its counts are in the rows: after a restored backup it could use one twice.
 */
export const BOOKKEEPING_KEYS = [
  PROGRESS_KEY,
  WRITER_KEY,
  ...[cursorKey, pullKey, indexKey].flatMap((key) => RECORD_KINDS.map(key)),
];
