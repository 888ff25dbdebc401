import { memo, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import type * as z from "zod/mini";

import { tagName } from "@/src/lib/journal/moods";
import { LIMITS } from "@/src/lib/limits";
import type { moodFormSchema } from "@/src/lib/schemas/records";
import { MOOD_TAGS, type MoodTag } from "@/src/lib/vocabulary";

import MoodPicker from "./MoodPicker";
import Choice from "../common/Choice";
import CountedField from "../common/CountedField";
import ErrorText from "../common/ErrorText";
import Section from "../common/Section";

const TAGS = MOOD_TAGS.map((value) => ({ value, label: tagName(value) }));

type Form = typeof moodFormSchema;

function CheckInFields({
  control,
}: {
  control: Control<z.input<Form>, unknown, z.output<Form>>;
}): ReactElement {
  const mood = useController({ control, name: "mood" });
  const tags = useController({ control, name: "tags" });
  const note = useController({ control, name: "note" });
  const chosenTags = tags.field.value ?? [];

  function toggle(tag: MoodTag): void {
    tags.field.onChange(
      MOOD_TAGS.filter((each) => chosenTags.includes(each) !== (each === tag)),
    );
  }

  return (
    <>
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
        value={note.field.value ?? ""}
        onChangeText={note.field.onChange}
        limit={LIMITS.noteCharacters}
        tooLong={note.fieldState.invalid && "Shorten the note to save it."}
      />
    </>
  );
}

export default memo(CheckInFields);

const styles = StyleSheet.create({ note: { minHeight: 96 } });
