import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useCovered } from "@/src/hooks/useCovered";
import { absorbSecondTap } from "@/src/ui/doubleTap";
import { layout } from "@/src/ui/styles/layout";

interface Props {
  title: string;
  children?: ReactNode;
  actions: ReactNode;
  /** Back or Escape. */
  onDismiss(): void;
}

/** A dialog, shown for as long as it is rendered. The platform's modal keeps focus and screen readers inside it. */
export default function Dialog({
  title,
  children,
  actions,
  onDismiss,
}: Props): ReactElement {
  const { colors } = useTheme();
  const covered = useCovered();
  useLayoutEffect(() => {
    absorbSecondTap();
    return absorbSecondTap;
  }, []);
  return (
    <Modal
      visible={!covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          layout.fill,
          layout.centred,
          { backgroundColor: colors.backdrop },
        ]}
      >
        <View
          style={[styles.card, { backgroundColor: colors.elevation.level3 }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" aria-level={2} variant="titleLarge">
              {title}
            </Text>
            {children}
            <View style={[layout.row, styles.actions]}>{actions}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  card: { width: "88%", maxWidth: 420, maxHeight: "86%", borderRadius: 28 },
  content: { padding: 24, gap: 16 },
  actions: { justifyContent: "flex-end" },
});
