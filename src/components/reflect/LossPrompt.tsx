import type { ReactElement } from "react";

import Action from "../common/Action";
import Prompt from "../common/Prompt";
import Quiet from "../common/Quiet";

interface Props {
  title: string;
  children: string;
  /** The name of the action that loses something. */
  action: string;
  onConfirm(): void;
  onCancel(): void;
}

/** The question before anything that the member made is thrown away. */
export default function LossPrompt({
  title,
  children,
  action,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Prompt
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Action mode="text" onPress={onCancel}>
            Cancel
          </Action>
          <Action mode="text" destructive onPress={onConfirm}>
            {action}
          </Action>
        </>
      }
    >
      <Quiet>{children}</Quiet>
    </Prompt>
  );
}
