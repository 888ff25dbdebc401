import { mdiAccountOutline, mdiDeleteOutline } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useExport } from "./useExport";
import { useAppSelector } from "@/src/hooks/useStore";
import { countOf } from "@/src/lib/words";
import { selectOutboxCounts } from "@/src/store/records/selectors";

import DeleteAccountDialog from "./DeleteAccountDialog";
import ExportButtons from "./ExportButtons";
import SignOutButton from "./SignOutButton";
import SignOutOthersButton from "./SignOutOthersButton";
import Button from "../common/Button";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function AccountSettings(): ReactElement {
  const email = useAppSelector((state) => state.account.user?.email ?? "");
  const unsent = useAppSelector((state) => selectOutboxCounts(state).unsent);
  const loaded = useAppSelector((state) => state.records.loaded);
  const exporter = useExport();
  const [deleting, setDeleting] = useState(false);

  return (
    <Section title="Account and data">
      <SettingRow
        icon={mdiAccountOutline}
        title={email}
        state={
          unsent > 0
            ? `${countOf(unsent, "entry", "entries")} waiting to sync`
            : loaded
              ? "Nothing waiting to sync"
              : "Checking…"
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
