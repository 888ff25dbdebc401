import { useEffect, useEffectEvent } from "react";

/** Time to take back a slip, and for a tap on the form's button to land there and not on the next screen. */
const PAUSE_MS = 400;

/** Submits what is typed once it is complete and the typing has stopped. */
export function useAutoSubmit(
  typed: string,
  complete: boolean,
  submit: () => void,
): void {
  const submitLatest = useEffectEvent(submit);
  useEffect(() => {
    if (!complete) return;
    const timer = setTimeout(() => submitLatest(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, complete]);
}
