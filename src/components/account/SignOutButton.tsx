import { mdiLogout } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { countOf } from "@/src/lib/words";
import { selectOutboxCounts } from "@/src/store/selectors/records";
import { closeAccount } from "@/src/store/thunks/account";
import { signOutIfSynced } from "@/src/store/thunks/dataControls";

import Action from "../common/Action";
import Confirm from "../common/Confirm";

/** Asks first only when something hasn't reached the server. */
export default function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector((state) => selectOutboxCounts(state).unsent);
  const [asking, setAsking] = useState(false);
  const task = useTask();

  function start(): void {
    void task.run(async () => setAsking(!(await dispatch(signOutIfSynced()))));
  }

  return (
    <>
      <Action icon={mdiLogout} busy={task.busy} onPress={start}>
        Sign out
      </Action>
      {asking && (
        <Confirm
          title="Sign out now?"
          message={
            unsent > 0
              ? `${countOf(unsent, "entry hasn't", "entries haven't")} synced yet. What is unsent stays on this device, hidden, and is sent when you sign in here again.`
              : "Everything has synced now."
          }
          action="Sign out now"
          destructive={false}
          onConfirm={() => void dispatch(closeAccount("signedOut"))}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
