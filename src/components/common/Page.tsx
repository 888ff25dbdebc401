import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBottomInset } from "@/src/hooks/useBottomInset";
import { layout } from "@/src/ui/styles/layout";

import Footer from "./Footer";
import { HEADER_HEIGHT } from "./Header";
import MutedText from "./MutedText";

interface Props {
  intro?: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The scrolling, centred column of an ordinary screen, clear of the keyboard and the home bar. */
export default function Page({ intro, children, footer }: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top + HEADER_HEIGHT}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layout.column,
          styles.content,
          !footer && { paddingBottom: 20 + bottom },
        ]}
      >
        {intro && <MutedText variant="bodyLarge">{intro}</MutedText>}
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 20, paddingTop: 8, gap: 20 },
});
