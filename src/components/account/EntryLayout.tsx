import { HeaderHeightContext } from "@react-navigation/elements";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useKeyboardOpen } from "./useKeyboardOpen";
import { APP_NAME } from "@/src/lib/product";
import { layout } from "@/src/ui/styles/layout";

import Emblem from "../common/Emblem";
import Page from "../common/Page";
import MutedText from "../common/MutedText";

const SMALLEST_EMBLEM = 48;
const LARGEST_EMBLEM = 144;

interface Props {
  title: string;
  words?: string;
  /** The height that the words and the controls need. The emblem gives way to them. */
  reservedHeight: number;
  children: ReactNode;
}

/** The shape of the screens before the app: one calm thing in the centre, and the controls under the thumb. */
export default function EntryLayout({
  title,
  words,
  reservedHeight,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // Above a small phone's keyboard, only the title and the controls fit.
  const typing = useKeyboardOpen();
  const room = useWindowDimensions().height - reservedHeight;
  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      {/* The status bar is all that stands above the page. */}
      <HeaderHeightContext value={top}>
        <Page>
          <View style={[layout.centred, styles.hero]}>
            {!typing && room >= SMALLEST_EMBLEM && (
              <Emblem
                size={Math.min(room, LARGEST_EMBLEM)}
                color={colors.primary}
              />
            )}
            {!typing && <MutedText variant="labelLarge">{APP_NAME}</MutedText>}
            <Text
              role="heading"
              variant="headlineSmall"
              style={layout.centredText}
            >
              {title}
            </Text>
            {!typing && words && (
              <MutedText variant="bodyLarge" style={layout.centredText}>
                {words}
              </MutedText>
            )}
          </View>
          <View style={styles.controls}>{children}</View>
        </Page>
      </HeaderHeightContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: 12, paddingHorizontal: 12, paddingTop: 24 },
  controls: { gap: 8 },
});
