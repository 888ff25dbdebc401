/** A browser's Back leaves the app by itself, since the navigator offers it no screen to close while covered. */
export function leaveOnBack(): () => void {
  return () => {};
}
