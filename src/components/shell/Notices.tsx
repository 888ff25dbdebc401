import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCovered } from "@/src/hooks/useCovered";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { noticeDismissed } from "@/src/store/slices/statusSlice";

const SHOWN_MS = 2500;
const MS_PER_CHARACTER = 40;

/** The snackbar. Unlike Paper's, it sits at the top and takes no touches, so it never gets in the way of a control. */
export default function Notices(): ReactElement {
  const dispatch = useAppDispatch();
  const covered = useCovered();
  const first = useAppSelector((state) =>
    covered || state.breathing.dimmed ? undefined : state.status.notices[0],
  );
  const notice = typeof first === "object" ? first.text : first;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice);
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      SHOWN_MS + notice.length * MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return (
    <View role="status" style={[styles.place, { top: top + 6 }]}>
      {notice && (
        <Text
          variant="bodyMedium"
          style={[
            styles.notice,
            {
              backgroundColor: colors.inverseSurface,
              color: colors.inverseOnSurface,
            },
          ]}
        >
          {notice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    start: 12,
    end: 12,
    alignItems: "center",
    pointerEvents: "none",
  },
  notice: {
    maxWidth: 420,
    borderRadius: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    overflow: "hidden",
  },
});
