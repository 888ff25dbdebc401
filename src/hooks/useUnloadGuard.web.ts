import { useEffect } from "react";

/** A closing tab doesn't wait for a write. While something is unsaved, this starts one and has the browser ask. */
export function useUnloadGuard(unsaved: boolean, save?: () => void): void {
  useEffect(() => {
    if (!unsaved) return;
    function hold(event: BeforeUnloadEvent): void {
      event.preventDefault();
      save?.();
    }
    addEventListener("beforeunload", hold);
    return () => removeEventListener("beforeunload", hold);
  }, [unsaved, save]);
}
