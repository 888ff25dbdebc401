import { HeaderHeightContext } from "@react-navigation/elements";
import { useContext, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useTheme } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";

/**
 * Fills a screen from its header, if it has one, down to the keyboard. KeyboardAvoidingView adds
 * the offset to its place in its parent, which counts a stack's header and not a tab's. In a view of
 * our own, that place is always 0.
 */
export default function AboveKeyboard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useContext(HeaderHeightContext)}
        style={layout.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
