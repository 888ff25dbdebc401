import { mdiLogout } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { countOf } from "@/src/lib/words";
import { signOut } from "@/src/store/account/signOut";

import Button from "../common/Button";
import Confirm from "../common/Confirm";
import ErrorText from "../common/ErrorText";

/** Asks first only when something hasn't reached the server. */
export default function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const [unsent, setUnsent] = useState(0);
  const task = useTask();

  function start(leaveUnsent = false): void {
    void task.run(async () =>
      setUnsent(await dispatch(signOut({ leaveUnsent }))),
    );
  }

  return (
    <>
      <Button icon={mdiLogout} busy={task.busy} onPress={start}>
        Sign out
      </Button>
      <ErrorText>{task.error}</ErrorText>
      {unsent > 0 && (
        <Confirm
          title="Sign out now?"
          message={`${countOf(unsent, "entry hasn't", "entries haven't")} synced yet. What is unsent or unfinished stays on this device, hidden, until you sign in here again.`}
          action="Sign out now"
          destructive={false}
          busy={task.busy}
          onConfirm={() => start(true)}
          onCancel={() => setUnsent(0)}
        />
      )}
    </>
  );
}
