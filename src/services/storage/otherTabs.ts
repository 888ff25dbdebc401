export interface TabChannel<T> {
  tell(message: T): void;
  close(): void;
}

/** A phone runs one copy of the app, so there is nobody to tell. */
export function openTabChannel<T>(
  _name: string,
  _onMessage: (message: T) => void,
): TabChannel<T> {
  return { tell() {}, close() {} };
}
