import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import EntryLayout from "@/src/components/account/EntryLayout";
import Button from "@/src/components/common/Button";
import ErrorText from "@/src/components/common/ErrorText";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { keepAccount } from "@/src/store/account/deleteAccount";
import { closeAccount } from "@/src/store/account/lifecycle";
import { checkSignIn } from "@/src/store/account/signIn";

const CHECK_EVERY_MS = 5000;

/** Covers the app after a deletion that got no reply, since anything written meanwhile might be erased. */
export function UnconfirmedDeletionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const online = useAppSelector((state) => state.status.online);
  const task = useTask();
  const [exists, setExists] = useState(false);

  const check = (): Promise<void> =>
    dispatch(checkSignIn()).then(() => setExists(true));
  const checkQuietly = useEffectEvent(
    () => void check().catch(() => undefined),
  );
  useEffect(() => {
    if (!online) return;
    checkQuietly();
    const timer = setInterval(() => checkQuietly(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);

  return (
    <EntryLayout
      title="We couldn't confirm the deletion"
      words={
        exists
          ? "Your account is there for now. If the request was only held up, it may still arrive, and erase what you write meanwhile."
          : "Your account may be gone, so nothing more can be written until the server answers. The app keeps asking."
      }
    >
      {exists ? (
        <Button onPress={() => void dispatch(keepAccount())}>Continue</Button>
      ) : (
        <>
          <ErrorText>{task.error}</ErrorText>
          <Button
            mode="contained"
            busy={task.busy}
            onPress={() => void task.run(check)}
          >
            Check again
          </Button>
        </>
      )}
      <Button
        mode="text"
        onPress={() => void dispatch(closeAccount("signedOut"))}
      >
        Sign out
      </Button>
    </EntryLayout>
  );
}
