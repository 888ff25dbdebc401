import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import MutedText from "./MutedText";

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** Paper's `List.Section` cuts its title off at one line, and doesn't make it a heading. */
export default function Section({
  title,
  hint,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="titleMedium">
        {title}
      </Text>
      {children}
      {hint && <MutedText variant="bodySmall">{hint}</MutedText>}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
