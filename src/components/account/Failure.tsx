import type { ReactElement } from "react";

import Button from "../common/Button";
import Callout from "../common/Callout";

interface Props {
  /** Null while nothing has failed. */
  message: string | null;
  action?: string;
  onRetry(): void;
}

/** Why a step of signing in failed, with the button that tries it again. */
export default function Failure({
  message,
  action = "Retry",
  onRetry,
}: Props): ReactElement | null {
  if (!message) return null;
  return (
    <Callout message={message}>
      <Button mode="text" onPress={onRetry}>
        {action}
      </Button>
    </Callout>
  );
}
