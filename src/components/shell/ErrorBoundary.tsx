import { Component, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import MutedText from "../common/MutedText";

/** Sits inside the store's provider, so going on after a crash keeps everything that was saved. */
export default class ErrorBoundary extends Component<
  { children: ReactNode },
  { failed: boolean }
> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View role="alert" style={[layout.fill, layout.centred, styles.page]}>
        <Text variant="headlineSmall" style={layout.centredText}>
          Something went wrong
        </Text>
        <MutedText variant="bodyLarge" style={layout.centredText}>
          Everything that you saved is still here.
        </MutedText>
        <Button
          mode="contained"
          onPress={() => this.setState({ failed: false })}
        >
          Back to Home
        </Button>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { padding: 32, gap: 16 } });
