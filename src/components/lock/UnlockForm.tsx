import { mdiFingerprint } from "@mdi/js";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { useAutoSubmit } from "@/src/hooks/useAutoSubmit";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { isCompletePin, pinSchema } from "@/src/lib/lock/pin";
import { countOf } from "@/src/lib/words";
import { isOwnPromptOpen } from "@/src/services/device/ownPrompt";
import {
  currentPresence,
  watchPresence,
  type Presence,
} from "@/src/services/device/presence";
import { checkBiometrics, checkPin } from "@/src/store/lock/thunks";

import PinField from "./PinField";
import { usePinWait } from "./usePinWait";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import MutedText from "../common/MutedText";

interface Props {
  submitLabel: string;
  onPassed(): void;
}

/** Asks for the lock: biometrics first where they are on, and the PIN always. */
export default function UnlockForm({
  submitLabel,
  onPassed,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const biometric = useAppSelector(
    (state) => state.lock.settings?.method === "biometric",
  );
  const pinLength = useAppSelector((state) => state.lock.settings?.pinLength);
  const waitS = usePinWait();
  const waiting = waitS > 0;
  const task = useTask();
  const [typed, setTyped] = useState("");

  function attempt(check: () => Promise<boolean>): void {
    void task.run(async () => (await check()) && onPassed());
  }

  const tryBiometrics = (): void => attempt(() => dispatch(checkBiometrics()));

  function tryPin(): void {
    // A tap just after the automatic submit finds the field cleared, and mustn't replace that submit's error.
    if (typed === "" && (task.error || waiting)) return;
    attempt(() => {
      const { data, error } = pinSchema.safeParse(typed);
      if (error) throw new Error(error.issues[0]?.message);
      setTyped("");
      return dispatch(checkPin(data));
    });
  }
  useAutoSubmit(
    typed,
    isCompletePin(typed, pinLength) && !waiting && !task.busy,
    tryPin,
  );

  // Biometrics are asked for once each time the app comes into view, but not when it returns from that prompt itself.
  const offerBiometrics = useEffectEvent(() => biometric && tryBiometrics());
  useEffect(() => {
    let due = true;
    function onState(presence: Presence): void {
      if (presence === "away" && !isOwnPromptOpen()) due = true;
      if (presence !== "inView" || !due) return;
      due = false;
      offerBiometrics();
    }
    onState(currentPresence());
    return watchPresence(onState);
  }, []);

  return (
    <>
      <PinField
        label="PIN"
        value={typed}
        onChangeText={setTyped}
        error={task.error}
        autoFocus={!biometric}
        blurOnSubmit={false}
        onSubmitEditing={tryPin}
      />
      {waiting && (
        <>
          <ErrorText>Too many wrong PINs.</ErrorText>
          <MutedText role="timer">
            Try again in {countOf(waitS, "second")}.
          </MutedText>
          <MutedText>
            Keep the app open: the wait only counts down here.
          </MutedText>
        </>
      )}
      <Button mode="contained" disabled={waiting} onPress={tryPin}>
        {submitLabel}
      </Button>
      {biometric && (
        <Button
          icon={mdiFingerprint}
          disabled={waiting}
          onPress={tryBiometrics}
        >
          Use biometrics
        </Button>
      )}
    </>
  );
}
