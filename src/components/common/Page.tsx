import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { layout } from "@/src/ui/styles/layout";

import AboveKeyboard from "./AboveKeyboard";
import Footer from "./Footer";
import MutedText from "./MutedText";
import { useBottomInset } from "./useBottomInset";

interface Props {
  intro?: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The scrolling, centred column of an ordinary screen, clear of the keyboard and the home bar. */
export default function Page({ intro, children, footer }: Props): ReactElement {
  const bottom = useBottomInset();
  return (
    <AboveKeyboard>
      <ScrollView
        // So that a keyboard can scroll a page that has only text.
        tabIndex={0}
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
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 20, paddingTop: 8, gap: 20 },
});
