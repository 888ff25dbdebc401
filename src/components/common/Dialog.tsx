import { mdiClose } from "@mdi/js";
import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackCloses } from "@/src/hooks/useBackCloses";
import { useCovered } from "@/src/hooks/useCovered";
import { useAppSelector } from "@/src/hooks/useStore";
import { absorbSecondTap } from "@/src/ui/doubleTap";
import { layout } from "@/src/ui/styles/layout";

import IconButton from "./IconButton";

interface Props {
  title: string;
  children?: ReactNode;
  actions?: ReactNode;
  /** Rises from the bottom edge, with a Close button. */
  sheet?: boolean;
  /** Back or Escape. For a sheet, also Close or a tap beside it. */
  onDismiss(): void;
}

/**
 * A dialog, shown for as long as it is rendered. The platform's modal keeps focus and screen readers
 * inside it; Paper's lets a browser's Tab key walk on through the screen behind.
 */
export default function Dialog({
  title,
  children,
  actions,
  sheet,
  onDismiss,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const covered = useCovered();
  // A modal is above the cover that hides the app in the app switcher. It stays open, since a share sheet may belong to it.
  const away = useAppSelector((state) => state.lock.away);
  useBackCloses(!covered, onDismiss);
  useLayoutEffect(() => {
    absorbSecondTap();
    return absorbSecondTap;
  }, []);

  const heading = (
    <Text
      role="heading"
      aria-level={2}
      variant="titleLarge"
      style={sheet && layout.fill}
    >
      {title}
    </Text>
  );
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
          sheet ? styles.atBottom : layout.centred,
          { backgroundColor: colors.backdrop },
        ]}
      >
        <View
          style={[
            sheet ? [layout.column, styles.sheet] : styles.card,
            { backgroundColor: colors.elevation.level3 },
            away && styles.unseen,
          ]}
        >
          {sheet && (
            <View style={[layout.row, styles.sheetTitle]}>
              {heading}
              <IconButton icon={mdiClose} label="Close" onPress={onDismiss} />
            </View>
          )}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={
              sheet
                ? [styles.sheetContent, { paddingBottom: 20 + bottom }]
                : styles.content
            }
          >
            {!sheet && heading}
            {children}
            {actions && (
              <View style={[layout.row, styles.actions]}>{actions}</View>
            )}
          </ScrollView>
        </View>
        {/* Last, because a browser's modal gives the focus to the first thing that takes it. */}
        {sheet && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onDismiss()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const RADIUS = 28;

const styles = StyleSheet.create({
  card: { width: "88%", maxWidth: 420, maxHeight: "86%", borderRadius: RADIUS },
  content: { padding: 24, gap: 16 },
  actions: { justifyContent: "flex-end" },
  unseen: { opacity: 0 },
  atBottom: { justifyContent: "flex-end" },
  sheet: {
    zIndex: 1,
    maxHeight: "90%",
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  sheetTitle: { paddingStart: 20, paddingEnd: 8, paddingVertical: 8 },
  sheetContent: { paddingHorizontal: 20, gap: 16 },
});
