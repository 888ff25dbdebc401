import type { ReactElement } from "react";
import { View } from "react-native";
import { HelperText, TextInput, type TextInputProps } from "react-native-paper";

type Props = Omit<TextInputProps, "error" | "label"> & {
  label: string;
  error?: string | null;
  hint?: string;
};

/** An outlined input, with its error or hint beneath it. */
export default function Field({
  label,
  error,
  hint,
  ...input
}: Props): ReactElement {
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        // Only then does iOS put a button above a number pad, which has no return key.
        returnKeyType={input.multiline ? undefined : "done"}
        {...input}
      />
      {error ? (
        <HelperText type="error" role="alert">
          {error}
        </HelperText>
      ) : hint ? (
        <HelperText type="info">{hint}</HelperText>
      ) : null}
    </View>
  );
}
