import { useState, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { forgetPin } from "@/src/store/lock/thunks";

import Button from "../common/Button";
import Confirm from "../common/Confirm";
import ErrorText from "../common/ErrorText";

export default function ForgotPinButton(): ReactElement {
  const dispatch = useAppDispatch();
  const online = useAppSelector((state) => state.status.online);
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button mode="text" onPress={() => setAsking(true)}>
        Forgot PIN
      </Button>
      {asking && (
        <Confirm
          title="Sign out to set a new PIN?"
          message="Nothing is erased. Signing in again needs a connection, and your email or a passkey."
          action="Sign out"
          destructive={false}
          onConfirm={() => void dispatch(forgetPin())}
          onCancel={() => setAsking(false)}
        >
          {!online && <ErrorText>This device is offline now.</ErrorText>}
        </Confirm>
      )}
    </>
  );
}
