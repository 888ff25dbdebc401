import type { ReactElement } from "react";

import Button from "./Button";
import Callout from "./Callout";

interface Props {
  /** Null while nothing has failed. */
  message: string | null;
  action?: string;
  /** The button's accessible name, on a screen that may show several. */
  label?: string;
  busy?: boolean;
  onRetry(): void;
}

/** Why something failed, with the button that tries it again. */
export default function Failure({
  message,
  action = "Retry",
  onRetry,
  ...button
}: Props): ReactElement | null {
  if (!message) return null;
  return (
    <Callout message={message}>
      <Button mode="text" onPress={onRetry} {...button}>
        {action}
      </Button>
    </Callout>
  );
}
