import { useEffect, type ReactElement } from "react";

import Doorway from "@/src/components/account/Doorway";
import Action from "@/src/components/common/Action";
import ErrorText from "@/src/components/common/ErrorText";
import Panel from "@/src/components/common/Panel";
import Quiet from "@/src/components/common/Quiet";
import UnlockForm from "@/src/components/lock/UnlockForm";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { leaveOnBack } from "@/src/services/lock/backButton";
import { lockOpened } from "@/src/store/slices/lockSlice";
import { closeAccount } from "@/src/store/thunks/account";
import { reloadLock } from "@/src/store/thunks/loadLock";
import { layout } from "@/src/ui/styles/layout";

export default function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const unreadable = useAppSelector((state) => state.lock.unreadable);
  useEffect(() => leaveOnBack(), []);

  return (
    <Doorway title="Locked" reservedHeight={460}>
      <Panel>
        {unreadable ? (
          <>
            <ErrorText>
              {"The lock's settings couldn't be read, so the app stays locked."}
            </ErrorText>
            <Action
              mode="contained"
              onPress={() => void dispatch(reloadLock())}
            >
              Try again
            </Action>
          </>
        ) : (
          <UnlockForm
            submitLabel="Unlock"
            onPassed={() => dispatch(lockOpened())}
          />
        )}
      </Panel>
      <Action
        mode="text"
        onPress={() => void dispatch(closeAccount("forgotPin"))}
      >
        Forgot PIN
      </Action>
      <Quiet variant="bodySmall" style={layout.centredText}>
        That signs you out and erases nothing.
      </Quiet>
    </Doorway>
  );
}
