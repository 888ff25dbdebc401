import { shareAcrossTabs } from "../storage/exclusive.web";

const lockName = (name: string): string => `editing-${name}`;

export function markEdited(name: string): Promise<() => void> {
  return shareAcrossTabs(lockName(name));
}

export async function isMarkedEdited(name: string): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some((lock) => lock.name === lockName(name));
}
