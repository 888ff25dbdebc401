import { useEffect, useRef, useState } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask, type Task } from "@/src/hooks/useTask";
import {
  forgetPendingSignIn,
  notePendingSignIn,
  readPendingSignIn,
} from "@/src/services/account/pendingSignIn";
import { ApiError } from "@/src/services/api/client";
import { isByInvitation, sendCode } from "@/src/store/account/signIn";

/** The Code field opens after this long without a reply, since a slow mail server may have delivered already. */
const SLOW_MS = 2000;

type Delivery = "sending" | "sent" | "sentAgain" | "unknown";

export interface CodeRequest extends Omit<Task, "run"> {
  /** Where a code may have gone. While there is one, a code can be typed. */
  address: string | null;
  /** The address that was last asked for, for the email step to show again. */
  lastAddress: string;
  delivery: Delivery;
  /** Whether this server mails only the addresses that its operator has invited. */
  byInvitation: boolean;
  send(email: string): void;
  abandon(): void;
}

/** With no reply, the mail may be on its way. Past the rate limit, an earlier code may still work. */
function mayHaveCode(error: unknown): boolean {
  return error instanceof ApiError && [null, 429].includes(error.status);
}

/** The request for a sign-in code, which outlasts a restart. */
export function useCodeRequest(): CodeRequest {
  const dispatch = useAppDispatch();
  const { run, ...task } = useTask();
  const [step, setStep] = useState({ address: "", open: false });
  const [byInvitation, setByInvitation] = useState<boolean>();
  const [delivery, setDelivery] = useState<Delivery>("unknown");
  const request = useRef<AbortController>(null);
  const openCodeStep = (address: string): void =>
    setStep({ address, open: true });

  useEffect(() => {
    void readPendingSignIn().then((pending) => {
      if (pending && !request.current) openCodeStep(pending);
    });
  }, []);

  // Asked alongside the request for a code. If that fails, it is asked again with the next.
  const shouldAsk = byInvitation === undefined && (step.open || task.busy);
  useEffect(() => {
    if (shouldAsk)
      dispatch(isByInvitation()).then(setByInvitation, () => undefined);
  }, [dispatch, shouldAsk, delivery]);

  function abandon(): void {
    request.current?.abort();
    forgetPendingSignIn();
    setStep(({ address }) => ({ address, open: false }));
    task.clearError();
  }

  async function send(email: string): Promise<void> {
    const again = step.open;
    const { signal } = (request.current = new AbortController());
    const slow = setTimeout(() => openCodeStep(email), SLOW_MS);
    notePendingSignIn(email);
    setDelivery("sending");
    try {
      await dispatch(sendCode(email, signal));
      setDelivery(again ? "sentAgain" : "sent");
      openCodeStep(email);
    } catch (error) {
      if (signal.aborted) return;
      setDelivery("unknown");
      if (again || mayHaveCode(error)) openCodeStep(email);
      else abandon();
      throw error;
    } finally {
      clearTimeout(slow);
    }
  }

  return {
    ...task,
    address: step.open ? step.address : null,
    lastAddress: step.address,
    delivery,
    byInvitation: byInvitation ?? false,
    send: (email) => void run(() => send(email)),
    abandon,
  };
}
