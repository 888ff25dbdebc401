import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from "react";

import { useAutosave } from "./useAutosave";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useRecorder } from "./useRecorder";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useUnloadGuard } from "@/src/hooks/useUnloadGuard";
import {
  exceedsRecord,
  headingOf,
  isBlank,
  isCleared,
  withoutClearing,
} from "@/src/lib/journal/draft";
import type { Editor } from "@/src/lib/journal/editor";
import {
  selectIsConflictCopy,
  selectReflectionRow,
} from "@/src/store/journal/selectors";
import { notify } from "@/src/store/slices/statusSlice";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Confirm from "../common/Confirm";
import Page from "../common/Page";
import Section from "../common/Section";
import DataBanners from "../records/DataBanners";
import EditorFooter from "./EditorFooter";
import RecordControls from "./RecordControls";
import VoiceNote from "./VoiceNote";
import WritingFields from "./WritingFields";

type Question = "delete" | "clear" | "discard";

export default function ReflectionForm({
  editor,
}: {
  editor: Editor;
}): ReactElement {
  const dispatch = useAppDispatch();
  const state = useSyncExternalStore(editor.subscribe, () => editor.state);
  const { draft, saved, generation, dirty, error } = state;
  const row = useAppSelector((all) => selectReflectionRow(all, draft.id));
  const isCopy = useAppSelector((all) => selectIsConflictCopy(all, draft.base));
  const recorder = useRecorder(editor);
  const [voiceProblem, setVoiceProblem] = useState<string | null>(null);

  // A recording under way is for the version on screen.
  useEffect(() => {
    if (!recorder.busy) void editor.catchUp();
  }, [editor, row?.record, recorder.busy]);

  // A question lapses when the writing that it was about is replaced.
  const [asked, setAsked] = useState<[Question | null, number]>([null, 0]);
  const ask = (question: Question | null): void =>
    setAsked([question, generation]);
  const asking = asked[1] === generation ? asked[0] : null;

  async function saveAll(): Promise<boolean> {
    await recorder.finish();
    return editor.save();
  }

  async function mayLeave(ifUnsaved: Question | null): Promise<boolean> {
    const stored = await saveAll();
    const now = editor.state;
    if (!stored) ask(ifUnsaved);
    else if (isCleared(now.draft, now.saved))
      ask(isBlank(now.draft) ? "delete" : "clear");
    else return true;
    return false;
  }

  const unsaved =
    dirty || isCleared(draft, saved) || recorder.recording !== null;
  const leave = useLeaveGuard(unsaved, () => mayLeave("discard"));
  useAutosave(editor);
  useUnloadGuard(unsaved, () => void saveAll());

  const voiceFile = draft.voicePath ?? draft.take?.name;
  const whole = withoutClearing(draft, saved);
  const questions = {
    delete: {
      title: "Delete this reflection?",
      message: `“${headingOf(whole)}”${voiceFile ? " and its voice note" : ""} will be removed from all your devices.`,
      action: "Delete",
      async onConfirm() {
        ask(null);
        if (!(await editor.remove())) return;
        dispatch(notify("Reflection deleted."));
        leave();
      },
    },
    clear: {
      title: "Delete all its text?",
      message: `The text of “${headingOf(whole)}” will be removed from all your devices. Its ${voiceFile ? "voice note" : "mood"} stays.`,
      action: "Delete",
      async onConfirm() {
        ask(null);
        if (await editor.confirmClearing()) leave();
      },
    },
    discard: {
      title: "Leave without saving?",
      message: error ?? "",
      action: "Discard changes",
      onConfirm() {
        editor.abandon();
        leave();
      },
    },
  };

  function cancel(): void {
    ask(null);
    if (isCleared(draft, saved)) editor.undoClearing();
  }

  const footer = (
    <EditorFooter
      createdAt={draft.createdAt}
      status={
        unsaved ? "unsaved" : exceedsRecord(draft) ? "draft" : row?.syncState
      }
      error={error ?? voiceProblem}
      recorder={recorder}
      onDone={() => void mayLeave(null).then((yes) => yes && leave())}
    />
  );
  return (
    <Page footer={footer}>
      {row?.syncState === "failed" && <DataBanners />}
      {state.deletedElsewhere && (
        <Callout message="This reflection was deleted elsewhere. Editing it brings it back." />
      )}
      {isCopy && (
        <Callout message="This is a conflict copy: the reflection was changed in two places, and both versions are in your list." />
      )}
      <WritingFields key={generation} editor={editor} />
      <Section title="Voice note">
        {voiceFile ? (
          <VoiceNote
            key={voiceFile}
            draft={draft}
            file={voiceFile}
            converting={state.converting || dirty}
            onProblem={setVoiceProblem}
            onDelete={() => void editor.removeVoice()}
          />
        ) : (
          <RecordControls recorder={recorder} />
        )}
      </Section>
      {(draft.base || !isBlank(whole)) && (
        <Button mode="text" destructive onPress={() => ask("delete")}>
          Delete reflection
        </Button>
      )}
      {asking && <Confirm {...questions[asking]} onCancel={cancel} />}
    </Page>
  );
}
