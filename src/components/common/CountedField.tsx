import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { countCharacters } from "@/src/lib/limits";

import Field from "./Field";

type Props = Omit<ComponentProps<typeof Field>, "error" | "hint"> & {
  value: string;
  limit: number;
  /** What to say beside the count while the form finds the text too long. */
  tooLong?: string | false;
};

const grouped = new Intl.NumberFormat("en").format;

/** A field that counts towards a limit. It has no `maxLength`, which would cut pasted text without a word. */
export default function CountedField({
  limit,
  tooLong,
  ...field
}: Props): ReactElement {
  const count = `${grouped(countCharacters(field.value))} / ${grouped(limit)}`;
  return (
    <Field
      {...field}
      contentStyle={[field.multiline && styles.lines, field.contentStyle]}
      hint={count}
      error={tooLong ? `${count}. ${tooLong}` : null}
    />
  );
}

const styles = StyleSheet.create({
  // Margin in place of padding, so that scrolled lines don't run under the label.
  lines: { marginVertical: 12, paddingTop: 2, paddingBottom: 2 },
});
