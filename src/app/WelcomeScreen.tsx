import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import EmailSignIn from "@/src/components/account/EmailSignIn";
import Emblem from "@/src/components/common/Emblem";
import Page from "@/src/components/common/Page";
import Quiet from "@/src/components/common/Quiet";
import { APP_NAME } from "@/src/constants/app";
import { layout } from "@/src/ui/styles/layout";

export default function WelcomeScreen(): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView edges={["top"]} style={layout.fill}>
      <Page>
        <View style={[layout.centred, styles.hero]}>
          <Emblem size={144} color={colors.primary} />
          <Quiet variant="labelLarge">{APP_NAME}</Quiet>
          <Text
            role="heading"
            variant="headlineSmall"
            style={layout.centredText}
          >
            Calmer in about a minute, with your eyes closed.
          </Text>
          <Quiet variant="bodyLarge" style={layout.centredText}>
            Gentle pulses pace your breath. A private journal and quiet sounds
            are here when you want them.
          </Quiet>
        </View>
        <EmailSignIn />
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: 12, paddingHorizontal: 12, paddingTop: 24 },
});
