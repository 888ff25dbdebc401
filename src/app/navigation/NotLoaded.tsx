import type { ReactElement } from "react";

import Dialog from "@/src/components/common/Dialog";
import Failure from "@/src/components/common/Failure";
import Page from "@/src/components/common/Page";

interface Props {
  onRetry(): void;
  /** Given for a sheet. */
  onClose?(): void;
}

/** Stands for a screen or a sheet whose code couldn't be fetched. */
export function NotLoaded({ onRetry, onClose }: Props): ReactElement {
  const failure = (
    <Failure
      message="This screen couldn't be loaded. Check your connection."
      onRetry={onRetry}
    />
  );
  return onClose ? (
    <Dialog sheet title="Not loaded" onDismiss={onClose}>
      {failure}
    </Dialog>
  ) : (
    <Page>{failure}</Page>
  );
}
