import { mdiFingerprint } from "@mdi/js";
import type { ReactElement } from "react";

import { useBiometricsSupport } from "@/src/hooks/useBiometricsSupport";
import type { LockSettings } from "@/src/lib/lock/settings";

import SettingRow from "../common/SettingRow";
import Toggle from "../common/Toggle";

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
    <SettingRow
      icon={mdiFingerprint}
      title="Use biometrics"
      state={on ? "With the PIN as a fallback" : "Off"}
    >
      <Toggle
        label="Use biometrics"
        value={on}
        onChange={(wanted) => onChange(wanted ? "biometric" : "pin")}
      />
    </SettingRow>
  );
}
