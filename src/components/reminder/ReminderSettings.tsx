import { mdiBellOutline, mdiClockOutline, mdiKeyboardOutline } from "@mdi/js";
import { useLayoutEffect, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { TimePickerModal } from "react-native-paper-dates";

import { useCovered } from "@/src/hooks/useCovered";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { timeInWords } from "@/src/lib/dateWords";
import { SUGGESTED_TIME } from "@/src/lib/reminder/words";
import { partsOfTime, timeOfDay } from "@/src/lib/timeOfDay";
import { openSystemSettings } from "@/src/services/device/systemSettings";
import { TIMING_NOTE } from "@/src/services/reminder/timing";
import {
  allowReminder,
  selectReminderTime,
  setReminder,
} from "@/src/store/reminder/thunks";
import { absorbSecondTap } from "@/src/ui/doubleTap";

import Button from "../common/Button";
import Callout from "../common/Callout";
import ErrorText from "../common/ErrorText";
import Section from "../common/Section";
import ToggleRow from "../common/ToggleRow";

/** The picker's clock face doesn't fit a narrower screen. */
const CLOCK_WIDTH = 344;

export default function ReminderSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const time = useAppSelector(selectReminderTime);
  const blocked = useAppSelector(({ status }) => status.reminderBlocked);
  const [picking, setPicking] = useState(false);
  const covered = useCovered();
  const { width } = useWindowDimensions();
  const task = useTask();
  const { hour, minute } = partsOfTime(time ?? SUGGESTED_TIME);
  useLayoutEffect(() => absorbSecondTap(), [picking]);

  function set(chosen: string | null): void {
    setPicking(false);
    void task.run(() => dispatch(setReminder(chosen)));
  }

  async function allow(): Promise<void> {
    if (!(await dispatch(allowReminder()))) await openSystemSettings?.();
  }

  return (
    <Section title="Reminder" hint={time ? TIMING_NOTE : undefined}>
      <ToggleRow
        icon={mdiBellOutline}
        title="Daily reminder"
        state={
          time
            ? `Every day at ${timeInWords(new Date(2000, 0, 1, hour, minute))}`
            : "Off"
        }
        value={time !== null}
        onChange={(on) => (on ? setPicking(true) : set(null))}
      />
      {time && (
        <Button icon={mdiClockOutline} onPress={() => setPicking(true)}>
          Change time
        </Button>
      )}
      {time && blocked && !task.busy && (
        <Callout message="The reminder can't appear, because notifications aren't allowed for this app.">
          <Button mode="text" onPress={() => void task.run(allow)}>
            Allow
          </Button>
        </Callout>
      )}
      <ErrorText>{task.error}</ErrorText>
      {picking && (
        <TimePickerModal
          visible={!covered}
          label="Reminder time"
          confirmLabel="Set"
          hours={hour}
          minutes={minute}
          defaultInputType={width < CLOCK_WIDTH ? "keyboard" : "picker"}
          keyboardIcon={mdiKeyboardOutline}
          clockIcon={mdiClockOutline}
          onDismiss={() => setPicking(false)}
          onConfirm={({ hours, minutes }) => set(timeOfDay(hours, minutes))}
        />
      )}
    </Section>
  );
}
