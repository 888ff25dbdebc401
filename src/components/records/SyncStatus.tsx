import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";

import type { Entry } from "@/src/store/journal/selectors";

import MutedText from "../common/MutedText";

export const STATUS_WORDS = {
  local: "Local, not synced yet",
  synced: "Synced",
  failed: "Sync failed",
  draft: "Draft on this device",
  unsaved: "Not saved yet",
};

export default function SyncStatus({
  status,
}: {
  status: Entry["status"] | "unsaved";
}): ReactElement {
  const { colors } = useTheme();
  return (
    <MutedText
      variant="bodySmall"
      style={status === "failed" && { color: colors.error }}
    >
      {STATUS_WORDS[status]}
    </MutedText>
  );
}
