import { useState, type ReactElement } from "react";

import { emailSchema } from "@/src/lib/schemas/signIn";

import type { CodeRequest } from "./useCodeRequest";
import Button from "../common/Button";
import Failure from "../common/Failure";
import Field from "../common/Field";
import Panel from "../common/Panel";

export default function EmailForm({
  request,
}: {
  request: CodeRequest;
}): ReactElement {
  const [typed, setTyped] = useState(request.lastAddress);
  // Only a misshapen address marks the field. The server's failures show apart from it.
  const [mistake, setMistake] = useState<string>();

  function send(): void {
    const { data, error } = emailSchema.safeParse(typed);
    setMistake(error?.issues[0]?.message);
    if (data === undefined) request.clearError();
    else request.send(data);
  }

  return (
    <Panel>
      <Field
        label="Email"
        value={typed}
        onChangeText={setTyped}
        error={mistake}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={send}
      />
      <Failure message={request.error} onRetry={send} />
      <Button mode="contained" busy={request.busy} onPress={send}>
        Send code
      </Button>
    </Panel>
  );
}
