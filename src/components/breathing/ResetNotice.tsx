import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import { useCovered } from "@/src/hooks/useCovered";
import { usePremium } from "@/src/hooks/usePremium";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectLapsedReset } from "@/src/store/breathing/selectors";
import { noteResetLapse } from "@/src/store/breathing/session";

import { useRitual } from "./useRitual";
import Button from "../common/Button";
import Callout from "../common/Callout";

/** Says once that the end of Premium has changed what Reset plays. It stays until OK or the next launch. */
export default function ResetNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const premium = usePremium();
  const lapsed = useAppSelector((state) => selectLapsedReset(state, premium));
  const { ritual } = useRitual("resetRitualId");
  const covered = useCovered();
  const inSight = useIsFocused() && !covered;
  const [lost, setLost] = useState<string | null>(null);

  if (lapsed && inSight && lost === null) setLost(lapsed.name);
  useEffect(() => {
    if (lapsed && lost !== null) dispatch(noteResetLapse());
  }, [lapsed, lost, dispatch]);

  if (lost === null || premium) return null;
  return (
    <Callout
      message={`Premium has ended, so Reset plays ${ritual.name} in place of ${lost}.`}
    >
      <Button mode="text" onPress={() => setLost(null)}>
        OK
      </Button>
    </Callout>
  );
}
