import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { useAutoSubmit } from "@/src/hooks/useAutoSubmit";
import type { CodeRequest, Delivery } from "./useCodeRequest";
import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { codeSchema } from "@/src/lib/schemas/account";
import { hasCode } from "@/src/services/api/client";
import { signIn } from "@/src/store/account/signIn";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Field from "../common/Field";
import MutedText from "../common/MutedText";

const DELIVERY_WORDS: Record<Delivery, (address: string) => string> = {
  sending: (address) => `Sending 6 digits to ${address}…`,
  sent: (address) => `We sent 6 digits to ${address}.`,
  sentAgain: (address) => `We sent a new code to ${address}. Use the newest.`,
  unknown: (address) => `If 6 digits have reached ${address}, enter them here.`,
};

const REFUSALS = ["code_wrong", "code_expired"] as const;

interface Props {
  address: string;
  request: CodeRequest;
}

export default function CodeForm({ address, request }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [typed, setTyped] = useState("");
  const [mistake, setMistake] = useState<string>();
  const [refusal, setRefusal] = useState<(typeof REFUSALS)[number]>();
  const [fieldKey, setFieldKey] = useState(0);
  const { data: code, error: invalid } = codeSchema.safeParse(typed);

  async function verify(): Promise<void> {
    request.clearError();
    try {
      await dispatch(signIn("/auth/verify", { email: address, code }));
    } catch (error) {
      const refused = REFUSALS.find((each) => hasCode(error, each));
      setRefusal(refused);
      // Sending it again could only use up the real code's tries.
      if (refused) setTyped((now) => (now === typed ? "" : now));
      throw error;
    }
  }

  function submit(): void {
    // A tap that follows the automatic submit leaves its answer in view.
    if (typed === "" && task.error) return;
    setMistake(invalid?.issues[0]?.message);
    if (invalid) task.clearError();
    else void task.run(verify);
  }
  useAutoSubmit(typed, !invalid && !task.busy && !task.error, submit);

  function edit(text: string): void {
    setTyped(text);
    setMistake(undefined);
    task.clearError();
  }

  /** A new field takes the focus. */
  function startOver(): void {
    edit("");
    setFieldKey(fieldKey + 1);
  }

  function sendAgain(): void {
    startOver();
    request.send(address);
  }

  const retries = { code_wrong: startOver, code_expired: sendAgain };
  return (
    <>
      <MutedText aria-live="polite">
        {DELIVERY_WORDS[request.delivery](address)}
      </MutedText>
      <Field
        key={fieldKey}
        label="Code"
        value={typed}
        onChangeText={edit}
        error={mistake}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={submit}
      />
      {task.error && (
        <Callout message={task.error}>
          <Button mode="text" onPress={refusal ? retries[refusal] : submit}>
            Retry
          </Button>
        </Callout>
      )}
      <Button mode="contained" busy={task.busy} onPress={submit}>
        Sign in
      </Button>
      <View style={[layout.row, layout.centred]}>
        <Button mode="text" busy={request.busy} onPress={sendAgain}>
          Send again
        </Button>
        <Button mode="text" onPress={request.abandon}>
          Change address
        </Button>
      </View>
    </>
  );
}
