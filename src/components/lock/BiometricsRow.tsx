import { mdiFingerprint } from "@mdi/js";
import type { ReactElement } from "react";

import type { LockSettings } from "@/src/lib/lock/settings";

import { useBiometricsSupport } from "./useBiometricsSupport";
import ToggleRow from "../common/ToggleRow";

interface Props {
  method: LockSettings["method"];
  onChange(method: LockSettings["method"]): void;
}

/** Shown only where the device has biometrics, or while they are on. */
export default function BiometricsRow({
  method,
  onChange,
}: Props): ReactElement | null {
  const supported = useBiometricsSupport();
  const on = method === "biometric";
  if (!supported && !on) return null;
  return (
    <ToggleRow
      icon={mdiFingerprint}
      title="Use biometrics"
      state={on ? "With the PIN as a fallback" : "Off"}
      value={on}
      onChange={(wanted) => onChange(wanted ? "biometric" : "pin")}
    />
  );
}
