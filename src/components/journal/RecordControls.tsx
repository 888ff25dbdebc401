import { mdiMicrophoneOutline, mdiStop } from "@mdi/js";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/src/lib/limits";
import { clockTime } from "@/src/lib/words";
import { layout } from "@/src/ui/styles/layout";

import type { Recorder } from "./useRecorder";
import Button from "../common/Button";
import MutedText from "../common/MutedText";

const TICK_MS = 250;

function Elapsed({ seconds }: { seconds(): number }): ReactElement {
  const [shown, setShown] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setShown(Math.floor(seconds())), TICK_MS);
    return () => clearInterval(timer);
  }, [seconds]);
  return (
    <MutedText role="timer" style={styles.time}>
      {`Recording ${clockTime(shown)} of ${clockTime(LIMITS.voiceSeconds)}`}
    </MutedText>
  );
}

export default function RecordControls({
  recorder,
}: {
  recorder: Recorder;
}): ReactElement {
  const { recording, busy, start } = recorder;
  return (
    <View style={[layout.row, styles.row]}>
      <Button
        icon={recording ? mdiStop : mdiMicrophoneOutline}
        label={recording ? "Stop recording" : "Record"}
        destructive={recording !== null}
        busy={busy && !recording}
        onPress={recording ? recording.stop : start}
      >
        {recording ? "Stop" : "Record"}
      </Button>
      {recording ? (
        <Elapsed seconds={recording.seconds} />
      ) : (
        <MutedText>{`Up to ${LIMITS.voiceSeconds / 60} minutes`}</MutedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12 },
  time: { fontVariant: ["tabular-nums"] },
});
