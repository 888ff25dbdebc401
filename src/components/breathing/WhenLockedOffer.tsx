import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { screenMaySleep } from "@/src/services/device/screenMaySleep";

import WhenLockedSetting from "./WhenLockedSetting";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";

export default function WhenLockedOffer(): ReactElement {
  return (
    <Panel style={styles.panel}>
      {screenMaySleep() && (
        <MutedText variant="bodySmall">
          The screen may sleep here, which pauses a session.
        </MutedText>
      )}
      <WhenLockedSetting />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: 12, gap: 4 } });
