import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { useCheckInDrafts } from "./useCheckInDrafts";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useAppDispatch } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { useUnloadGuard } from "@/src/hooks/useUnloadGuard";
import { checkInInWords, type CheckInDraft } from "@/src/lib/journal/checkIn";
import { dateInWords } from "@/src/lib/journal/dates";
import { sameJson } from "@/src/lib/sameJson";
import { moodFormSchema, type MoodEntry } from "@/src/lib/schemas/records";
import { notify } from "@/src/store/slices/statusSlice";
import { deleteMood, editMood, saveMood } from "@/src/store/records/thunks";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Confirm from "../common/Confirm";
import ErrorText from "../common/ErrorText";
import Page from "../common/Page";
import CheckInFields from "./CheckInFields";

interface Props {
  /** The latest version of the check-in that is being edited, unless it is deleted. */
  stored?: MoodEntry;
  /** The face that a new one starts with. */
  mood?: number;
}

export default function CheckInForm({
  stored,
  mood: tapped,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [seen, setSeen] = useState(stored);
  const start = {
    mood: seen?.mood ?? tapped!,
    tags: seen?.tags ?? [],
    note: seen?.note ?? "",
  };
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(moodFormSchema),
    mode: "onChange",
    values: start,
  });
  const { mood, tags = [], note = "" } = useWatch({ control });
  const [removedNotes, setRemovedNotes] = useState<string[]>([]);
  const otherNotes = seen?.otherNotes.filter(
    (each) => !removedNotes.includes(each),
  );
  const noteChanged = note.trim() !== start.note.trim();
  const unsaved = seen
    ? removedNotes.length > 0 || !sameJson({ mood, tags, note }, start)
    : noteChanged;

  const task = useTask();
  const [done, setDone] = useState(false);
  const [asking, setAsking] = useState<"discard" | "delete" | null>(null);
  const leave = useLeaveGuard(unsaved, async () => {
    setAsking("discard");
    return false;
  });
  useUnloadGuard(unsaved);

  // An untouched form follows an edit from elsewhere.
  if (stored && stored !== seen && !unsaved && !asking) setSeen(stored);

  // A note is stored as it is typed, since the sign-in or the app may end first.
  const drafts = useCheckInDrafts(seen?.id ?? null);
  const draft = noteChanged && !done ? { mood, tags, note } : null;
  const storeDraft = useEffectEvent(() => drafts.store(draft));
  const draftText = JSON.stringify(draft);
  useEffect(() => storeDraft(), [draftText]);

  function close(notice?: string): void {
    setDone(true);
    if (notice) dispatch(notify(notice));
    leave();
  }

  const save = handleSubmit(async (values) => {
    await dispatch(
      seen ? editMood(seen, { ...values, otherNotes }) : saveMood(values),
    );
    close("Check-in saved.");
  });

  async function remove(version: MoodEntry): Promise<void> {
    setAsking(null);
    if (!(await dispatch(deleteMood(version))))
      throw new Error("This has changed elsewhere, so it wasn't deleted.");
    close("Check-in deleted.");
  }

  function resume(offered: CheckInDraft): void {
    drafts.adopt(offered);
    reset({
      mood: offered.mood ?? mood,
      tags: offered.tags,
      note: offered.note,
    });
  }

  const footer = (
    <>
      <ErrorText>{task.error}</ErrorText>
      <Button
        mode="contained"
        disabled={done}
        onPress={() => void task.run(save)}
      >
        Save
      </Button>
    </>
  );
  return (
    <Page intro={seen && dateInWords(seen.localDate)} footer={footer}>
      {seen && !stored && !task.busy && !done && (
        <Callout message="This check-in was deleted elsewhere. Saving it brings it back." />
      )}
      {drafts.offered.map((offered) => (
        <Callout
          key={offered.id}
          message={`You left a check-in unfinished: ${checkInInWords(offered)}`}
        >
          <View style={layout.row}>
            <Button mode="text" onPress={() => drafts.discard(offered)}>
              Discard it
            </Button>
            <Button mode="text" onPress={() => resume(offered)}>
              Continue it
            </Button>
          </View>
        </Callout>
      ))}
      <CheckInFields control={control} />
      {otherNotes?.map((other) => (
        <Callout
          key={other}
          message={`Also written on another device: ${other}`}
        >
          <Button
            mode="text"
            label="Remove this note"
            onPress={() => setRemovedNotes([...removedNotes, other])}
          >
            Remove
          </Button>
        </Callout>
      ))}
      {seen && (
        <Button mode="text" destructive onPress={() => setAsking("delete")}>
          Delete check-in
        </Button>
      )}
      {seen && asking === "delete" && (
        <Confirm
          title="Delete this check-in?"
          message={`${checkInInWords(seen)} will be removed from all your devices. Your streak and badges stay.`}
          action="Delete"
          onConfirm={() => void task.run(() => remove(seen))}
          onCancel={() => setAsking(null)}
        />
      )}
      {asking === "discard" && (
        <Confirm
          title={seen ? "Discard your changes?" : "Discard this check-in?"}
          message={
            seen
              ? "The check-in stays as it was."
              : "Your note hasn't been saved."
          }
          action="Discard"
          onConfirm={() => close()}
          onCancel={() => setAsking(null)}
        />
      )}
    </Page>
  );
}
