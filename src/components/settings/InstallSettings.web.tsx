import { mdiCellphoneArrowDown } from "@mdi/js";
import type { ReactElement } from "react";

import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function InstallSettings(): ReactElement {
  const installed = matchMedia("(display-mode: standalone)").matches;
  return (
    <Section
      title="Home screen"
      hint={
        installed
          ? undefined
          : "It then opens from its own icon, also offline. An iPhone will ask you to sign in again there."
      }
    >
      <SettingRow
        icon={mdiCellphoneArrowDown}
        title={installed ? "Installed" : "Install the app"}
        state={
          installed
            ? "It opens offline, and updates itself"
            : "On an iPhone or iPad, tap Share, then Add to Home Screen. Elsewhere, choose Install or Add to Home screen in the browser's menu."
        }
      />
    </Section>
  );
}
