import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { useAutoSubmit } from "@/src/hooks/useAutoSubmit";
import { useBackCloses } from "@/src/hooks/useBackCloses";
import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { codeSchema } from "@/src/lib/schemas/signIn";
import { hasCode } from "@/src/services/api/client";
import { signIn } from "@/src/store/account/signIn";
import { layout } from "@/src/ui/styles/layout";

import type { CodeRequest } from "./useCodeRequest";
import Button from "../common/Button";
import Failure from "../common/Failure";
import Field from "../common/Field";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";

/** A server that is by invitation never says whether it mailed an address, so the app can't either. */
function describe({ address, delivery, byInvitation }: CodeRequest): string {
  if (delivery === "sending") return `Sending 6 digits to ${address}…`;
  if (delivery === "sentAgain")
    return byInvitation
      ? `If a new code reaches ${address}, use the newest.`
      : `We sent a new code to ${address}. Use the newest.`;
  return delivery === "sent" && !byInvitation
    ? `We sent 6 digits to ${address}.`
    : `If 6 digits have reached ${address}, enter them here.`;
}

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
  useBackCloses(true, request.abandon);

  async function verify(): Promise<void> {
    request.clearError();
    try {
      await dispatch(signIn("/auth/verify", { email: address, code }));
    } catch (error) {
      const refused = REFUSALS.find((each) => hasCode(error, each));
      setRefusal(refused);
      // A refused code is cleared, since sending it again would only use up the right one's tries.
      if (refused) setTyped((now) => (now === typed ? "" : now));
      throw error;
    }
  }

  function submit(): void {
    // A tap just after the automatic submit finds the field cleared, and mustn't replace that submit's error.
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

  /** Empties the field, and mounts it again so that it takes the focus. */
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
    <Panel>
      <MutedText aria-live="polite">{describe(request)}</MutedText>
      {/* When the request itself has failed, the address isn't the reason. */}
      {request.byInvitation && !request.error && (
        <MutedText>
          This server is by invitation. If no email comes, ask whoever runs it.
        </MutedText>
      )}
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
      <Failure
        message={task.error}
        onRetry={refusal ? retries[refusal] : submit}
      />
      <Failure message={request.error} onRetry={sendAgain} />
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
    </Panel>
  );
}
