import { StyleSheet } from "react-native";

export const TARGET = 48;
const COLUMN_WIDTH = 560;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Keeps content readable on a wide screen. */
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  centred: { alignItems: "center", justifyContent: "center" },
  centredText: { textAlign: "center" },
  target: { minWidth: TARGET, minHeight: TARGET },
});
