/** One server serves both the page and the API. */
export function serverUrl(): string {
  return location.origin;
}
