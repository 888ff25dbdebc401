import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { healthStore } from "@/src/services/health/healthStore";
import { turnHealthOff } from "@/src/store/health/thunks";

import Button from "../common/Button";
import Callout from "../common/Callout";

/** Says why health sync turned itself off. */
export default function HealthBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const stopped = useAppSelector(({ health }) => health.value.stopped);
  const task = useTask();
  if (!stopped || !healthStore) return null;

  const reason =
    stopped === "revoked"
      ? `the permission to write to ${healthStore.name} was withdrawn. You can turn it on again in Settings`
      : `${healthStore.name} can't store mindful minutes on this device`;
  return (
    <Callout message={task.error ?? `Health sync is off, because ${reason}.`}>
      <Button
        mode="text"
        onPress={() => void task.run(() => dispatch(turnHealthOff()))}
      >
        Dismiss
      </Button>
    </Callout>
  );
}
