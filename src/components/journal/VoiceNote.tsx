import { mdiDeleteOutline, mdiPlay, mdiStop, mdiTrayArrowDown } from "@mdi/js";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import type { Draft } from "@/src/lib/journal/draft";
import { clockTime } from "@/src/lib/words";
import { shareVoiceNote } from "@/src/store/journal/voice";
import { layout } from "@/src/ui/styles/layout";

import { useVoicePlayer } from "./useVoicePlayer";
import Button from "../common/Button";
import Callout from "../common/Callout";
import Confirm from "../common/Confirm";
import IconButton from "../common/IconButton";
import MutedText from "../common/MutedText";

interface Props {
  draft: Draft;
  /** Its voice note, or the recording that waits to become one. */
  file: string;
  converting: boolean;
  onDelete(): void;
  /** Told why it can't be played or saved, and null once that is past. */
  onProblem(message: string | null): void;
}

export default function VoiceNote({
  draft,
  file,
  converting,
  onDelete,
  onProblem,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { position, loading, error, play, stop } = useVoicePlayer(
    draft.id,
    file,
  );
  const sharing = useTask();
  const [asking, setAsking] = useState(false);
  const playing = position !== null;
  const length = clockTime(draft.take?.seconds ?? draft.voiceDurationS ?? 0);

  const problem = error ?? sharing.error;
  useEffect(() => {
    onProblem(problem);
    return () => onProblem(null);
  }, [problem, onProblem]);

  if (draft.take && converting)
    return (
      <View style={[layout.row, layout.target]}>
        <MutedText aria-live="polite">{`Preparing your ${length} recording…`}</MutedText>
      </View>
    );
  return (
    <>
      <View style={[layout.row, styles.row]}>
        <Button
          icon={playing ? mdiStop : mdiPlay}
          label={playing ? "Stop voice note" : "Play voice note"}
          busy={loading}
          onPress={playing ? stop : play}
        >
          {playing ? "Stop" : "Play"}
        </Button>
        <MutedText style={styles.time}>
          {playing ? `${clockTime(position)} / ${length}` : length}
        </MutedText>
        {!draft.take && (
          <IconButton
            icon={mdiTrayArrowDown}
            label="Save voice note"
            onPress={() =>
              void sharing.run(() => dispatch(shareVoiceNote(draft, file)))
            }
          />
        )}
        <IconButton
          icon={mdiDeleteOutline}
          label="Delete voice note"
          onPress={() => setAsking(true)}
        />
      </View>
      {draft.take && (
        <Callout message="This recording is safe on this device, but couldn't be prepared for syncing yet. That is tried again whenever you are online." />
      )}
      {asking && (
        <Confirm
          title="Delete this voice note?"
          message={`The ${length} recording will be removed from all your devices.`}
          action="Delete"
          onConfirm={onDelete}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  time: { flexGrow: 1, marginStart: 12, fontVariant: ["tabular-nums"] },
});
