import { useEffect, useState } from "react";

const STUCK_MS = 5000;

export const STUCK_MESSAGE =
  "This isn't saved yet: the device's storage isn't answering. What you wrote is still here, so copy it before you close the app.";

/** Whether one `job` of storage work has been under way for too long. Pass null while there is none. */
export function useStuck(job: number | null): boolean {
  const [stuck, setStuck] = useState(false);
  useEffect(() => {
    if (job === null) return;
    const timer = setTimeout(setStuck, STUCK_MS, true);
    return () => {
      clearTimeout(timer);
      setStuck(false);
    };
  }, [job]);
  return stuck;
}
