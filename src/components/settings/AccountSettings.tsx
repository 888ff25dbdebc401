import { mdiAccountOutline, mdiDeleteOutline, mdiTrayArrowDown } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { countOf } from "@/src/lib/words";
import { selectOutboxCounts } from "@/src/store/selectors/records";
import { exportData } from "@/src/store/thunks/dataControls";

import DeleteAccountPrompt from "../account/DeleteAccountPrompt";
import SignOutButton from "../account/SignOutButton";
import Action from "../common/Action";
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
      <Action
        icon={mdiTrayArrowDown}
        busy={exporting.busy}
        onPress={() => void exporting.run(() => dispatch(exportData()))}
      >
        Export my data
      </Action>
      <ErrorText>{exporting.error}</ErrorText>
      <SignOutButton />
      <Action
        icon={mdiDeleteOutline}
        destructive
        onPress={() => setDeleting(true)}
      >
        Delete account
      </Action>
      {deleting && (
        <DeleteAccountPrompt
          email={email}
          onDismiss={() => setDeleting(false)}
        />
      )}
    </Section>
  );
}
