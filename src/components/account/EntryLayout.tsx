import { HeaderHeightContext } from "@react-navigation/elements";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { APP_NAME } from "@/src/lib/product";
import { layout } from "@/src/ui/styles/layout";

import SpareEmblem from "./SpareEmblem";
import { useKeyboardOpen } from "./useKeyboardOpen";
import MutedText from "../common/MutedText";
import Page from "../common/Page";
import NoticeBar from "../shell/NoticeBar";

interface Props {
  title: string;
  words?: string;
  /** Set where the screen is a lock, so that notices wait until the app is open. */
  hidesNotices?: boolean;
  children: ReactNode;
}

/** The shape of the screens before the app: one calm thing in the centre, and the controls under the thumb. */
export default function EntryLayout({
  title,
  words,
  hidesNotices,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  // Above a small phone's keyboard, only the title and the controls fit.
  const typing = useKeyboardOpen();
  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      {!hidesNotices && <NoticeBar />}
      {/* Page allows for a header when the keyboard opens. Here, only the status bar is above it. */}
      <HeaderHeightContext value={top}>
        <Page>
          <View style={[layout.centred, styles.hero]}>
            {!typing && <SpareEmblem />}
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
  hero: { flexGrow: 1, gap: 12, paddingHorizontal: 12 },
  controls: { gap: 8 },
});
