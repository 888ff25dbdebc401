import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useShortWindow } from "@/src/hooks/useShortWindow";
import { layout } from "@/src/ui/styles/layout";

import NoticeBar from "../shell/NoticeBar";

interface Props {
  heading?: ReactNode;
  /** Draws the one calm thing, at the size that there is room for. */
  figure(size: number): ReactNode;
  /** About how much height everything but the figure needs. */
  reservedHeight: number;
  children: ReactNode;
  /** At the bottom of what scrolls. */
  foot?: ReactNode;
  /** Always in view. */
  controls?: ReactNode;
}

const [SMALLEST, LARGEST] = [120, 340];
const MARGIN = 24;
/** The least that the words and controls get beside the figure. */
const RIGHT_HALF = 340;

/**
 * One calm thing, its words, and the controls under the thumb. With large text the rest scrolls and
 * the controls stay. On a phone held sideways, the figure has the left half.
 */
export default function Stage({
  heading,
  figure,
  reservedHeight,
  children,
  foot,
  controls,
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const beside = useShortWindow();
  const room = Math.min(
    (beside ? width - Math.max(width / 2, RIGHT_HALF) - left - right : width) -
      2 * MARGIN,
    height - top - bottom - (beside ? 2 * MARGIN : reservedHeight),
  );
  const size = Math.round(Math.max(SMALLEST, Math.min(LARGEST, room)));

  return (
    <View
      style={[
        layout.fill,
        beside ? styles.beside : layout.column,
        {
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {beside && (
        <View style={[layout.fill, layout.centred]}>{figure(size)}</View>
      )}
      <View style={beside ? styles.rightHalf : layout.fill}>
        <NoticeBar inFront={useIsFocused()} />
        <ScrollView contentContainerStyle={styles.page}>
          {heading}
          <View style={styles.centre}>
            {!beside && figure(size)}
            {children}
          </View>
          {foot}
        </ScrollView>
        {controls && <View style={styles.controls}>{controls}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row" },
  rightHalf: { width: "50%", minWidth: RIGHT_HALF },
  page: { flexGrow: 1, paddingHorizontal: 12 },
  centre: {
    flexGrow: 1,
    gap: 8,
    alignItems: "center",
    justifyContent: "center",
  },
  controls: { padding: 12, paddingTop: 4 },
});
