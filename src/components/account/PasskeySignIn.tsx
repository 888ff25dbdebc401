import { mdiKeyOutline } from "@mdi/js";
import type { ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { passkeysSupported } from "@/src/services/account/passkeys";
import { signInWithPasskey } from "@/src/store/account/passkeys";

import Button from "../common/Button";
import Callout from "../common/Callout";

export default function PasskeySignIn(): ReactElement | null {
  const dispatch = useAppDispatch();
  const task = useTask();
  if (!passkeysSupported()) return null;

  const start = (): void => void task.run(() => dispatch(signInWithPasskey()));
  return (
    <>
      <Button mode="text" icon={mdiKeyOutline} busy={task.busy} onPress={start}>
        Use a passkey
      </Button>
      {task.error && (
        <Callout message={task.error}>
          <Button mode="text" onPress={start}>
            Try again
          </Button>
        </Callout>
      )}
    </>
  );
}
