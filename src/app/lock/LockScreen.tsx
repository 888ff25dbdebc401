import type { ReactElement } from "react";

import EntryLayout from "@/src/components/account/EntryLayout";
import SessionBehindLock from "@/src/components/breathing/SessionBehindLock";
import Button from "@/src/components/common/Button";
import ErrorText from "@/src/components/common/ErrorText";
import Panel from "@/src/components/common/Panel";
import ForgotPinButton from "@/src/components/lock/ForgotPinButton";
import UnlockForm from "@/src/components/lock/UnlockForm";
import SoundBehindLock from "@/src/components/sounds/SoundBehindLock";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { reloadLock } from "@/src/store/lock/loadLock";
import { lockOpened } from "@/src/store/slices/lockSlice";

export function LockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const unreadable = useAppSelector((state) => state.lock.unreadable);

  return (
    <EntryLayout title="Locked" hidesNotices>
      <SessionBehindLock />
      <SoundBehindLock />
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
      <ForgotPinButton />
    </EntryLayout>
  );
}
