import { StyleSheet } from "react-native";

/** What the rows of a month's list have in common. */
export const rowStyles = StyleSheet.create({
  shape: { borderRadius: 12, marginBottom: 6 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  note: { marginTop: 4 },
});
