import { mdiBellOutline } from "@mdi/js";
import type { ReactElement } from "react";

import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function ReminderSettings(): ReactElement {
  return (
    <Section title="Reminder">
      <SettingRow
        icon={mdiBellOutline}
        title="Daily reminder"
        state="Needs the phone app"
      />
    </Section>
  );
}
