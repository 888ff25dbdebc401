import { useAppSelector } from "@/src/hooks/useStore";
import type { Draft } from "@/src/lib/journal/draft";

export function useDrafts(): Draft[] | null {
  return useAppSelector((state) => state.unfinished?.reflections ?? null);
}
