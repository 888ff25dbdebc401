import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useCovered } from "@/src/hooks/useCovered";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { startReset } from "@/src/store/breathing/session";
import { noticeDismissed, noticeShown } from "@/src/store/slices/statusSlice";

import { useRitual } from "../breathing/useRitual";
import Button from "../common/Button";

const SHOWN_MS = 2500;
const OFFERED_MS = 10_000;
const MS_PER_CHARACTER = 40;
/** More than this would need three lines beside a title. */
const SHORT_CHARACTERS = 36;

function ResetOffer(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { ritual } = useRitual("resetRitualId");
  function reset(): void {
    dispatch(noticeDismissed());
    dispatch(startReset(ritual));
    navigation.navigate("Session");
  }
  return (
    <Button mode="text" label="Reset now" onPress={reset}>
      Reset
    </Button>
  );
}

/**
 * Shows the notices in turn. Unlike Paper's snackbar it takes its own room, so it covers nothing. `Header`
 * has one beside its title, and a screen without a header places its own.
 */
export default function NoticeBar({
  inFront = true,
  style,
}: {
  style?: ViewStyle;
  /** False while another screen is over this one, and shows the notices itself. */
  inFront?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const inView = !useCovered() && inFront;
  const notice = useAppSelector((state) =>
    inView && !state.breathing.dimmed ? state.status.notices[0] : undefined,
  );
  const shownMs = useAppSelector((state) => state.status.noticeShownMs);
  const inSession = useAppSelector((state) => state.breathing.setup !== null);
  const text = typeof notice === "object" ? notice.text : notice;
  const offers = typeof notice === "object" && !inSession;

  useEffect(() => {
    if (!text) return;
    if (shownMs === null) {
      AccessibilityInfo.announceForAccessibility(text);
      dispatch(noticeShown(Date.now()));
      return;
    }
    const lastsMs = offers
      ? OFFERED_MS
      : SHOWN_MS + text.length * MS_PER_CHARACTER;
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      lastsMs - Math.max(0, Date.now() - shownMs),
    );
    return () => clearTimeout(timer);
  }, [text, offers, shownMs, dispatch]);

  return (
    <View
      role="status"
      style={[
        styles.place,
        style,
        text !== undefined && text.length > SHORT_CHARACTERS && styles.whole,
      ]}
    >
      {text ? (
        <View
          style={[
            styles.notice,
            { backgroundColor: colors.secondaryContainer },
          ]}
        >
          <Text
            variant="bodyMedium"
            style={[
              styles.text,
              offers && styles.beforeOffer,
              { color: colors.onSecondaryContainer },
            ]}
          >
            {text}
          </Text>
          {offers && <ResetOffer />}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: "100%", alignItems: "center" },
  // It stays beside a title only if it fits there on one line.
  whole: { flexBasis: "auto" },
  notice: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    borderRadius: 12,
  },
  text: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    letterSpacing: 0,
  },
  beforeOffer: { paddingEnd: 0, paddingVertical: 4 },
});
