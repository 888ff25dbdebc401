import { useState, type ReactElement } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import type { LockSettings } from "@/src/lib/lock/settings";
import { turnLockOn } from "@/src/store/lock/thunks";

import BiometricsRow from "./BiometricsRow";
import NewPinForm from "./NewPinForm";

export default function LockSetupForm({
  onDone,
}: {
  onDone?(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [method, setMethod] = useState<LockSettings["method"]>("pin");
  return (
    <>
      <BiometricsRow method={method} onChange={setMethod} />
      <NewPinForm
        submitLabel="Turn on lock"
        onSubmit={(pin) => dispatch(turnLockOn(pin, method)).then(onDone)}
      />
    </>
  );
}
