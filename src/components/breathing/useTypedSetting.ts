import { useRef } from "react";

export interface TypedSetting<T> {
  /** A field's text changed. `value` is null when it now makes no valid setting. */
  typed(before: string, after: string, value: T | null): void;
  /** The member has left the field, or chosen `value` some other way. */
  settle(value?: T): void;
}

/**
 * A setting that saves itself as it is typed. On the way to a wrong "90" the text passes through a
 * valid "9" that nobody meant, so wrong text takes the setting back to what it was before the typing.
 */
export function useTypedSetting<T>(
  stored: T,
  store: (value: T) => void,
): TypedSetting<T> {
  const settled = useRef(stored);
  return {
    typed(before, after, value) {
      const isReplaced = !after.startsWith(before) && !before.startsWith(after);
      if (isReplaced) settled.current = stored;
      store(value ?? settled.current);
    },
    settle(value = stored) {
      settled.current = value;
      if (value !== stored) store(value);
    },
  };
}
