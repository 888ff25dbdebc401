import type { ComponentProps, ReactElement } from "react";

import { countCharacters } from "@/src/lib/limits";

import Field from "./Field";

type Props = Omit<ComponentProps<typeof Field>, "error" | "hint"> & {
  value: string;
  limit: number;
  /** What to say beside the count while the form finds the text too long. */
  tooLong?: string | false;
};

const grouped = new Intl.NumberFormat("en").format;

/** The share of the limit from which the count shows. */
const NEAR = 0.8;

/** A field that shows its count near a limit. It has no `maxLength`, which would cut pasted text without a word. */
export default function CountedField({
  limit,
  tooLong,
  ...field
}: Props): ReactElement {
  const used = countCharacters(field.value);
  const count = `${grouped(used)} / ${grouped(limit)}`;
  return (
    <Field
      {...field}
      hint={used >= NEAR * limit ? count : undefined}
      error={tooLong ? `${count}. ${tooLong}` : null}
    />
  );
}
