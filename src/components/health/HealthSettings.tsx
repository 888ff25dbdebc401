import { mdiHeartPulse } from "@mdi/js";
import { useEffect, useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { healthStore } from "@/src/services/health/healthStore";
import { turnHealthOff, turnHealthOn } from "@/src/store/health/thunks";

import HealthBanner from "./HealthBanner";
import ErrorText from "../common/ErrorText";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";
import ToggleRow from "../common/ToggleRow";

export default function HealthSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const on = useAppSelector(({ health }) => health.value.on);
  const [available, setAvailable] = useState<boolean | null>(null);
  const task = useTask();
  useEffect(() => {
    healthStore?.isAvailable().then(setAvailable, () => setAvailable(false));
  }, []);
  const store = available ? healthStore : null;

  function describe(): string {
    if (!healthStore)
      return "Needs the phone app: a browser has no health store";
    if (available === false)
      return `${healthStore.name} isn't available on this device`;
    return on ? `Writes mindful minutes to ${healthStore.name}` : "Off";
  }

  const row = { icon: mdiHeartPulse, title: "Health sync", state: describe() };
  return (
    <Section
      title="Health"
      hint={
        store
          ? `Adds the breathing sessions that you do from now on. Nothing is read from ${store.name}.`
          : undefined
      }
    >
      {store ? (
        <ToggleRow
          {...row}
          value={on}
          onChange={(wanted) =>
            void task.run(() =>
              dispatch(wanted ? turnHealthOn(store) : turnHealthOff()),
            )
          }
        />
      ) : (
        <SettingRow {...row} />
      )}
      <ErrorText>{task.error}</ErrorText>
      <HealthBanner />
    </Section>
  );
}
