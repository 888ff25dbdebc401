/** Android asks by itself when a guarded item is stored. */
export async function askBeforeEnrolling(): Promise<boolean> {
  return true;
}
