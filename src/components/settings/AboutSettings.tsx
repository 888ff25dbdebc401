import { mdiInformationOutline } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { appVersion } from "@/src/constants/version";
import { APP_NAME } from "@/src/lib/product";

import PrivacySheet from "./PrivacySheet";
import Button from "../common/Button";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function AboutSettings(): ReactElement {
  const [reading, setReading] = useState(false);
  return (
    <Section
      title="About"
      hint="Design after Mindful Notifier. Set in Figtree, under the SIL Open Font License. Icons from Material Design Icons."
    >
      <SettingRow
        icon={mdiInformationOutline}
        title={APP_NAME}
        state={`Version ${appVersion()}`}
      />
      <Button onPress={() => setReading(true)}>Privacy</Button>
      {reading && <PrivacySheet onClose={() => setReading(false)} />}
    </Section>
  );
}
