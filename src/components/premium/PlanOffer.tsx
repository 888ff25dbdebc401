import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { messageOf } from "@/src/lib/errors";
import type { Plan } from "@/src/services/premium/billingService";
import {
  buyPlan,
  fetchPlans,
  restorePurchase,
} from "@/src/store/premium/thunks";
import type { AppThunk } from "@/src/store/types";
import { layout } from "@/src/ui/styles/layout";

import PlanChoice from "./PlanChoice";
import Button from "../common/Button";
import Callout from "../common/Callout";
import ErrorText from "../common/ErrorText";
import Failure from "../common/Failure";
import MutedText from "../common/MutedText";
import Page from "../common/Page";

/** A page with the plans under `children`, and Buy and Restore under the thumb. */
export default function PlanOffer({
  children,
  onUnlocked,
}: {
  children: ReactNode;
  onUnlocked(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [plansError, setPlansError] = useState<string | null>(null);
  const [picked, setPicked] = useState<Plan>();
  const [outcome, setOutcome] = useState<string | null>(null);
  const [restoring, setRestoring] = useState(false);
  const task = useTask();
  const chosen = picked ?? plans[0];

  useEffect(() => {
    if (plansError === null)
      dispatch(fetchPlans()).then(setPlans, (error) =>
        setPlansError(messageOf(error)),
      );
  }, [dispatch, plansError]);

  function attempt(plan: Plan | null): void {
    const [unlock, otherwise]: [AppThunk<Promise<boolean>>, string] = plan
      ? [buyPlan(plan.id), "The purchase was cancelled. Nothing has changed."]
      : [restorePurchase(), "This account has no current purchase to restore."];
    void task.run(async () => {
      setOutcome(null);
      setRestoring(!plan);
      if (await dispatch(unlock)) onUnlocked();
      else setOutcome(otherwise);
    });
  }

  const footer = (
    <>
      <ErrorText>{task.error}</ErrorText>
      {outcome && <Callout message={outcome} />}
      <View style={layout.row}>
        <Button busy={task.busy && restoring} onPress={() => attempt(null)}>
          Restore
        </Button>
        <Button
          mode="contained"
          disabled={!chosen}
          busy={task.busy && !restoring}
          onPress={() => chosen && attempt(chosen)}
          style={styles.buy}
        >
          Buy
        </Button>
      </View>
    </>
  );
  return (
    <Page footer={footer}>
      {children}
      <Failure message={plansError} onRetry={() => setPlansError(null)} />
      {chosen && (
        <PlanChoice plans={plans} chosen={chosen} onChoose={setPicked} />
      )}
      <MutedText style={layout.centredText}>
        This version takes no payment. Buy unlocks Premium free of charge.
      </MutedText>
    </Page>
  );
}

const styles = StyleSheet.create({ buy: { flexGrow: 1 } });
