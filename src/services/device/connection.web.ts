/** NetInfo follows `navigator.connection` in Chromium, which can miss going offline. These events don't. */
export function watchConnection(
  onChange: (online: boolean) => void,
): () => void {
  const listening = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const event of ["online", "offline"])
    window.addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
