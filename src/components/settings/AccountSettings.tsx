import { mdiAccountOutline, mdiDeleteOutline, mdiTrayArrowDown } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { countOf } from "@/src/lib/words";
import { selectOutboxCounts } from "@/src/store/selectors/records";
import { exportData } from "@/src/store/thunks/dataControls";

import DeleteAccountDialog from "../account/DeleteAccountDialog";
import SignOutButton from "../account/SignOutButton";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

export default function AccountSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => state.account.user?.email ?? "");
  const unsent = useAppSelector((state) => selectOutboxCounts(state).unsent);
  const exporting = useTask();
  const [deleting, setDeleting] = useState(false);

  return (
    <Section
      title="Account and data"
      hint="The export is one JSON file. It lists your voice notes, and each can be saved from its reflection."
    >
      <SettingRow
        icon={mdiAccountOutline}
        title={email}
        state={
          unsent > 0
            ? `${countOf(unsent, "entry", "entries")} waiting to sync`
            : "Nothing waiting to sync"
        }
      />
      <Button
        icon={mdiTrayArrowDown}
        busy={exporting.busy}
        onPress={() => void exporting.run(() => dispatch(exportData()))}
      >
        Export my data
      </Button>
      <ErrorText>{exporting.error}</ErrorText>
      <SignOutButton />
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
          onDismiss={() => setDeleting(false)}
        />
      )}
    </Section>
  );
}
