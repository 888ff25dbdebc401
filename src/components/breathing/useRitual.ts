import { useMemo } from "react";

import { usePremium } from "@/src/hooks/usePremium";
import { useAppSelector } from "@/src/hooks/useStore";
import { breathOf, type Breath } from "@/src/lib/breathing/pattern";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import {
  selectBreathLength,
  selectPlayable,
} from "@/src/store/breathing/selectors";

/** The ritual chosen on the list or for Reset, and its breath at the member's length. */
export function useRitual(setting: "ritualId" | "resetRitualId"): {
  ritual: Ritual;
  breath: Breath;
} {
  const premium = usePremium();
  const ritual = useAppSelector((state) =>
    selectPlayable(state, state.breathingSettings[setting], premium),
  );
  const percent = useAppSelector((state) => selectBreathLength(state, ritual));
  return useMemo(
    () => ({ ritual, breath: breathOf(ritual, percent) }),
    [ritual, percent],
  );
}
