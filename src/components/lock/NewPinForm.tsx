import { useState, type ReactElement } from "react";

import { useTask } from "@/src/hooks/useTask";
import { newPinSchema } from "@/src/lib/lock/pin";

import PinField from "./PinField";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";

interface Props {
  submitLabel: string;
  onSubmit(pin: string): Promise<void>;
}

/** A new PIN, entered twice. */
export default function NewPinForm({
  submitLabel,
  onSubmit,
}: Props): ReactElement {
  const task = useTask();
  const [pin, setPin] = useState("");
  const [again, setAgain] = useState("");
  const [submitted, setSubmitted] = useState(false);

  const { data, error } = newPinSchema.safeParse({ pin, again });
  const mistake = submitted ? error?.issues[0] : undefined;
  const errorOf = (field: string): string | undefined =>
    mistake?.path[0] === field ? mistake.message : undefined;

  function submit(): void {
    setSubmitted(true);
    if (data) void task.run(() => onSubmit(data.pin));
  }

  return (
    <>
      <PinField
        label="New PIN"
        value={pin}
        onChangeText={setPin}
        error={errorOf("pin")}
        hint="4 to 6 digits"
        onSubmitEditing={again ? submit : undefined}
      />
      <PinField
        label="Confirm PIN"
        value={again}
        onChangeText={setAgain}
        error={errorOf("again")}
        onSubmitEditing={submit}
      />
      <ErrorText>{task.error}</ErrorText>
      <Button mode="contained" busy={task.busy} onPress={submit}>
        {submitLabel}
      </Button>
    </>
  );
}
