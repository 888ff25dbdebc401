import type { ReactElement } from "react";

import Dialog from "../common/Dialog";
import GuidanceRows from "./GuidanceRows";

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
