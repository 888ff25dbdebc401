import { mdiInformationOutline } from "@mdi/js";
import Constants from "expo-constants";
import type { ReactElement } from "react";

import { APP_NAME } from "@/src/lib/product";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function AboutSettings(): ReactElement {
  return (
    <Section
      title="About"
      hint="Design after Mindful Notifier. Set in Figtree, under the SIL Open Font License. Icons from Material Design Icons."
    >
      <SettingRow
        icon={mdiInformationOutline}
        title={APP_NAME}
        state={`Version ${Constants.expoConfig?.version ?? "unknown"}`}
      />
    </Section>
  );
}
