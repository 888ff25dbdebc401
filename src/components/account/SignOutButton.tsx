import { mdiLogout } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { countOf } from "@/src/lib/words";
import { selectOutboxCounts } from "@/src/store/selectors/records";
import { closeAccount } from "@/src/store/thunks/account";
import { signOutIfSynced } from "@/src/store/thunks/dataControls";

import Action from "../common/Action";
import Prompt from "../common/Prompt";
import Quiet from "../common/Quiet";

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
        <Prompt
          title="Sign out now?"
          onDismiss={() => setAsking(false)}
          actions={
            <>
              <Action mode="text" onPress={() => setAsking(false)}>
                Cancel
              </Action>
              <Action
                mode="text"
                onPress={() => void dispatch(closeAccount("signedOut"))}
              >
                Sign out now
              </Action>
            </>
          }
        >
          <Quiet>
            {unsent > 0
              ? `${countOf(unsent, "entry hasn't", "entries haven't")} synced yet. What is unsent stays on this device, hidden, and is sent when you sign in here again.`
              : "Everything has synced now."}
          </Quiet>
        </Prompt>
      )}
    </>
  );
}
