import { useState, useSyncExternalStore, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAutosave } from "@/src/hooks/useAutosave";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useRecorder } from "@/src/hooks/useRecorder";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useUnloadGuard } from "@/src/hooks/useUnloadGuard";
import { headingOf, isBlank, needsKeeping } from "@/src/lib/journal/draft";
import type { Editor } from "@/src/lib/journal/editor";
import { selectSyncState } from "@/src/store/selectors/journal";
import { notify } from "@/src/store/slices/statusSlice";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Confirm from "../common/Confirm";
import ErrorText from "../common/ErrorText";
import Page from "../common/Page";
import MutedText from "../common/MutedText";
import Section from "../common/Section";
import DataBanners from "../shell/DataBanners";
import RecordControls from "./RecordControls";
import SyncStatus from "./SyncStatus";
import VoiceNote from "./VoiceNote";
import WritingFields from "./WritingFields";
import { writtenOn } from "./writtenOn";

export default function ReflectionForm({
  editor,
}: {
  editor: Editor;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, dirty, error, converting } = useSyncExternalStore(
    editor.subscribe,
    () => editor.state,
  );
  const syncState = useAppSelector((state) => selectSyncState(state, draft.id));
  const recorder = useRecorder((take) => editor.addVoice(take));
  const [asking, setAsking] = useState<"delete" | "discard" | null>(null);

  async function saveAll(): Promise<boolean> {
    await recorder.finish();
    return editor.save();
  }
  const unsaved = dirty || recorder.recording !== null;
  const leave = useLeaveGuard(unsaved, async () => {
    const saved = await saveAll();
    if (!saved) setAsking("discard");
    return saved;
  });
  useAutosave(editor);
  useUnloadGuard(unsaved, () => void saveAll());

  async function remove(): Promise<void> {
    setAsking(null);
    if (!(await editor.remove())) return;
    dispatch(notify("Reflection deleted."));
    leave();
  }

  function discard(): void {
    editor.abandon();
    leave();
  }

  const voiceFile = draft.voicePath ?? draft.take?.name;
  const status = unsaved
    ? "unsaved"
    : needsKeeping(draft)
      ? "draft"
      : syncState;
  const footer = (
    <>
      <ErrorText>{error}</ErrorText>
      <View style={layout.row}>
        <View style={styles.status}>
          <MutedText>{writtenOn(new Date(draft.createdAt))}</MutedText>
          {status && <SyncStatus status={status} />}
        </View>
        <Button
          mode="contained"
          style={styles.done}
          onPress={() => void saveAll().then((saved) => saved && leave())}
        >
          Done
        </Button>
      </View>
    </>
  );

  return (
    <Page footer={footer}>
      {syncState === "failed" && <DataBanners />}
      <WritingFields editor={editor} />
      <Section title="Voice note">
        {voiceFile ? (
          <VoiceNote
            key={voiceFile}
            draft={draft}
            file={voiceFile}
            converting={converting || dirty}
            onDelete={() => void editor.removeVoice()}
          />
        ) : (
          <RecordControls recorder={recorder} />
        )}
      </Section>
      {(draft.base || voiceFile || !isBlank(draft)) && (
        <Button mode="text" destructive onPress={() => setAsking("delete")}>
          Delete reflection
        </Button>
      )}
      {asking === "delete" && (
        <Confirm
          title="Delete this reflection?"
          message={`“${headingOf(draft)}”${voiceFile ? " and its voice note" : ""} will be removed from all your devices.`}
          action="Delete"
          onConfirm={() => void remove()}
          onCancel={() => setAsking(null)}
        />
      )}
      {asking === "discard" && (
        <Confirm
          title="Leave without saving?"
          message={error ?? ""}
          action="Discard changes"
          onConfirm={discard}
          onCancel={() => setAsking(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 3, flexShrink: 1, flexBasis: 130 },
  done: { flexGrow: 1, minWidth: 96 },
});
