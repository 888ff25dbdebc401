import type { ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import { layout } from "@/src/ui/styles/layout";

import PauseButton from "./PauseButton";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";

/** For the app's lock screen: an open session can be paused without the PIN. It names no ritual and no time. */
export default function SessionBehindLock(): ReactElement | null {
  const status = useAppSelector((state) => state.breathing.pacing?.status);
  if (!status || status === "finished") return null;
  return (
    <Panel style={layout.row}>
      <MutedText style={layout.fill}>
        {status === "paused"
          ? "Your session is paused."
          : "Your session goes on."}
      </MutedText>
      <PauseButton />
    </Panel>
  );
}
