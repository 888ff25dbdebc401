import { mdiPlus } from "@mdi/js";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";

function NewButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <FAB
      icon={mdiPlus}
      label="New"
      onPress={() => onPress()}
      style={styles.new}
    />
  );
}

// Paper's FAB is slow to draw, so it sits out changes of the list.
export default memo(NewButton);

const styles = StyleSheet.create({
  new: { position: "absolute", end: 20, bottom: 16 },
});
