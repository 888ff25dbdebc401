import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import Button from "@/src/components/common/Button";
import Choice from "@/src/components/common/Choice";
import Confirm from "@/src/components/common/Confirm";
import CountedField from "@/src/components/common/CountedField";
import ErrorText from "@/src/components/common/ErrorText";
import Page from "@/src/components/common/Page";
import Section from "@/src/components/common/Section";
import MoodPicker from "@/src/components/mood/MoodPicker";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTask } from "@/src/hooks/useTask";
import { useUnloadGuard } from "@/src/hooks/useUnloadGuard";
import { tagName } from "@/src/lib/journal/moods";
import { LIMITS } from "@/src/lib/limits";
import { moodFormSchema } from "@/src/lib/schemas/records";
import { MOOD_TAGS, type MoodTag } from "@/src/lib/vocabulary";
import { notify } from "@/src/store/slices/statusSlice";
import { changeAccountValue } from "@/src/store/thunks/accountValues";
import { saveMood } from "@/src/store/thunks/records";

import type { ScreenProps } from "./navigation/routes";

const TAGS = MOOD_TAGS.map((value) => ({ value, label: tagName(value) }));

export default function MoodCheckInScreen({
  route,
}: ScreenProps<"MoodCheckIn">): ReactElement {
  const dispatch = useAppDispatch();
  const draftNote = useAppSelector((state) => state.accountValues.checkInNote);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(moodFormSchema),
    mode: "onChange",
    defaultValues: { mood: route.params?.mood, tags: [], note: draftNote },
  });
  const mood = useController({ control, name: "mood" });
  const tags = useController({ control, name: "tags" });
  const note = useController({ control, name: "note" });
  const chosenTags = tags.field.value ?? [];
  const noteText = note.field.value ?? "";

  const saving = useTask();
  const [saved, setSaved] = useState(false);
  const [asking, setAsking] = useState(false);
  const hasNote = noteText.trim() !== "";
  const leave = useLeaveGuard(hasNote, async () => {
    setAsking(true);
    return false;
  });
  useUnloadGuard(hasNote);

  // Kept as it is typed, since the sign-in or the app may end first. If storage is full, Save says so.
  function keepNote(text: string): void {
    dispatch(changeAccountValue("checkInNote", () => text)).catch(
      () => undefined,
    );
  }

  function close(): void {
    keepNote("");
    leave();
  }

  const save = handleSubmit(async (checkIn) => {
    await dispatch(saveMood(checkIn));
    setSaved(true);
    dispatch(notify("Check-in saved."));
    close();
  });

  function toggle(tag: MoodTag): void {
    tags.field.onChange(
      MOOD_TAGS.filter((each) => chosenTags.includes(each) !== (each === tag)),
    );
  }

  const footer = (
    <>
      <ErrorText>{saving.error}</ErrorText>
      <Button
        mode="contained"
        disabled={saved}
        onPress={() => void saving.run(save)}
      >
        Save
      </Button>
    </>
  );
  return (
    <Page footer={footer}>
      <Section title="How do you feel?">
        <MoodPicker
          value={mood.field.value ?? null}
          onChoose={mood.field.onChange}
        />
        <ErrorText>
          {mood.fieldState.error && "Choose the face that is closest."}
        </ErrorText>
      </Section>
      <Section title="What is it about?">
        <Choice
          look="chips"
          label="Tags"
          options={TAGS}
          value={chosenTags}
          onChoose={toggle}
        />
      </Section>
      <CountedField
        label="Note (optional)"
        multiline
        contentStyle={styles.note}
        value={noteText}
        onChangeText={(text) => {
          note.field.onChange(text);
          keepNote(text);
        }}
        limit={LIMITS.noteCharacters}
        tooLong={note.fieldState.invalid && "Shorten the note to save it."}
      />
      {asking && (
        <Confirm
          title="Discard this check-in?"
          message="Your note hasn't been saved."
          action="Discard"
          onConfirm={close}
          onCancel={() => setAsking(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 96 },
});
