import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from "react-native";
import { useTheme } from "react-native-paper";

import { fitToText } from "@/src/ui/fitToText";
import { TARGET } from "@/src/ui/styles/layout";

import ErrorText from "./ErrorText";
import MutedText from "./MutedText";

interface Props extends Omit<TextInputProps, "style" | "placeholder"> {
  label: string;
  /** A box has its label above it. A pill and a bare page show theirs only while empty. */
  look?: "box" | "pill" | "page";
  error?: string | null;
  hint?: string;
  contentStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

/**
 * An input with its error or hint beneath it. A multiline one grows with its text. Paper's shrinks its
 * label to 12 px, ignores a browser's font size and aligns right-to-left text to the left.
 */
export default function Field({
  label,
  look = "box",
  error,
  hint,
  contentStyle,
  ref,
  onFocus,
  onBlur,
  ...props
}: Props): ReactElement {
  const { colors, fonts } = useTheme();
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!);

  function fit(): void {
    if (props.multiline && input.current) fitToText(input.current);
  }
  useLayoutEffect(fit, [props.multiline, props.value]);

  const restingEdge = look === "pill" ? colors.outlineVariant : colors.outline;
  const edge = error ? colors.error : focused ? colors.primary : restingEdge;
  return (
    <View style={styles.field}>
      {look === "box" && (
        <MutedText aria-hidden variant="labelLarge">
          {label}
        </MutedText>
      )}
      <View onLayout={props.multiline ? fit : undefined}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={look === "box" ? undefined : label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          // Only then does iOS put a button above a number pad, which has no return key.
          returnKeyType={props.multiline ? undefined : "done"}
          textAlignVertical={props.multiline ? "top" : "center"}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[look],
            {
              fontSize: fonts.bodyLarge.fontSize,
              color: colors.onSurface,
              borderColor: edge,
              outlineColor: edge,
              outlineWidth: focused && look !== "page" ? 1 : 0,
            },
            props.multiline && { lineHeight: fonts.bodyLarge.lineHeight },
            contentStyle,
          ]}
          {...props}
        />
      </View>
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <MutedText variant="bodySmall">{hint}</MutedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { minHeight: TARGET, paddingVertical: 10, outlineStyle: "solid" },
  box: { borderWidth: 1, borderRadius: 8, paddingHorizontal: 14 },
  pill: { borderWidth: 1, borderRadius: TARGET / 2, paddingHorizontal: 20 },
  page: { paddingHorizontal: 0 },
});
