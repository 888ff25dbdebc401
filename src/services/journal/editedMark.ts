/** Tells other tabs that a reflection has an editor here. Resolves to the way to stop. A phone has no other tabs. */
export async function markEdited(_name: string): Promise<() => void> {
  return () => {};
}

export async function isMarkedEdited(_name: string): Promise<boolean> {
  return false;
}
