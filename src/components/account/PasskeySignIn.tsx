import { mdiKeyOutline } from "@mdi/js";
import type { ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { passkeysSupported } from "@/src/services/passkeys";
import { signInWithPasskey } from "@/src/store/thunks/passkeys";

import Action from "../common/Action";
import Callout from "../common/Callout";

export default function PasskeySignIn(): ReactElement | null {
  const dispatch = useAppDispatch();
  const task = useTask();
  if (!passkeysSupported()) return null;

  const start = (): void => void task.run(() => dispatch(signInWithPasskey()));
  return (
    <>
      <Action mode="text" icon={mdiKeyOutline} busy={task.busy} onPress={start}>
        Use a passkey
      </Action>
      {task.error && (
        <Callout message={task.error}>
          <Action mode="text" onPress={start}>
            Try again
          </Action>
        </Callout>
      )}
    </>
  );
}
