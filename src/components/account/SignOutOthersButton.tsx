import { mdiCellphoneRemove } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { signOutOtherDevices } from "@/src/store/account/signOut";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Confirm from "../common/Confirm";
import ErrorText from "../common/ErrorText";

export default function SignOutOthersButton(): ReactElement {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [step, setStep] = useState<"asking" | "done" | null>(null);

  function ask(): void {
    task.clearError();
    setStep("asking");
  }

  function confirm(): void {
    void task.run(async () => {
      await dispatch(signOutOtherDevices());
      setStep("done");
    });
  }

  return (
    <>
      <Button icon={mdiCellphoneRemove} onPress={ask}>
        Sign out other devices
      </Button>
      {step === "done" && (
        <Callout message="Your other devices are signed out. A passkey on a lost one can still sign in: remove it under Passkeys, above." />
      )}
      {step === "asking" && (
        <Confirm
          title="Sign out your other devices?"
          message="Each one hides your entries when it next connects. If you lost one, remove its passkey too, under Passkeys."
          action="Sign them out"
          destructive={false}
          busy={task.busy}
          onConfirm={confirm}
          onCancel={() => setStep(null)}
        >
          <ErrorText>{task.error}</ErrorText>
        </Confirm>
      )}
    </>
  );
}
