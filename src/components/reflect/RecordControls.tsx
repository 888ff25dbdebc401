import { mdiMicrophoneOutline, mdiStop } from "@mdi/js";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Recorder } from "@/src/hooks/useRecorder";
import { useTask } from "@/src/hooks/useTask";
import { LIMITS } from "@/src/lib/limits";
import { clockTime } from "@/src/lib/words";
import { openSystemSettings } from "@/src/services/systemSettings";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";
import ErrorText from "../common/ErrorText";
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

function Refusal(): ReactElement {
  const opening = useTask();
  const open = openSystemSettings;
  const where = open ? "Settings" : "your browser's settings for this site";
  return (
    <Callout
      message={
        opening.error ??
        `Recording needs the microphone, and access is turned off. Allow it in ${where}, then tap Record again.`
      }
    >
      {open && (
        <Button mode="text" onPress={() => void opening.run(open)}>
          Open settings
        </Button>
      )}
    </Callout>
  );
}

export default function RecordControls({
  recorder,
}: {
  recorder: Recorder;
}): ReactElement {
  const { recording, busy, refused, error, start } = recorder;
  return (
    <>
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
      {refused && <Refusal />}
      <ErrorText>{error}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12 },
  time: { fontVariant: ["tabular-nums"] },
});
