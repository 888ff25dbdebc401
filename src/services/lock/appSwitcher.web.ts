/** A page has no say in the pictures that a browser keeps of its tabs. */
export async function hideFromSwitcher(): Promise<void> {}
