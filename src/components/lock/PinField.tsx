import type { ComponentProps, ReactElement } from "react";
import { useTheme } from "react-native-paper";

import Field from "../common/Field";

export default function PinField(
  props: ComponentProps<typeof Field>,
): ReactElement {
  const { dark } = useTheme();
  return (
    <Field
      secureTextEntry
      inputMode="numeric"
      keyboardAppearance={dark ? "dark" : "light"}
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      {...props}
    />
  );
}
