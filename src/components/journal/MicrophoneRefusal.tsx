import type { ReactElement } from "react";

import { useTask } from "@/src/hooks/useTask";
import { openSystemSettings } from "@/src/services/device/systemSettings";

import Button from "../common/Button";
import Callout from "../common/Callout";

export default function MicrophoneRefusal({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactElement {
  const opening = useTask();
  const open = openSystemSettings;
  const where = open ? "Settings" : "your browser's settings for this site";
  return (
    <Callout
      message={
        opening.error ??
        `Recording needs the microphone, and access is turned off. Allow it in ${where}, then tap Record again.`
      }
    >
      {open && (
        <Button mode="text" onPress={() => void opening.run(open)}>
          Open settings
        </Button>
      )}
      <Button mode="text" onPress={onDismiss}>
        Dismiss
      </Button>
    </Callout>
  );
}
