import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { PRIVACY } from "@/src/constants/privacy";
import { readPolicy } from "@/src/lib/policyText";

import Dialog from "../common/Dialog";
import MutedText from "../common/MutedText";

export default function PrivacySheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  return (
    <Dialog sheet title="Privacy" onDismiss={onClose}>
      {/* It takes the focus, so that a keyboard can scroll it. */}
      <View tabIndex={0} style={styles.policy}>
        {readPolicy(PRIVACY.markdown).map(({ heading, text }) =>
          heading ? (
            <Text
              key={text}
              role="heading"
              aria-level={3}
              variant="titleMedium"
              style={styles.heading}
            >
              {text}
            </Text>
          ) : (
            <MutedText key={text} variant="bodyLarge">
              {text}
            </MutedText>
          ),
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  policy: { gap: 12 },
  heading: { marginTop: 12 },
});
