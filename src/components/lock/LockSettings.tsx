import { mdiDialpad, mdiLockOutline, mdiTimerOutline } from "@mdi/js";
import { useState, type ReactElement, type ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { LOCK_TIMEOUTS } from "@/src/lib/lock/settings";
import { countOf } from "@/src/lib/words";
import {
  changeMethod,
  changePin,
  changeTimeout,
  turnLockOff,
} from "@/src/store/lock/thunks";
import { notify } from "@/src/store/slices/statusSlice";
import type { AppThunk } from "@/src/store/types";

import BiometricsRow from "./BiometricsRow";
import LockSetupForm from "./LockSetupForm";
import NewPinForm from "./NewPinForm";
import UnlockForm from "./UnlockForm";
import Button from "../common/Button";
import Choice from "../common/Choice";
import Dialog from "../common/Dialog";
import ErrorText from "../common/ErrorText";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";
import ToggleRow from "../common/ToggleRow";

const TIMEOUTS = LOCK_TIMEOUTS.map((value) => ({
  value,
  label: `${value} min`,
}));

interface OpenDialog {
  title: string;
  form: ReactNode;
}

export default function LockSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.lock.settings);
  const task = useTask();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const close = (): void => setDialog(null);

  function askFirst(onPassed: () => void): void {
    task.clearError();
    setDialog({
      title: "Confirm it's you",
      form: <UnlockForm submitLabel="Continue" onPassed={onPassed} />,
    });
  }

  function change(thunk: AppThunk<Promise<void>>): void {
    askFirst(() => {
      close();
      void task.run(() => dispatch(thunk));
    });
  }

  function setUp(): void {
    setDialog({ title: "Set a lock", form: <LockSetupForm onDone={close} /> });
  }

  function chooseNewPin(): void {
    async function save(pin: string): Promise<void> {
      await dispatch(changePin(pin));
      close();
      dispatch(notify("Your PIN is changed."));
    }
    setDialog({
      title: "Change your PIN",
      form: <NewPinForm submitLabel="Save PIN" onSubmit={save} />,
    });
  }

  return (
    <Section title="Privacy">
      <ToggleRow
        icon={mdiLockOutline}
        title="App lock"
        state={settings ? "On" : "Off"}
        value={settings !== null}
        onChange={(on) => (on ? setUp() : change(turnLockOff()))}
      />
      {settings && (
        <>
          <BiometricsRow
            method={settings.method}
            onChange={(method) => change(changeMethod(method))}
          />
          <SettingRow icon={mdiDialpad} title="PIN" state="Set for this device">
            <Button label="Change PIN" onPress={() => askFirst(chooseNewPin)}>
              Change
            </Button>
          </SettingRow>
          <SettingRow
            icon={mdiTimerOutline}
            title="Lock timeout"
            state={
              settings.timeoutMin === 0
                ? "Locks as soon as you leave"
                : `Locks after ${countOf(settings.timeoutMin, "minute")} away`
            }
          />
          <Choice
            label="Lock timeout"
            options={TIMEOUTS}
            value={settings.timeoutMin}
            onChoose={(minutes) =>
              minutes !== settings.timeoutMin && change(changeTimeout(minutes))
            }
          />
        </>
      )}
      <ErrorText>{task.error}</ErrorText>
      {dialog && (
        <Dialog
          title={dialog.title}
          onDismiss={close}
          actions={
            <Button mode="text" onPress={close}>
              Cancel
            </Button>
          }
        >
          {dialog.form}
        </Dialog>
      )}
    </Section>
  );
}
