import { mdiBellOutline, mdiCalendarPlus } from "@mdi/js";
import { useState, type ReactElement } from "react";
import { useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { calendarFile } from "@/src/lib/reminder/calendarFile";
import { SUGGESTED_TIME } from "@/src/lib/reminder/words";
import { reminderTimeSchema } from "@/src/lib/schemas/account";
import { download } from "@/src/services/device/shareFile.web";
import { selectReminderTime, setReminder } from "@/src/store/reminder/thunks";
import { TARGET } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";
import ErrorText from "../common/ErrorText";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

const FILE = { name: "daily-reminder.ics", mimeType: "text/calendar" };

/** A page can't schedule a notification for when it is closed, so it hands the reminder to the member's calendar. */
export default function ReminderSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors, dark } = useTheme();
  const stored = useAppSelector(selectReminderTime);
  const task = useTask();
  const [typed, setTyped] = useState<string>();
  const [offered, setOffered] = useState<string>();
  const time = typed ?? stored ?? SUGGESTED_TIME;

  async function offer(): Promise<void> {
    if (!reminderTimeSchema.safeParse(time).success)
      throw new Error("Choose a time first.");
    download([calendarFile(time, location.origin, new Date())], FILE);
    setOffered(time);
    await dispatch(setReminder(time));
  }

  return (
    <Section
      title="Reminder"
      hint="Once it is in your calendar, change or remove it there."
    >
      <SettingRow
        icon={mdiBellOutline}
        title="Daily reminder"
        state="Through your calendar"
      >
        <input
          type="time"
          aria-label="Reminder time"
          value={time}
          onChange={({ target }) => {
            setTyped(target.value);
            task.clearError();
          }}
          style={{
            boxSizing: "border-box",
            minHeight: TARGET,
            padding: "0 12px",
            border: `1px solid ${colors.outline}`,
            borderRadius: 4,
            background: "none",
            font: "1rem system-ui, sans-serif",
            color: colors.onSurface,
            colorScheme: dark ? "dark" : "light",
          }}
        />
      </SettingRow>
      <ErrorText>{task.error}</ErrorText>
      <Button icon={mdiCalendarPlus} onPress={() => void task.run(offer)}>
        Add to calendar
      </Button>
      {offered === time && (
        <Callout message={`Open ${FILE.name} from your downloads to add it.`} />
      )}
    </Section>
  );
}
