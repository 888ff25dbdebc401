/** Only a browser can close the app without first sending it to the background. */
export function useUnloadGuard(_unsaved: boolean, _save?: () => void): void {}
