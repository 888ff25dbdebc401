/** A browser's Back can't be taken over. The lock stays above whichever screen it leads to. */
export function leaveOnBack(): () => void {
  return () => {};
}
