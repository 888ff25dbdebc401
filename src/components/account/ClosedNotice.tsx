import type { ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import { countOf } from "@/src/lib/words";
import type {
  CloseReason,
  HiddenEntries,
} from "@/src/services/account/signOutCleanup";

import Callout from "../common/Callout";

const MESSAGES: Record<CloseReason, string> = {
  signedOut: "You're signed out.",
  deleted: "Your account and everything in it have been deleted.",
  expired:
    "You were signed out. Nothing was erased: your entries come back when you do.",
  forgotPin:
    "You're signed out, and nothing was erased. Sign in again to set a new PIN.",
};

function describe(hidden: HiddenEntries | null): string {
  if (hidden?.all)
    return " The server couldn't confirm your entries, so they stay on this device, hidden until you come back.";
  return hidden?.unsent
    ? ` This device keeps ${countOf(hidden.unsent, "unsent entry", "unsent entries")} hidden until you come back.`
    : "";
}

/** Says why the member is back on Welcome, and what became of their entries. */
export default function ClosedNotice(): ReactElement | null {
  const reason = useAppSelector((state) => state.account.closedBecause);
  const hidden = useAppSelector((state) => state.account.hidden);
  return reason && <Callout message={MESSAGES[reason] + describe(hidden)} />;
}
