import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from "react";

import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useUnloadGuard } from "@/src/hooks/useUnloadGuard";
import { isolated } from "@/src/lib/direction";
import {
  exceedsRecord,
  headingOf,
  isBlank,
  isCleared,
  withoutClearing,
} from "@/src/lib/journal/draft";
import type { Editor } from "@/src/lib/journal/editor";
import { ownDate } from "@/src/lib/records/localTime";
import {
  selectIsConflictCopy,
  selectReflectionRow,
} from "@/src/store/journal/selectors";
import { notify } from "@/src/store/slices/statusSlice";

import EditorFooter from "./EditorFooter";
import RecordControls from "./RecordControls";
import { useAutosave } from "./useAutosave";
import { useRecorder } from "./useRecorder";
import { STUCK_MESSAGE, useStuck } from "./useStuck";
import VoiceNote from "./VoiceNote";
import WritingFields from "./WritingFields";
import Button from "../common/Button";
import Callout from "../common/Callout";
import Confirm from "../common/Confirm";
import Page from "../common/Page";
import Section from "../common/Section";
import DataBanners from "../records/DataBanners";

type Question = "delete" | "clear" | "discard";

export default function ReflectionForm({
  editor,
}: {
  editor: Editor;
}): ReactElement {
  const dispatch = useAppDispatch();
  const state = useSyncExternalStore(editor.subscribe, () => editor.state);
  const { draft, fullest, generation, dirty, deletedElsewhere } = state;
  const stuck = useStuck(state.job) && dirty;
  const error = stuck ? STUCK_MESSAGE : state.error;
  const row = useAppSelector((all) => selectReflectionRow(all, draft.id));
  const isCopy = useAppSelector((all) => selectIsConflictCopy(all, draft.base));
  const recorder = useRecorder(editor);
  const [voiceProblem, setVoiceProblem] = useState<string | null>(null);

  // Changes from elsewhere wait while a recording is under way, since it is for the version on screen.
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
    const stored = !stuck && (await saveAll());
    const now = editor.state;
    if (!stored) ask(ifUnsaved);
    else if (isCleared(now.draft, now.fullest))
      ask(isBlank(now.draft) ? "delete" : "clear");
    else return true;
    return false;
  }

  const unsaved =
    dirty || isCleared(draft, fullest) || recorder.recording !== null;
  const leave = useLeaveGuard(unsaved, () => mayLeave("discard"));
  useAutosave(editor);
  useUnloadGuard(unsaved, () => void saveAll());

  const voiceWentToo =
    deletedElsewhere &&
    draft.voicePath !== null &&
    draft.voicePath === draft.base?.voicePath;
  const voiceFile = voiceWentToo ? null : (draft.voicePath ?? draft.take?.name);
  const whole = withoutClearing(draft, fullest);
  const heading = `“${isolated(headingOf(whole))}”`;
  const rest = draft.title.trim() ? "title" : voiceFile ? "voice note" : "mood";
  const questions = {
    delete: {
      title: "Delete this reflection?",
      message: `${heading}${voiceFile ? " and its voice note" : ""} will be removed from all your devices.`,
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
      message: `The text of ${heading} will be removed from all your devices. Its ${rest} stays.`,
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
        void editor.discard();
        leave();
      },
    },
  };

  function cancel(): void {
    ask(null);
    if (isCleared(draft, fullest)) editor.undoClearing();
  }

  const footer = (
    <EditorFooter
      localDate={ownDate(draft.createdAt, draft.utcOffsetMin)}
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
      {deletedElsewhere && (
        <Callout
          message={
            voiceWentToo
              ? "This reflection was deleted elsewhere, and its voice note is gone. Editing it brings back the rest."
              : "This reflection was deleted elsewhere. Editing it brings it back."
          }
        />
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
