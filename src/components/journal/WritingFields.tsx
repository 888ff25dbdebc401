import { zodResolver } from "@hookform/resolvers/zod";
import { memo, useEffect, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { isBlank } from "@/src/lib/journal/draft";
import type { Editor } from "@/src/lib/journal/editor";
import { LIMITS } from "@/src/lib/limits";
import { reflectionFormSchema } from "@/src/lib/schemas/records";
import { textSize } from "@/src/ui/styles/textSize";

import MoodPicker from "./MoodPicker";
import CountedField from "../common/CountedField";
import Section from "../common/Section";

const TOO_LONG = "Saved as a draft on this device. It syncs once shortened.";

function WritingFields({ editor }: { editor: Editor }): ReactElement {
  const { fontFamily, fontSize } = useTheme().fonts.titleLarge;
  const { draft } = editor.state;
  const { control, subscribe, trigger } = useForm({
    resolver: zodResolver(reflectionFormSchema),
    mode: "onChange",
    defaultValues: { title: draft.title, body: draft.body, mood: draft.mood },
  });
  const title = useController({ control, name: "title" });
  const body = useController({ control, name: "body" });
  const mood = useController({ control, name: "mood" });

  useEffect(() => {
    // A draft can open already too long.
    void trigger();
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => editor.write(values),
    });
  }, [editor, subscribe, trigger]);

  return (
    <>
      <View>
        <CountedField
          label="Title (optional)"
          look="page"
          contentStyle={{ fontFamily, fontSize }}
          value={title.field.value ?? ""}
          onChangeText={title.field.onChange}
          limit={LIMITS.titleCharacters}
          tooLong={title.fieldState.invalid && TOO_LONG}
        />
        <CountedField
          label="Your thoughts"
          look="page"
          multiline
          autoFocus={!draft.base && isBlank(draft)}
          contentStyle={styles.body}
          value={body.field.value}
          onChangeText={body.field.onChange}
          limit={LIMITS.bodyCharacters}
          tooLong={body.fieldState.invalid && TOO_LONG}
        />
      </View>
      <Section
        title="Mood"
        hint={mood.field.value ? "Tap it again to clear it." : undefined}
      >
        <MoodPicker
          value={mood.field.value ?? null}
          onChoose={(chosen) =>
            mood.field.onChange(chosen === mood.field.value ? null : chosen)
          }
        />
      </Section>
    </>
  );
}

export default memo(WritingFields);

const styles = StyleSheet.create({
  body: { minHeight: 200, fontSize: textSize(17), lineHeight: textSize(27) },
});
