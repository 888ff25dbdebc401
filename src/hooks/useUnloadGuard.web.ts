import { useEffect } from "react";

/** A closing tab doesn't wait for a write. While something is unsaved, this starts one and has the browser ask. */
export function useUnloadGuard(unsaved: boolean, save?: () => void): void {
  useEffect(() => {
    if (!unsaved) return;
    function ask(event: BeforeUnloadEvent): void {
      event.preventDefault();
      save?.();
    }
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [unsaved, save]);
}
