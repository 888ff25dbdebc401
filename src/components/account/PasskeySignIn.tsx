import { mdiKeyOutline } from "@mdi/js";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { passkeysSupported } from "@/src/services/account/passkeys";
import { signInWithPasskey } from "@/src/store/account/passkeys";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Failure from "../common/Failure";

interface Props {
  onStart(): void;
  /** Other buttons of the same row. */
  children: ReactNode;
}

export default function PasskeySignIn({
  onStart,
  children,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const task = useTask();

  function start(): void {
    onStart();
    void task.run(() => dispatch(signInWithPasskey()));
  }

  return (
    <>
      <Failure message={task.error} action="Try again" onRetry={start} />
      <View style={[layout.row, layout.centred]}>
        {passkeysSupported() && (
          <Button
            mode="text"
            icon={mdiKeyOutline}
            busy={task.busy}
            onPress={start}
          >
            Use a passkey
          </Button>
        )}
        {children}
      </View>
    </>
  );
}
