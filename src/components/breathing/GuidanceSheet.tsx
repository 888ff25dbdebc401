import type { ReactElement } from "react";

import GuidanceRows from "./GuidanceRows";
import Dialog from "../common/Dialog";

export default function GuidanceSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  return (
    <Dialog sheet title="Guidance" onDismiss={onClose}>
      <GuidanceRows />
    </Dialog>
  );
}
