import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useStore } from "react-redux";

import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { useUnloadGuard } from "@/src/hooks/useUnloadGuard";
import { dateInWords } from "@/src/lib/dateWords";
import { checkInInWords, type CheckInDraft } from "@/src/lib/journal/checkIn";
import { isLow } from "@/src/lib/journal/moods";
import { sameCheckIn } from "@/src/lib/records/content";
import { moodFormSchema, type MoodEntry } from "@/src/lib/schemas/records";
import { deleteCheckIn } from "@/src/store/journal/checkIns";
import { selectCheckIn } from "@/src/store/journal/selectors";
import { CONFLICT_NOTICES } from "@/src/store/records/notices";
import { editMood, saveMood } from "@/src/store/records/thunks";
import { notify, type Notice } from "@/src/store/slices/statusSlice";
import type { RootState } from "@/src/store/types";

import { DraftOffer, OtherNote } from "./CheckInCallouts";
import CheckInFields from "./CheckInFields";
import { useCheckInDrafts } from "./useCheckInDrafts";
import { STUCK_MESSAGE, useStuck } from "./useStuck";
import Button from "../common/Button";
import Callout from "../common/Callout";
import Confirm from "../common/Confirm";
import ErrorText from "../common/ErrorText";
import Page from "../common/Page";

const SAVED = "Check-in saved.";

interface Props {
  /** The check-in to edit. */
  stored?: MoodEntry;
  /** The face that a new one starts with. */
  mood?: number;
}

export default function CheckInForm({
  stored,
  mood: tapped,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  // The version that the fields started from. A save changes only what differs from it.
  const [opened, setOpened] = useState(stored);
  const latest = useAppSelector((state) => selectCheckIn(state, opened?.id));
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(moodFormSchema),
    mode: "onChange",
    defaultValues: opened ?? { mood: tapped, tags: [], note: "" },
  });
  const { mood, tags = [], note = "" } = useWatch({ control });
  const [removedNotes, setRemovedNotes] = useState<string[]>([]);
  const otherNotes = (opened?.otherNotes ?? []).filter(
    (each) => !removedNotes.includes(each),
  );
  const noteChanged = note.trim() !== (opened?.note.trim() ?? "");
  const unsaved = opened
    ? !sameCheckIn(opened, { ...opened, mood: mood!, tags, note, otherNotes })
    : noteChanged;

  // A stalled save may land after it was reported as failed, so a second Save must name the same check-in.
  const [newId] = useState(() => randomUUID());
  const task = useTask();
  const stuck = useStuck(task.busy ? 1 : null);
  const [done, setDone] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  // The version that the question about deleting quotes. Only that one may be deleted.
  const [deleting, setDeleting] = useState<MoodEntry | null>(null);
  const leave = useLeaveGuard(unsaved, async () => {
    setDiscarding(true);
    return false;
  });
  useUnloadGuard(unsaved);

  // An untouched form follows an edit from elsewhere.
  const store = useStore<RootState>();
  const follow = useEffectEvent(() => {
    const version = selectCheckIn(store.getState(), opened?.id);
    if (!version || version === opened || unsaved) return;
    setOpened(version);
    reset(version);
  });
  useEffect(() => store.subscribe(() => follow()), [store]);

  // A note is stored as it is typed, since the sign-in or the app may end first.
  const drafts = useCheckInDrafts(opened);
  const draft = noteChanged && !done ? { mood, tags, note } : null;
  const storeDraft = useEffectEvent(() => drafts.store(draft));
  const draftText = JSON.stringify(draft);
  useEffect(() => storeDraft(), [draftText]);

  function resume(offered: CheckInDraft): void {
    drafts.adopt(offered);
    setOpened(offered.base ?? opened);
    reset({
      mood: offered.mood ?? mood,
      tags: offered.tags,
      note: offered.note,
    });
  }

  function close(notice?: Notice): void {
    setDone(true);
    if (notice) dispatch(notify(notice));
    leave();
  }

  const save = handleSubmit(async (values) => {
    if (opened) {
      const met = await dispatch(editMood(opened, { ...values, otherNotes }));
      return close(met ? CONFLICT_NOTICES[met] : SAVED);
    }
    await dispatch(saveMood(values, newId));
    close(isLow(values.mood) ? { text: SAVED, offer: "reset" } : SAVED);
  });

  async function remove(version: MoodEntry): Promise<void> {
    setDeleting(null);
    if (!(await dispatch(deleteCheckIn(version))))
      throw new Error(
        "This has just changed elsewhere, so it wasn't deleted. Tap Delete check-in to see what it says now.",
      );
    close("Check-in deleted.");
  }

  const footer = (
    <>
      <ErrorText>{stuck ? STUCK_MESSAGE : task.error}</ErrorText>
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
    <Page intro={opened && dateInWords(opened.localDate)} footer={footer}>
      {opened && !latest && !task.busy && !done && (
        <Callout message="This check-in was deleted elsewhere. Saving it brings it back." />
      )}
      {drafts.offered.map((offered) => (
        <DraftOffer
          key={offered.id}
          draft={offered}
          onDiscard={() => drafts.discard(offered)}
          onContinue={() => resume(offered)}
        />
      ))}
      <CheckInFields control={control} />
      {otherNotes.map((other) => (
        <OtherNote
          key={other}
          note={other}
          onRemove={() => setRemovedNotes([...removedNotes, other])}
        />
      ))}
      {opened && (
        <Button
          mode="text"
          destructive
          onPress={() => setDeleting(latest ?? opened)}
        >
          Delete check-in
        </Button>
      )}
      {opened && deleting && (
        <Confirm
          title="Delete this check-in?"
          message={`${sameCheckIn(deleting, opened) ? "" : "It has changed elsewhere since you opened it. "}${checkInInWords(deleting)} will be removed from all your devices. Your streak and badges stay.`}
          action="Delete"
          onConfirm={() => void task.run(() => remove(deleting))}
          onCancel={() => setDeleting(null)}
        />
      )}
      {discarding && (
        <Confirm
          title={opened ? "Discard your changes?" : "Discard this check-in?"}
          message={
            opened
              ? "The check-in stays as it was."
              : "Your note hasn't been saved."
          }
          action="Discard"
          onConfirm={() => close()}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
}
