import type { ReactElement, ReactNode } from "react";

import Action from "./Action";
import Prompt from "./Prompt";
import Quiet from "./Quiet";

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
    <Prompt
      title={title}
      onDismiss={() => busy || onCancel()}
      actions={
        <>
          <Action mode="text" disabled={busy} onPress={onCancel}>
            Cancel
          </Action>
          <Action
            mode="text"
            destructive={destructive}
            busy={busy}
            onPress={onConfirm}
          >
            {action}
          </Action>
        </>
      }
    >
      <Quiet>{message}</Quiet>
      {children}
    </Prompt>
  );
}
