import { mdiAccountOutline, mdiDeleteOutline } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import { countOf } from "@/src/lib/words";
import { selectUnsentCount } from "@/src/store/journal/selectors";

import DeleteAccountDialog from "./DeleteAccountDialog";
import ExportButtons from "./ExportButtons";
import SignOutButton from "./SignOutButton";
import SignOutOthersButton from "./SignOutOthersButton";
import { useExport } from "./useExport";
import Button from "../common/Button";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function AccountSettings(): ReactElement {
  const email = useAppSelector((state) => state.account.user?.email ?? "");
  const unsent = useAppSelector(selectUnsentCount);
  const exporter = useExport();
  const [deleting, setDeleting] = useState(false);

  return (
    <Section title="Account and data">
      <SettingRow
        icon={mdiAccountOutline}
        title={email}
        state={
          unsent === null
            ? "Checking…"
            : unsent > 0
              ? `${countOf(unsent, "entry", "entries")} waiting to sync`
              : "Nothing waiting to sync"
        }
      />
      {!deleting && <ExportButtons exporter={exporter} />}
      <SignOutButton />
      <SignOutOthersButton />
      <Button
        icon={mdiDeleteOutline}
        destructive
        onPress={() => setDeleting(true)}
      >
        Delete account
      </Button>
      {deleting && (
        <DeleteAccountDialog
          email={email}
          exporter={exporter}
          onDismiss={() => setDeleting(false)}
        />
      )}
    </Section>
  );
}
