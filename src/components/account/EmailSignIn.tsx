import { useState, type ReactElement } from "react";

import { useCodeRequest } from "./useCodeRequest";
import { emailSchema } from "@/src/lib/schemas/account";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Field from "../common/Field";
import Panel from "../common/Panel";
import CodeForm from "./CodeForm";

export default function EmailSignIn(): ReactElement {
  const request = useCodeRequest();
  const [email, setEmail] = useState("");
  const [mistake, setMistake] = useState<string>();

  function send(): void {
    const { data, error } = emailSchema.safeParse(request.address ?? email);
    setMistake(error?.issues[0]?.message);
    if (data === undefined) request.clearError();
    else request.send(data);
  }

  return (
    <Panel>
      {request.address === null ? (
        <>
          <Field
            label="Email"
            value={email}
            onChangeText={setEmail}
            error={mistake}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={send}
          />
          <Button mode="contained" busy={request.busy} onPress={send}>
            Send code
          </Button>
        </>
      ) : (
        <CodeForm address={request.address} request={request} />
      )}
      {request.error && (
        <Callout message={request.error}>
          <Button mode="text" onPress={send}>
            Retry
          </Button>
        </Callout>
      )}
    </Panel>
  );
}
