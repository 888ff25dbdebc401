import { mdiTimerOutline } from "@mdi/js";
import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { timeInWords } from "@/src/lib/dateWords";
import { SLEEP_MINUTES } from "@/src/lib/sounds/sleepTimer";
import { setSleepTimer } from "@/src/store/sounds/thunks";

import Choice from "../common/Choice";
import SettingRow from "../common/SettingRow";

const TIMERS = [
  { value: 0, label: "Off" },
  ...SLEEP_MINUTES.map((value) => ({ value, label: `${value} min` })),
];

export default function SleepTimerChoice(): ReactElement {
  const dispatch = useAppDispatch();
  const timer = useAppSelector(({ sounds }) => sounds.timer);
  return (
    <>
      <SettingRow
        icon={mdiTimerOutline}
        title="Sleep timer"
        state={timer ? `Fades out at ${timeInWords(timer.endsAt)}` : "Not set"}
      />
      <Choice
        label="Sleep timer"
        options={TIMERS}
        value={timer?.minutes ?? 0}
        onChoose={(minutes) => dispatch(setSleepTimer(minutes || null))}
      />
    </>
  );
}
