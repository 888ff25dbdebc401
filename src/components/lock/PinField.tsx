import type { ComponentProps, ReactElement } from "react";

import Field from "../common/Field";

export default function PinField(
  props: ComponentProps<typeof Field>,
): ReactElement {
  return (
    <Field
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      {...props}
    />
  );
}
