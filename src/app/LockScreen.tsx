import { useEffect, type ReactElement } from "react";

import EntryLayout from "@/src/components/account/EntryLayout";
import Button from "@/src/components/common/Button";
import ErrorText from "@/src/components/common/ErrorText";
import Panel from "@/src/components/common/Panel";
import MutedText from "@/src/components/common/MutedText";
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
    <EntryLayout title="Locked" reservedHeight={460}>
      <Panel>
        {unreadable ? (
          <>
            <ErrorText>
              {"The lock's settings couldn't be read, so the app stays locked."}
            </ErrorText>
            <Button
              mode="contained"
              onPress={() => void dispatch(reloadLock())}
            >
              Try again
            </Button>
          </>
        ) : (
          <UnlockForm
            submitLabel="Unlock"
            onPassed={() => dispatch(lockOpened())}
          />
        )}
      </Panel>
      <Button
        mode="text"
        onPress={() => void dispatch(closeAccount("forgotPin"))}
      >
        Forgot PIN
      </Button>
      <MutedText variant="bodySmall" style={layout.centredText}>
        That signs you out and erases nothing.
      </MutedText>
    </EntryLayout>
  );
}
