import { useEffect, useRef, useState } from "react";

import {
  forgetPendingSignIn,
  notePendingSignIn,
  readPendingSignIn,
} from "@/src/services/account/pendingSignIn";
import { ApiError } from "@/src/services/api/client";
import { sendCode } from "@/src/store/account/signIn";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask, type Task } from "@/src/hooks/useTask";

/** A slow mail server can deliver the code well before the request is answered. */
const SLOW_MS = 2000;

export type Delivery = "sending" | "sent" | "sentAgain" | "unknown";

export interface CodeRequest extends Omit<Task, "run"> {
  /** Where a code may have gone. While there is one, a code can be typed. */
  address: string | null;
  delivery: Delivery;
  send(email: string): void;
  abandon(): void;
}

/** With no reply or a gateway's timeout, the mail may be on its way. Past the rate limit, an earlier code may still work. */
function mayHaveCode(error: unknown): boolean {
  return error instanceof ApiError && [null, 504, 429].includes(error.status);
}

/** The request for a sign-in code, which outlasts a restart. */
export function useCodeRequest(): CodeRequest {
  const dispatch = useAppDispatch();
  const { run, ...task } = useTask();
  const [address, setAddress] = useState<string | null>(null);
  const [delivery, setDelivery] = useState<Delivery>("unknown");
  const request = useRef<AbortController>(null);

  useEffect(() => {
    void readPendingSignIn().then((pending) => {
      if (!request.current) setAddress(pending);
    });
  }, []);

  function abandon(): void {
    request.current?.abort();
    forgetPendingSignIn();
    setAddress(null);
    task.clearError();
  }

  async function send(email: string): Promise<void> {
    const again = address !== null;
    const { signal } = (request.current = new AbortController());
    const slow = setTimeout(() => setAddress(email), SLOW_MS);
    notePendingSignIn(email);
    setDelivery("sending");
    try {
      await dispatch(sendCode(email, signal));
      setDelivery(again ? "sentAgain" : "sent");
      setAddress(email);
    } catch (error) {
      if (signal.aborted) return;
      setDelivery("unknown");
      if (again || mayHaveCode(error)) setAddress(email);
      else abandon();
      throw error;
    } finally {
      clearTimeout(slow);
    }
  }

  return {
    ...task,
    address,
    delivery,
    send: (email) => void run(() => send(email)),
    abandon,
  };
}
