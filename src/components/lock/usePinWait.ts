import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { noteWait } from "@/src/store/lock/thunks";

const NOTE_EVERY_S = 5;

/** The whole seconds that are left of the wait after wrong PINs, or 0. */
export function usePinWait(): number {
  const dispatch = useAppDispatch();
  const endsAt = useAppSelector((state) => state.lock.waitEndsAt);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      const leftMs =
        endsAt === null ? 0 : Math.max(0, endsAt - performance.now());
      const left = Math.ceil(leftMs / 1000);
      setSeconds(left);
      // A note that fails can only make the wait longer after a restart.
      if (endsAt !== null && left % NOTE_EVERY_S === 0)
        dispatch(noteWait()).catch(() => undefined);
      if (left > 0) timer = setTimeout(tick, leftMs % 1000 || 1000);
    }
    tick();
    return () => clearTimeout(timer);
  }, [endsAt, dispatch]);

  return seconds;
}
