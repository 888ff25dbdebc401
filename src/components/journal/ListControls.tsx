import { mdiPlus } from "@mdi/js";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";

import Field from "../common/Field";

// Paper's field and FAB are slow to draw, so they sit out changes of the list.

export const SearchField = memo(function SearchField(props: {
  value: string;
  onChangeText(query: string): void;
}): ReactElement {
  return (
    <Field
      label="Search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
});

export const NewButton = memo(function NewButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  return (
    <FAB
      icon={mdiPlus}
      label="New"
      onPress={() => onPress()}
      style={styles.new}
    />
  );
});

const styles = StyleSheet.create({
  new: { position: "absolute", end: 20, bottom: 16 },
});
