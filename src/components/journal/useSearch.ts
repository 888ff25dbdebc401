import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";

import { search, searchTextOf } from "@/src/lib/journal/search";
import type { Entry } from "@/src/store/journal/selectors";

const ENTRIES_PER_STEP = 100;

/** The entries that match. Their text is folded ahead in small steps, so that the first keystroke is as quick as the rest. */
export function useSearch(entries: Entry[], query: string): Entry[] {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    let timer = setTimeout(foldFrom, 0, 0);
    function foldFrom(start: number): void {
      const end = start + ENTRIES_PER_STEP;
      entries.slice(start, end).forEach(searchTextOf);
      if (end < entries.length) timer = setTimeout(foldFrom, 0, end);
    }
    return () => clearTimeout(timer);
  }, [entries, focused]);

  return useMemo(() => search(entries, query), [entries, query]);
}
