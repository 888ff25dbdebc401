import type { ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import { countOf } from "@/src/lib/words";
import type { CloseReason } from "@/src/store/slices/accountSlice";

import Callout from "../common/Callout";

const MESSAGES: Record<CloseReason, string> = {
  signedOut: "You're signed out.",
  deleted: "Your account and everything in it have been deleted.",
  expired:
    "You were signed out. Nothing was erased: your entries come back when you do.",
  forgotPin:
    "You're signed out, and nothing was erased. Once you're back, set a new PIN in Settings.",
};

/** Says why the member is back on Welcome, and what became of their entries. */
export default function ClosedNotice(): ReactElement | null {
  const reason = useAppSelector((state) => state.account.closedBecause);
  const kept = useAppSelector((state) => state.account.hiddenUnsent);
  if (!reason) return null;
  const unsent =
    kept > 0
      ? ` This device keeps ${countOf(kept, "unsent entry", "unsent entries")} hidden until you come back.`
      : "";
  return <Callout message={MESSAGES[reason] + unsent} />;
}
