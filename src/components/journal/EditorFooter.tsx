import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { dateInWords } from "@/src/lib/dateWords";
import { layout } from "@/src/ui/styles/layout";

import MicrophoneRefusal from "./MicrophoneRefusal";
import type { Recorder } from "./useRecorder";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import MutedText from "../common/MutedText";
import SyncStatus from "../records/SyncStatus";

interface Props {
  localDate: string;
  status?: ComponentProps<typeof SyncStatus>["status"];
  error: string | null;
  recorder: Recorder;
  onDone(): void;
}

/** Whatever went wrong is told here, where it is in view however the page is scrolled. */
export default function EditorFooter({
  localDate,
  status,
  error,
  recorder,
  onDone,
}: Props): ReactElement {
  return (
    <>
      {recorder.refused && (
        <MicrophoneRefusal onDismiss={recorder.dismissRefusal} />
      )}
      <ErrorText>{error ?? recorder.error}</ErrorText>
      <View style={layout.row}>
        <View style={styles.status}>
          <MutedText>{dateInWords(localDate)}</MutedText>
          {status && <SyncStatus status={status} />}
        </View>
        <Button mode="contained" style={styles.done} onPress={onDone}>
          Done
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 3, flexShrink: 1, flexBasis: 130 },
  done: { flexGrow: 1, minWidth: 96 },
});
