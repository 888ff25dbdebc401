import type { ReactElement } from "react";

import CantFeelIt from "./CantFeelIt";
import GuidanceSheet from "./GuidanceSheet";
import Dialog from "../common/Dialog";
import SessionSound from "../sounds/SessionSound";

export type SheetName = "guidance" | "cantFeelIt" | "sound";

/** What opens over a session. None of it is needed for the first pulse, so on web it is fetched afterwards. */
export default function SessionSheet({
  name,
  onClose,
}: {
  name: SheetName;
  onClose(): void;
}): ReactElement {
  if (name === "guidance") return <GuidanceSheet onClose={onClose} />;
  if (name === "cantFeelIt") return <CantFeelIt onClose={onClose} />;
  return (
    <Dialog sheet title="Sound" onDismiss={onClose}>
      <SessionSound />
    </Dialog>
  );
}
