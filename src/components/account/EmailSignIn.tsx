import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type * as z from "zod/mini";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { codeSchema, emailSchema } from "@/src/lib/schemas/account";
import { sendCode, signIn } from "@/src/store/thunks/signIn";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Field from "../common/Field";
import Panel from "../common/Panel";
import MutedText from "../common/MutedText";

export default function EmailSignIn(): ReactElement {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [email, setEmail] = useState("");
  const [code, setCode] = useState("");
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [mistake, setMistake] = useState<string>();
  const [lastStep, setLastStep] = useState<"send" | "verify">("send");

  function submit(
    step: typeof lastStep,
    schema: z.ZodMiniType<string>,
    typed: string,
    work: (clean: string) => Promise<void>,
  ): void {
    const { data, error } = schema.safeParse(typed);
    setMistake(error?.issues[0]?.message);
    setLastStep(step);
    if (data === undefined) task.clearError();
    else void task.run(() => work(data));
  }

  const steps = {
    send: () =>
      submit("send", emailSchema, email, async (address) => {
        await dispatch(sendCode(address));
        setCode("");
        setSentTo(address);
      }),
    verify: () =>
      submit("verify", codeSchema, code, (digits) =>
        dispatch(signIn("/auth/verify", { email: sentTo, code: digits })),
      ),
  };

  function changeAddress(): void {
    setSentTo(null);
    setMistake(undefined);
    task.clearError();
  }

  return (
    <Panel>
      {sentTo === null ? (
        <>
          <Field
            key="email"
            label="Email"
            value={email}
            onChangeText={setEmail}
            error={mistake}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={steps.send}
          />
          <Button mode="contained" busy={task.busy} onPress={steps.send}>
            Send code
          </Button>
        </>
      ) : (
        <>
          <MutedText>We sent 6 digits to {sentTo}.</MutedText>
          <Field
            label="Code"
            value={code}
            onChangeText={setCode}
            error={mistake}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={steps.verify}
          />
          <Button mode="contained" busy={task.busy} onPress={steps.verify}>
            Sign in
          </Button>
          <View style={[layout.row, layout.centred]}>
            <Button mode="text" onPress={steps.send}>
              Send again
            </Button>
            <Button mode="text" onPress={changeAddress}>
              Change address
            </Button>
          </View>
        </>
      )}
      {task.error && (
        <Callout message={task.error}>
          <Button mode="text" onPress={steps[lastStep]}>
            Retry
          </Button>
        </Callout>
      )}
    </Panel>
  );
}
