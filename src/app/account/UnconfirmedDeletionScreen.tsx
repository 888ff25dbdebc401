import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import EntryLayout from "@/src/components/account/EntryLayout";
import Button from "@/src/components/common/Button";
import ErrorText from "@/src/components/common/ErrorText";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { deletionDoubted } from "@/src/store/slices/accountSlice";
import { closeAccount } from "@/src/store/account/lifecycle";
import { checkAccountExists } from "@/src/store/account/deleteAccount";

const CHECK_EVERY_MS = 5000;

/** Covers the app until the server says whether the account is gone, since anything written meanwhile might be erased. */
export function UnconfirmedDeletionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const online = useAppSelector((state) => state.status.online);
  const task = useTask();
  const [exists, setExists] = useState(false);

  const check = (): Promise<void> =>
    dispatch(checkAccountExists()).then(() => setExists(true));
  const checkQuietly = useEffectEvent(
    () => void check().catch(() => undefined),
  );
  useEffect(() => {
    if (!online || exists) return;
    checkQuietly();
    const timer = setInterval(() => checkQuietly(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, exists]);

  if (exists) {
    return (
      <EntryLayout
        title="Your account wasn't deleted"
        words="Everything is as it was. You can try again in Settings."
        reservedHeight={360}
      >
        <Button
          mode="contained"
          onPress={() => dispatch(deletionDoubted(false))}
        >
          Continue
        </Button>
      </EntryLayout>
    );
  }
  return (
    <EntryLayout
      title="We couldn't confirm the deletion"
      words="Your account may be gone, so nothing more can be written until the server answers. The app keeps asking."
      reservedHeight={460}
    >
      <ErrorText>{task.error}</ErrorText>
      <Button
        mode="contained"
        busy={task.busy}
        onPress={() => void task.run(check)}
      >
        Check again
      </Button>
      <Button
        mode="text"
        onPress={() => void dispatch(closeAccount("signedOut"))}
      >
        Sign out
      </Button>
    </EntryLayout>
  );
}
