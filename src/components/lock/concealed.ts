import type { ViewStyle } from "react-native";

/** Takes a view from sight, touch and the keyboard. Android and browsers leave what is in it mounted. */
export const CONCEALED: ViewStyle = { display: "none" };
