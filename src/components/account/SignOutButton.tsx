import { mdiLogout } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { countOf } from "@/src/lib/words";
import { selectOutboxCounts } from "@/src/store/selectors/records";
import { closeAccount } from "@/src/store/thunks/account";

import Action from "../common/Action";
import Prompt from "../common/Prompt";
import Quiet from "../common/Quiet";

/** Asks first only when something hasn't reached the server. */
export default function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector((state) => selectOutboxCounts(state).unsent);
  const [asking, setAsking] = useState(false);
  const signOut = (): void => void dispatch(closeAccount("signedOut"));

  return (
    <>
      <Action
        icon={mdiLogout}
        onPress={unsent > 0 ? () => setAsking(true) : signOut}
      >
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
              <Action mode="text" onPress={signOut}>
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
