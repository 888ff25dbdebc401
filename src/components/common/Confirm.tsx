import type { ReactElement, ReactNode } from "react";

import Button from "./Button";
import Dialog from "./Dialog";
import MutedText from "./MutedText";

interface Props {
  title: string;
  message: string;
  /** The name of the action that is asked about. */
  action: string;
  /** False when the action loses nothing. */
  destructive?: boolean;
  /** While the action runs, it can't be called off. */
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** The question before an action that can't be taken back. */
export default function Confirm({
  title,
  message,
  action,
  destructive = true,
  busy,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={() => busy || onCancel()}
      actions={
        <>
          <Button mode="text" disabled={busy} onPress={onCancel}>
            Cancel
          </Button>
          <Button
            mode="text"
            destructive={destructive}
            busy={busy}
            onPress={onConfirm}
          >
            {action}
          </Button>
        </>
      }
    >
      <MutedText>{message}</MutedText>
      {children}
    </Dialog>
  );
}
